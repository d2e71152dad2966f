import { Notice } from '@/features/shared/components/notice';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { type AlertRule, type AlertRules, selectShownMessage } from '../alerts-slice';
import { dismissAlert } from '../services/alert-service';
import { ALERT_KINDS, ALERT_TITLES, type AlertKind } from '../utils/alert-kinds';

interface AlertNoticeProps {
  kind: AlertKind;
  rule: AlertRule;
}

function AlertNotice({ kind, rule }: AlertNoticeProps) {
  const dispatch = useAppDispatch();
  const message = useAppSelector((state) => selectShownMessage(state, kind, rule));
  if (message === null) return null;

  return (
    <Notice
      isUrgent
      title={ALERT_TITLES[kind]}
      message={message}
      onDismiss={() => dispatch(dismissAlert(kind))}
    />
  );
}

interface AlertStripProps {
  rules: AlertRules;
  /** A kind that the screen already shows in another way. */
  leaveOut?: AlertKind;
}

export function AlertStrip({ rules, leaveOut }: AlertStripProps) {
  const kinds = ALERT_KINDS.filter((kind) => kind !== leaveOut);
  return kinds.map((kind) => <AlertNotice key={kind} kind={kind} rule={rules[kind]} />);
}
