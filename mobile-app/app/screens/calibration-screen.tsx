import { selectAltitudeTile, selectGpsTile, selectReferenceTile } from '@/features/altimeter';
import { KnownAltitudeForm } from '@/features/altimeter/components/known-altitude-form';
import { Footnote } from '@/features/shared/components/footnote';
import { Row } from '@/features/shared/components/row';
import { Screen } from '@/features/shared/components/screen';
import { LiveTile } from '@/features/shared/components/tile';

export function CalibrationScreen() {
  return (
    <Screen title="Calibration">
      <LiveTile isLarge select={selectAltitudeTile} />
      <Row>
        <LiveTile select={selectGpsTile} />
        <LiveTile select={selectReferenceTile} />
      </Row>
      <KnownAltitudeForm />
      <Footnote>
        Hypso calibrates itself from good GPS fixes, and goes on doing so beneath a known altitude.
      </Footnote>
    </Screen>
  );
}
