import { createAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { AppStore, AppThunk } from '@/app/store-types';
import { jsonText } from '../utils/json-text';
import { guard, reportFault } from './attempt';

type Fields = Record<string, unknown>;

/** A slice kept in AsyncStorage. Only the fields in its schema are saved. */
export interface SavedSlice {
  name: string;
  schema: z.ZodObject<Record<string, z.ZodType>>;
}

/** The action that hands a slice its stored fields. */
export const restoredAction = (name: string) => createAction<Fields>(`${name}/restored`);

export const mergeRestored = <State>(state: State, { payload }: { payload: Fields }) => ({
  ...state,
  ...payload,
});

const storedFields = jsonText.pipe(z.record(z.string(), z.unknown()));

/** Each field is checked alone, so a damaged one takes its default and the others are kept. */
const restore =
  ({ name, schema }: SavedSlice, json: string): AppThunk =>
  (dispatch) => {
    const { data: stored = {}, error } = storedFields.safeParse(json);
    if (error) dispatch(reportFault('loading', error));

    const fields: Fields = {};
    for (const [field, fieldSchema] of Object.entries(schema.shape)) {
      if (!(field in stored)) continue;
      const result = fieldSchema.safeParse(stored[field]);
      if (result.success) fields[field] = result.data;
      else dispatch(reportFault('loading', result.error));
    }
    dispatch(restoredAction(name)(fields));
  };

/** Restores the slice, and from then on saves each change to it. */
export const keepSaved =
  (slice: SavedSlice, subscribe: AppStore['subscribe']): AppThunk<Promise<void>> =>
  async (dispatch, getState, { keyValue }) => {
    const key = `hypso.${slice.name}`;
    try {
      dispatch(restore(slice, (await keyValue.getItem(key)) ?? '{}'));
    } catch (error) {
      // The stored value may be whole, so this run must not write defaults over it.
      dispatch(reportFault('loading', error));
      return;
    }

    const names = Object.keys(slice.schema.shape);
    const currentState = () => Reflect.get(getState(), slice.name) as Fields;
    let saved = currentState();

    subscribe(() => {
      const state = currentState();
      const hasChanged = names.some((name) => state[name] !== saved[name]);
      if (!hasChanged) return;

      saved = state;
      const fields = Object.fromEntries(names.map((name) => [name, state[name]]));
      void dispatch(guard('saving', () => keyValue.setItem(key, JSON.stringify(fields))));
    });
  };
