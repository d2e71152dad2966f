import { AlertSwitches } from '@/features/alerts/components/alert-switches';
import { NotificationsNotice } from '@/features/alerts/components/notifications-notice';
import { Footnote } from '@/features/shared/components/footnote';
import { Screen } from '@/features/shared/components/screen';

export const AlertsScreen = () => (
  <Screen title="Alerts">
    <NotificationsNotice />
    <AlertSwitches />
    <Footnote>Hypso warns only while it is open or recording a hike.</Footnote>
  </Screen>
);
