import { selectAltitudeTile } from '@/features/altimeter';
import { selectUnits } from '@/features/settings';
import { DASH } from '@/features/shared';
import { Row } from '@/features/shared/components/row';
import { LiveTile, type TileSelector } from '@/features/shared/components/tile';
import { selectHike } from '../hiking-slice';
import { selectSpeedTile, TOTALS } from '../hiking-texts';

const TILES = TOTALS.map(({ label, format }) => {
  const select: TileSelector = (state) => {
    const hike = selectHike(state);
    return hike ? { label, ...format(hike, selectUnits(state)) } : { label, value: DASH };
  };
  return { label, select };
});

export function HikeFigures() {
  return (
    <Row>
      <LiveTile select={selectSpeedTile} />
      <LiveTile select={selectAltitudeTile} />
      {TILES.map(({ label, select }) => (
        <LiveTile key={label} select={select} />
      ))}
    </Row>
  );
}
