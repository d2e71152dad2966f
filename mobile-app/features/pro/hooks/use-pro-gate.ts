import { useAppNavigation } from '@/features/shared/hooks/use-app-navigation';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectIsPro } from '../entitlement-slice';

/** Gives a function that runs an action for a Pro user, and opens the paywall for anyone else. */
export function useProGate() {
  const isPro = useAppSelector(selectIsPro);
  const navigation = useAppNavigation();
  return (action: () => void) => (isPro ? action() : navigation.navigate('Paywall'));
}
