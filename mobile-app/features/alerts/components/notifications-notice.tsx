import { openAppSettings } from '@/features/shared';
import { Notice } from '@/features/shared/components/notice';
import { useLoaded } from '@/features/shared/hooks/use-loaded';
import { useAppDispatch } from '@/features/shared/hooks/use-store';
import { canNotify } from '../services/alert-service';

export function NotificationsNotice() {
  const dispatch = useAppDispatch();
  if (useLoaded(canNotify) !== false) return null;

  return (
    <Notice
      title="Notifications are off"
      message="Alerts show only in the app, so you will miss them while the phone is locked."
      action={{ label: 'Allow notifications', onPress: () => void dispatch(openAppSettings()) }}
    />
  );
}
