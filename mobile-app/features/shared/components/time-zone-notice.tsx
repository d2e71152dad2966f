import { useAppDispatch, useAppSelector } from '../hooks/use-store';
import { selectHasTimeZoneChanged } from '../runtime-slice';
import { restartApp } from '../services/system-service';
import { Notice } from './notice';

export function TimeZoneNotice() {
  const dispatch = useAppDispatch();
  const hasTimeZoneChanged = useAppSelector(selectHasTimeZoneChanged);
  if (!hasTimeZoneChanged) return null;

  return (
    <Notice
      title="The time zone has changed"
      message="Until Hypso restarts, its times and your nights go by the old one. Nothing is lost."
      action={{ label: 'Restart Hypso', onPress: () => void dispatch(restartApp()) }}
    />
  );
}
