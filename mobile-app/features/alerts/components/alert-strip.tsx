import { selectUnits } from '@/features/settings';
import { formatClock } from '@/features/shared';
import { Notice } from '@/features/shared/components/notice';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectShownAlerts } from '../alerts-slice';
import { dismissAlert } from '../services/alert-service';
import { ALERT_TITLES } from '../utils/alert';

export function AlertStrip() {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  return useAppSelector(selectShownAlerts).map((alert) => (
    <Notice
      key={alert.type}
      isUrgent={alert.isOngoing}
      title={`${ALERT_TITLES[alert.type]} · ${formatClock(alert.ts, units)}`}
      message={alert.message}
      onDismiss={() => dispatch(dismissAlert(alert))}
    />
  ));
}
