import { openAppSettings } from '@/features/shared';
import { Notice } from '@/features/shared/components/notice';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectBarometerAccess } from '../altimeter-selectors';

interface BarometerNoticeProps {
  onAsk: () => void;
}

export function BarometerNotice({ onAsk }: BarometerNoticeProps) {
  const dispatch = useAppDispatch();
  const access = useAppSelector(selectBarometerAccess);
  if (access !== 'notAsked' && access !== 'refused') return null;

  const action =
    access === 'notAsked'
      ? { label: 'Allow the barometer', onPress: onAsk }
      : { label: 'Open settings', onPress: () => void dispatch(openAppSettings()) };
  return (
    <Notice
      title="The barometer needs Motion & Fitness"
      message="Without it the altitude is rougher, and there are no pressure alerts."
      action={action}
    />
  );
}
