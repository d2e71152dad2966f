import type { AppThunk } from '@/app/store-types';
import type { Query } from '../repositories/database';
import type { Statement } from '../repositories/statements';
import { type Fault, faultCleared } from '../runtime-slice';
import { reportFault } from './attempt';

/** Both platforms pass on SQLite's own message, but neither its code. */
function causeOf(error: unknown): Fault | null {
  const message = String(error);
  if (message.includes('disk is full')) return 'storageFull';
  return /malformed|not a database/.test(message) ? 'storageDamaged' : null;
}

/** Writes one transaction, and resolves to whether it was stored. */
export const save =
  (...statements: Statement[]): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { database }) => {
    try {
      await database.write(statements);
      dispatch(faultCleared('saving'));
      dispatch(faultCleared('storageFull'));
      return true;
    } catch (error) {
      dispatch(reportFault(causeOf(error) ?? 'saving', error));
      return false;
    }
  };

/** Rejects if the database does. A damaged row is reported, left out and left where it is. */
export const read =
  <Row>({ sql, params, row }: Query<Row>): AppThunk<Promise<Row[]>> =>
  async (dispatch, _getState, { database }) => {
    const results = (await database.read(sql, params)).map((stored) => row.safeParse(stored));
    const damaged = results.find((result) => !result.success);
    if (damaged) dispatch(reportFault('loading', damaged.error));
    return results.filter((result) => result.success).map((result) => result.data);
  };

export const reportFailedRead = (error: unknown) =>
  reportFault(causeOf(error) ?? 'storageSilent', error);

/** Reads for a screen. If the database fails, the user is told and there are no rows. */
export const load =
  <Row>(query: Query<Row>): AppThunk<Promise<Row[]>> =>
  (dispatch) =>
    dispatch(read(query)).catch((error: unknown) => {
      dispatch(reportFailedRead(error));
      return [];
    });

/** For a list that shows only what is stored, so that a failed change never looks saved. */
export const saveThen =
  (statement: Statement, reload: AppThunk<Promise<void>>): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const isSaved = await dispatch(save(statement));
    if (isSaved) {
      await dispatch(reload).catch((error: unknown) => dispatch(reportFailedRead(error)));
    }
    return isSaved;
  };
