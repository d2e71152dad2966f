import { useCallback } from 'react';
import { AltitudeChart } from '@/features/altimeter/components/altitude-chart';
import { selectUnits } from '@/features/settings';
import { formatDateTime } from '@/features/shared';
import { Panel } from '@/features/shared/components/panel';
import { Row } from '@/features/shared/components/row';
import { Caption } from '@/features/shared/components/text';
import { Tile } from '@/features/shared/components/tile';
import { useLoaded } from '@/features/shared/hooks/use-loaded';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { TOTALS } from '../hiking-texts';
import { loadHikeSummary } from '../services/past-hikes-service';
import { ACTIVITY_NAMES } from '../utils/session';

interface HikeSummaryProps {
  hikeId: string;
}

export function HikeSummary({ hikeId }: HikeSummaryProps) {
  const units = useAppSelector(selectUnits);
  const summary = useLoaded(useCallback(() => loadHikeSummary(hikeId), [hikeId]));
  if (!summary) return null;

  const { session, altitudes, stepMs } = summary;
  return (
    <>
      <Panel
        title={`${ACTIVITY_NAMES[session.activity]}, ${formatDateTime(session.startTs, units)}`}
      >
        {altitudes.length > 0 ? (
          <AltitudeChart altitudes={altitudes} longestGapMs={3 * stepMs} />
        ) : (
          <Caption>No altitude was recorded on this hike.</Caption>
        )}
      </Panel>
      <Row>
        {TOTALS.map(({ label, format }) => (
          <Tile key={label} label={label} {...format(session, units)} />
        ))}
      </Row>
    </>
  );
}
