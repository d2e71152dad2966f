import { selectOxygenTile } from '@/features/altimeter';
import { selectIsPro } from '@/features/pro';
import { Footnote } from '@/features/shared/components/footnote';
import { Row } from '@/features/shared/components/row';
import { Screen } from '@/features/shared/components/screen';
import { LiveTile } from '@/features/shared/components/tile';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectAscentTile } from '@/features/sickness-risk';
import { AltitudeProfileForm } from '@/features/sickness-risk/components/altitude-profile-form';
import { Guidance } from '@/features/sickness-risk/components/guidance';
import { RecordChart } from '@/features/sickness-risk/components/record-chart';
import { RiskScale } from '@/features/sickness-risk/components/risk-scale';
import { YesterdayQuestion } from '@/features/sickness-risk/components/yesterday-question';
import { SosButton } from '@/features/sos/components/sos-button';

export function AltitudeSafetyScreen() {
  const isPro = useAppSelector(selectIsPro);
  return (
    <Screen title="Altitude Safety" actions={<SosButton />}>
      <RiskScale />
      <YesterdayQuestion />
      <Guidance />
      <Row>
        <LiveTile select={selectOxygenTile} />
        <LiveTile select={selectAscentTile} />
      </Row>
      <RecordChart />
      {isPro && <AltitudeProfileForm />}
      <Footnote>
        This is general information, not medical advice. How you feel outranks any level. Hypso
        warns only while it is open or recording a hike.
      </Footnote>
    </Screen>
  );
}
