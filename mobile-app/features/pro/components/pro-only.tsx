import type { ReactNode } from 'react';
import { Notice } from '@/features/shared/components/notice';
import { useAppNavigation } from '@/features/shared/hooks/use-app-navigation';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectIsPro } from '../entitlement-slice';

interface ProOnlyProps {
  children: ReactNode;
}

/** Takes the place of a Pro part of a screen once Pro has ended. */
export function ProOnly({ children }: ProOnlyProps) {
  const navigation = useAppNavigation();
  const isPro = useAppSelector(selectIsPro);
  if (isPro) return children;

  const action = { label: 'See Pro', onPress: () => navigation.navigate('Paywall') };
  return (
    <Notice title="This needs Pro" message="Whatever you saved here is kept." action={action} />
  );
}
