import {
  breathedHeight,
  shownAltitudeM,
  loadReadings,
  selectRecentReadings,
  selectThisMinute,
} from '@/features/altimeter';
import { AltitudeChart } from '@/features/altimeter/components/altitude-chart';
import { createAppSelector, DAY_MS, MINUTE_MS } from '@/features/shared';
import { Panel } from '@/features/shared/components/panel';
import { Caption } from '@/features/shared/components/text';
import { useLoaded } from '@/features/shared/hooks/use-loaded';
import { useAppSelector } from '@/features/shared/hooks/use-store';

const SPAN_MS = 7 * DAY_MS;
const STEP_MS = 15 * MINUTE_MS;

const loadWeek = () => loadReadings(SPAN_MS, STEP_MS);

const selectLatest = createAppSelector(
  [selectRecentReadings, selectThisMinute],
  (history, minute) => history.filter(({ ts }) => ts >= minute - SPAN_MS),
);

/** The week comes from the database, and its last day, which is still growing, from the store. */
export function RecordChart() {
  const week = useLoaded(loadWeek) ?? [];
  const latest = useAppSelector(selectLatest);
  const earlier = week.filter(({ ts }) => ts < (latest[0]?.ts ?? Infinity));
  const altitudes = [...earlier, ...latest]
    .map(breathedHeight)
    .filter((height) => height !== null)
    .map((height) => ({ ts: height.ts, altitudeM: shownAltitudeM(height) }));

  return (
    <Panel title="Your record, up to 7 days">
      {altitudes.length > 0 && <AltitudeChart altitudes={altitudes} longestGapMs={2 * STEP_MS} />}
      <Caption>
        Each look at Hypso adds to it. Dashes cross the times when the app was closed.
      </Caption>
    </Panel>
  );
}
