import { selectUnits } from '@/features/settings';
import { DASH } from '@/features/shared';
import { Row } from '@/features/shared/components/row';
import { LiveTile, type TileSelector } from '@/features/shared/components/tile';
import { selectHike } from '../hiking-slice';
import { selectSpeedTile, TOTALS } from '../hiking-texts';

const TILES = TOTALS.map(({ label, format }) => {
  const select: TileSelector = (state) => {
    const session = selectHike(state);
    return session ? { label, ...format(session, selectUnits(state)) } : { label, value: DASH };
  };
  return { label, select };
});

export function HikeFigures() {
  return (
    <>
      <LiveTile isLarge select={selectSpeedTile} />
      <Row>
        {TILES.map(({ label, select }) => (
          <LiveTile key={label} select={select} />
        ))}
      </Row>
    </>
  );
}
