export { alertsSlice } from './alerts-slice';
export { deleteAlertsBefore } from './repositories/alert-repository';
export { raiseAlert, reportCondition, restoreAlerts } from './services/alert-service';
export type { Finding } from './utils/alert';
