import { useCallback, useState } from 'react';
import type { AppThunk } from '@/app/store-types';
import { useAppDispatch } from './use-store';
import { useWhileInView } from './use-while-in-view';

/** Loads each time the screen comes into view. Null until the first result. */
export function useLoaded<Result>(load: () => AppThunk<Promise<Result>>): Result | null {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<Result | null>(null);

  const reload = useCallback(() => {
    void dispatch(load()).then(setResult);
  }, [dispatch, load]);
  useWhileInView(reload);

  return result;
}
