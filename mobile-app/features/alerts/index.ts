export {
  type AlertRule,
  type AlertRules,
  alertsSlice,
  savedAlerts,
  selectLatestAlerts,
} from './alerts-slice';
export { deleteAlertsBefore } from './repositories/alert-repository';
export { restoreAlerts, watchAlerts } from './services/alert-service';
export type { Finding } from './utils/condition';
