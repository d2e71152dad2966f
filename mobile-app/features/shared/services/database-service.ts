import type { AppThunk } from '@/app/store-types';
import type { Query } from '../repositories/database';
import type { Statement } from '../repositories/statements';
import { guard, reportFault } from './attempt';

/** Writes one transaction, and resolves to whether it was stored. */
export const save =
  (...statements: Statement[]): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, { database }) =>
    dispatch(guard('saving', () => database.write(statements)));

/** For a list that shows only what is stored, so that a failed change never looks saved. */
export const saveThen =
  (statement: Statement, reload: AppThunk<Promise<void>>): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const isSaved = await dispatch(save(statement));
    if (isSaved) await dispatch(reload);
    return isSaved;
  };

/** Resolves to the rows that can be read. A damaged row is reported and left where it is. */
export const load =
  <Row>({ sql, params, row }: Query<Row>): AppThunk<Promise<Row[]>> =>
  async (dispatch, _getState, { database }) => {
    try {
      const results = (await database.read(sql, params)).map((stored) => row.safeParse(stored));
      const damaged = results.find((result) => !result.success);
      if (damaged) dispatch(reportFault('loading', damaged.error));
      return results.filter((result) => result.success).map((result) => result.data);
    } catch (error) {
      dispatch(reportFault('loading', error));
      return [];
    }
  };
