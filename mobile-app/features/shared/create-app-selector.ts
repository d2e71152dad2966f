import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store-types';

/**
 * Remembers only its latest result. The default cache keeps one for every number that it has been
 * given, and most selectors here are given the time.
 */
export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();
