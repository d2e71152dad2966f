import { CheckIn } from '@/features/check-in/components/check-in';
import { useAppNavigation } from '@/features/shared/hooks/use-app-navigation';

export function CheckInScreen() {
  const navigation = useAppNavigation();
  return <CheckIn onClose={() => navigation.goBack()} />;
}
