import { Welcome } from '@/features/onboarding/components/welcome';
import { useAppDispatch } from '@/features/shared/hooks/use-store';
import { finishOnboarding } from '../services/onboarding';

export function OnboardingScreen() {
  const dispatch = useAppDispatch();
  return <Welcome onContinue={() => void dispatch(finishOnboarding())} />;
}
