import { Screen } from '@/features/shared/components/screen';
import { useAppNavigation } from '@/features/shared/hooks/use-app-navigation';
import { SosFlow } from '@/features/sos/components/sos-flow';

export function SosScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen title="SOS">
      <SosFlow onCancel={() => navigation.goBack()} />
    </Screen>
  );
}
