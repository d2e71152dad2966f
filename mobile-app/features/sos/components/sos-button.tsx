import { vibrate } from '@/features/shared';
import { Button } from '@/features/shared/components/button';
import { useAppNavigation } from '@/features/shared/hooks/use-app-navigation';
import { useAppDispatch } from '@/features/shared/hooks/use-store';

export function SosButton() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  function start() {
    void dispatch(vibrate('warning'));
    navigation.navigate('Sos');
  }
  return <Button kind="danger" icon="alarm-light" label="SOS" onPress={start} />;
}
