import { useState } from 'react';
import { selectUnits } from '@/features/settings';
import { formatDateTime, formatRoundLength } from '@/features/shared';
import { Button } from '@/features/shared/components/button';
import { DeleteAction } from '@/features/shared/components/delete-action';
import { ListRow } from '@/features/shared/components/list-row';
import { Panel } from '@/features/shared/components/panel';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectTrip } from '../night-selectors';
import { selectChecks } from '../risk-selectors';
import { deleteCheck } from '../services/symptom-service';
import { WEEK_DAYS } from '../utils/day';
import { type JudgedNight, wasTooHigh } from '../utils/limit';
import { isSure, isUnrecorded } from '../utils/night';
import { summariseCheck } from '../utils/symptom-wording';
import type { SymptomCheck } from '../utils/symptoms';
import { describeNight, formatNight } from '../utils/wording';
import { NightDialog } from './night-dialog';

const ROWS_AT_FIRST = 3;

function iconOf(night: JudgedNight): string {
  if (wasTooHigh(night)) return 'alert-outline';
  return isSure(night) ? 'weather-night' : 'help-circle-outline';
}

interface NightRowProps {
  night: JudgedNight;
  isLastNight: boolean;
}

function NightRow({ night, isLastNight }: NightRowProps) {
  const units = useAppSelector(selectUnits);
  const [isAsking, setIsAsking] = useState(false);
  const name = isLastNight ? 'Last night' : formatNight(night.day);
  const title = isUnrecorded(night)
    ? name
    : `${name} · ${formatRoundLength(night.altitudeM, units)}`;
  return (
    <>
      <ListRow
        icon={iconOf(night)}
        title={title}
        description={describeNight(night, units)}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <NightDialog day={night.day} onClose={() => setIsAsking(false)} />}
    </>
  );
}

interface CheckRowProps {
  check: SymptomCheck;
}

function CheckRow({ check }: CheckRowProps) {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const where = check.altitudeM === null ? '' : ` · ${formatRoundLength(check.altitudeM, units)}`;
  return (
    <ListRow
      icon="clipboard-pulse-outline"
      title={summariseCheck(check)}
      description={formatDateTime(check.ts, units) + where}
      end={<DeleteAction what="this check" onDelete={() => dispatch(deleteCheck(check.id))} />}
    />
  );
}

/** The nights and the symptom checks, newest first. The last week is always there to be corrected. */
export function TripDiary() {
  const { nights, lastNight } = useAppSelector(selectTrip);
  const checks = useAppSelector(selectChecks);
  const [isWhole, setIsWhole] = useState(false);

  const nightRows = nights
    .filter((night) => !isUnrecorded(night) || lastNight.day - night.day < WEEK_DAYS)
    .map((night) => ({
      ts: night.toTs,
      row: <NightRow key={night.day} night={night} isLastNight={night === lastNight} />,
    }));
  const checkRows = checks.map((check) => ({
    ts: check.ts,
    row: <CheckRow key={check.id} check={check} />,
  }));
  const rows = [...checkRows, ...nightRows].sort((a, b) => b.ts - a.ts).map(({ row }) => row);

  return (
    <Panel padding="none">
      {isWhole ? rows : rows.slice(0, ROWS_AT_FIRST)}
      {!isWhole && (
        <Button kind="text" label="Show earlier nights" onPress={() => setIsWhole(true)} />
      )}
    </Panel>
  );
}
