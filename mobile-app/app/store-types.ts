import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Adapters, Database } from '@/features/shared';
import type { rootReducer } from './root-reducer';

export type RootState = ReturnType<typeof rootReducer>;

/** The third argument of every thunk. */
type Outside = Adapters & { database: Database };

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Outside, UnknownAction>;

export type AppDispatch = ThunkDispatch<RootState, Outside, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
