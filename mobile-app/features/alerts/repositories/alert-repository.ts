import { type Query, type Statement, upsert } from '@/features/shared';
import { type Alert, alertSchema } from '../utils/alert';
import { typeOfKind } from '../utils/alert-kinds';

export const writeAlert = (alert: Alert) =>
  upsert('alerts', { ...alert, type: typeOfKind(alert.kind) });

export const alertsBetween = (fromTs: number, toTs: number): Query<Alert> => ({
  sql: 'SELECT * FROM alerts WHERE ts BETWEEN ? AND ? ORDER BY ts',
  params: [fromTs, toTs],
  row: alertSchema,
});

export const deleteAlertsBefore = (ts: number): Statement => ({
  sql: 'DELETE FROM alerts WHERE ts < ?',
  params: [ts],
});
