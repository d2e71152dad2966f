import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { StackRoutes } from '@/config/routes';
import { AlertStrip } from '@/features/alerts/components/alert-strip';
import { NotificationsNotice } from '@/features/alerts/components/notifications-notice';
import { deleteHike } from '@/features/hiking';
import { ActivityRow } from '@/features/hiking/components/activity-row';
import { HikeControls } from '@/features/hiking/components/hike-controls';
import { HikeFigures } from '@/features/hiking/components/hike-figures';
import { HikeSummary } from '@/features/hiking/components/hike-summary';
import { PastHikeList } from '@/features/hiking/components/past-hike-list';
import { LocationNotice } from '@/features/position/components/location-notice';
import { DeleteAction } from '@/features/shared/components/delete-action';
import { FaultNotices } from '@/features/shared/components/fault-notices';
import { ListRow } from '@/features/shared/components/list-row';
import { Panel } from '@/features/shared/components/panel';
import { Screen } from '@/features/shared/components/screen';
import { useAppNavigation } from '@/features/shared/hooks/use-app-navigation';
import { useAppDispatch } from '@/features/shared/hooks/use-store';
import { SosButton } from '@/features/sos/components/sos-button';
import { ALERT_RULES } from '../alert-rules';
import { enableLocation } from '../services/permissions';

export function HikingScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (
    <Screen title="Hiking" actions={<SosButton />}>
      <AlertStrip rules={ALERT_RULES} />
      <LocationNotice onEnable={() => void dispatch(enableLocation())} />
      <FaultNotices />
      <HikeFigures />
      <HikeControls onSaved={(hikeId) => navigation.navigate('HikeSummary', { hikeId })} />
      <NotificationsNotice />
      <Panel padding="none">
        <ActivityRow />
        <ListRow
          icon="history"
          title="Past hikes"
          onPress={() => navigation.navigate('PastHikes')}
        />
      </Panel>
    </Screen>
  );
}

export function PastHikesScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen hasOwnScroll title="Past hikes">
      <FaultNotices />
      <PastHikeList onOpen={(hikeId) => navigation.navigate('HikeSummary', { hikeId })} />
    </Screen>
  );
}

export function HikeSummaryScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'HikeSummary'>) {
  const dispatch = useAppDispatch();
  const { hikeId } = route.params;

  async function remove() {
    const isDeleted = await dispatch(deleteHike(hikeId));
    if (isDeleted) navigation.goBack();
    return isDeleted;
  }

  return (
    <Screen title="Hike summary" actions={<DeleteAction what="this hike" onDelete={remove} />}>
      <FaultNotices />
      <HikeSummary hikeId={hikeId} />
    </Screen>
  );
}
