import { selectIsPro } from '@/features/pro';
import { Panel } from '@/features/shared/components/panel';
import { SwitchRow } from '@/features/shared/components/switch-row';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { alertSwitched, selectSwitchedOff } from '../alerts-slice';
import { ALERT_KINDS, ALERT_TITLES, type AlertKind } from '../utils/alert-kinds';

const DESCRIPTIONS: Record<AlertKind, string> = {
  altitudeRisk: 'You climb well above tonight’s limit',
  pressureJump: 'A storm may be near',
  trend: 'Pressure rises or falls for hours',
  longStop: 'Ten minutes without moving on a hike',
  slowdown: 'Under half your average speed',
  offPace: 'Slow or fast for your activity',
  wind: 'In the forecast for where you are',
  uv: 'A UV index of 8 or more',
  humidity: 'The air turns much damper or drier',
};

const PRO_KINDS: AlertKind[] = ['trend', 'offPace'];

export function AlertSwitches() {
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const switchedOff = useAppSelector(selectSwitchedOff);
  const kinds = ALERT_KINDS.filter((kind) => isPro || !PRO_KINDS.includes(kind));

  return (
    <Panel padding="none">
      {kinds.map((kind) => (
        <SwitchRow
          key={kind}
          title={ALERT_TITLES[kind]}
          description={DESCRIPTIONS[kind]}
          isOn={!switchedOff.includes(kind)}
          onChange={(isOn) => dispatch(alertSwitched({ kind, isOn }))}
        />
      ))}
    </Panel>
  );
}
