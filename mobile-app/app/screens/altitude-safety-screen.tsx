import { selectIsPro } from '@/features/pro';
import { Button } from '@/features/shared/components/button';
import { Footnote } from '@/features/shared/components/footnote';
import { Panel } from '@/features/shared/components/panel';
import { Screen } from '@/features/shared/components/screen';
import { useAppNavigation } from '@/features/shared/hooks/use-app-navigation';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { AltitudeProfileForm } from '@/features/sickness-risk/components/altitude-profile-form';
import { Guidance } from '@/features/sickness-risk/components/guidance';
import { RiskFigures } from '@/features/sickness-risk/components/risk-figures';
import { RiskSummary } from '@/features/sickness-risk/components/risk-summary';
import { TripChart } from '@/features/sickness-risk/components/trip-chart';
import { TripDiary } from '@/features/sickness-risk/components/trip-diary';
import { SosButton } from '@/features/sos/components/sos-button';

export function AltitudeSafetyScreen() {
  const navigation = useAppNavigation();
  const isPro = useAppSelector(selectIsPro);
  return (
    <Screen title="Altitude Safety" actions={<SosButton />}>
      <RiskSummary />
      <RiskFigures />
      <Button
        icon="clipboard-pulse-outline"
        label="Check symptoms"
        onPress={() => navigation.navigate('SymptomCheck')}
      />
      <Panel title="Your trip">
        <TripChart />
      </Panel>
      <TripDiary />
      <Guidance />
      {isPro && <AltitudeProfileForm />}
      <Footnote>
        This is general information, not medical advice. How you feel outranks any level. Hypso
        warns only while it is open or recording a hike.
      </Footnote>
    </Screen>
  );
}
