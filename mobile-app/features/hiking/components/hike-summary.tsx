import { useCallback } from 'react';
import { formatAltitudeFigure } from '@/features/altimeter';
import { AltitudeChart } from '@/features/altimeter/components/altitude-chart';
import { selectUnits } from '@/features/settings';
import { formatDateTime, formatSpan } from '@/features/shared';
import { Footnote } from '@/features/shared/components/footnote';
import { Panel } from '@/features/shared/components/panel';
import { Row } from '@/features/shared/components/row';
import { Caption } from '@/features/shared/components/text';
import { Tile } from '@/features/shared/components/tile';
import { useLoaded } from '@/features/shared/hooks/use-loaded';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { TOTALS } from '../hiking-texts';
import { loadHikeSummary } from '../services/past-hikes-service';
import { ACTIVITY_NAMES } from '../utils/hike';

interface HikeSummaryProps {
  hikeId: string;
}

export function HikeSummary({ hikeId }: HikeSummaryProps) {
  const units = useAppSelector(selectUnits);
  const summary = useLoaded(useCallback(() => loadHikeSummary(hikeId), [hikeId]));
  if (!summary) return null;

  const { hike, altitudes, stepMs, highest } = summary;
  return (
    <>
      <Panel title={`${ACTIVITY_NAMES[hike.activity]}, ${formatDateTime(hike.startTs, units)}`}>
        {altitudes.length > 0 ? (
          <AltitudeChart altitudes={altitudes} longestGapMs={3 * stepMs} />
        ) : (
          <Caption>No altitude was recorded on this hike.</Caption>
        )}
      </Panel>
      <Row>
        {TOTALS.map(({ label, format }) => (
          <Tile key={label} label={label} {...format(hike, units)} />
        ))}
        {highest && (
          <Tile
            label="Highest point"
            value={formatAltitudeFigure(highest, units)}
            unit={units.length}
          />
        )}
      </Row>
      {hike.unrecordedMs > 0 && (
        <Footnote>
          Not recorded: {formatSpan(hike.unrecordedMs)}, while Hypso was not running. That is left
          out of the time and the distance.
        </Footnote>
      )}
    </>
  );
}
