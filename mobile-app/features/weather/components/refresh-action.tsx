import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { TARGET_SIZE } from '@/constants/layout';
import { IconAction } from '@/features/shared/components/button';
import { showToast } from '@/features/shared/components/toast';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { refreshWeather } from '../services/weather-service';
import { selectRequestStatus } from '../weather-slice';

const MESSAGES = {
  answered: 'Weather is up to date',
  noPosition: 'Weather needs your position.',
  noConnection: 'Weather needs a connection.',
  serviceDown: 'The weather service is down. Try again later.',
};

export function RefreshAction() {
  const dispatch = useAppDispatch();
  const isWaiting = useAppSelector(selectRequestStatus) === 'waiting';

  async function refresh() {
    const outcome = await dispatch(refreshWeather());
    showToast(MESSAGES[outcome]);
  }

  if (isWaiting) return <ActivityIndicator aria-label="Refreshing" style={styles.spinner} />;
  return <IconAction icon="refresh" label="Refresh" onPress={() => void refresh()} />;
}

const styles = StyleSheet.create({
  spinner: { width: TARGET_SIZE },
});
