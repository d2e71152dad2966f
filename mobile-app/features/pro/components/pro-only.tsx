import type { ReactNode } from 'react';
import { Notice } from '@/features/shared/components/notice';
import { useAppNavigation } from '@/features/shared/hooks/use-app-navigation';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectIsPro } from '../entitlement-slice';

interface ProOnlyProps {
  children: ReactNode;
}

/** Covers a Pro screen that is still open when Pro ends. */
export function ProOnly({ children }: ProOnlyProps) {
  const navigation = useAppNavigation();
  if (useAppSelector(selectIsPro)) return children;

  const action = { label: 'See Pro', onPress: () => navigation.navigate('Paywall') };
  return (
    <Notice title="This needs Pro" message="Whatever you saved here is kept." action={action} />
  );
}
