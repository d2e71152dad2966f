import { openAppSettings, openLocationSettings } from '@/features/shared';
import { Notice } from '@/features/shared/components/notice';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectLocationAccess } from '../position-slice';

const NEEDS_LOCATION =
  'Coordinates, hiking, calibration by GPS and your position in an SOS need it.';

interface LocationNoticeProps {
  onEnable: () => void;
}

export function LocationNotice({ onEnable }: LocationNoticeProps) {
  const dispatch = useAppDispatch();
  const access = useAppSelector(selectLocationAccess);
  const openSettings = () => void dispatch(openAppSettings());

  switch (access) {
    case 'notAsked':
    case 'refused':
      return (
        <Notice
          title="No access to location"
          message={NEEDS_LOCATION}
          action={{ label: 'Enable location', onPress: onEnable }}
        />
      );
    case 'switchedOff':
      return (
        <Notice
          title="The phone’s location is off"
          message={NEEDS_LOCATION}
          action={{ label: 'Switch it on', onPress: () => void dispatch(openLocationSettings()) }}
        />
      );
    case 'approximate':
      return (
        <Notice
          title="Location is only approximate"
          message="That is too rough to calibrate, record a hike or guide a rescue."
          action={{ label: 'Allow precise location', onPress: openSettings }}
        />
      );
    default:
      return null;
  }
}
