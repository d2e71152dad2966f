import { useEffect } from 'react';
import { showToast } from '@/features/shared/components/toast';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectUnnotified } from '../alerts-slice';
import { ALERT_TITLES } from '../utils/alert-kinds';

/** With notifications refused, a toast carries each alert to whichever screen is open. */
export function useAlertToasts() {
  const alert = useAppSelector(selectUnnotified);
  useEffect(() => {
    if (alert) showToast(`${ALERT_TITLES[alert.kind]}: ${alert.message}`);
  }, [alert]);
}
