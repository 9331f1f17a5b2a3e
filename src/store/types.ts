import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { PersistedSlice } from './persistence/persistedSlice';
import type { rootReducer } from './rootReducer';
import type { Keyring } from './session/keyring';
import type { StateWatchers } from './stateWatchers';
import type { Ports } from '../ports';

export type RootState = ReturnType<typeof rootReducer>;

export interface StoreDependencies {
  ports: Ports;
  keyring: Keyring;
}

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;

/** Thunks are plain functions: `createAsyncThunk` would copy a secret argument into its actions. */
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;

export interface ListenerContext extends StoreDependencies, StateWatchers {
  dispatch: AppDispatch;
  getState: () => RootState;
  startListening: TypedStartListening<RootState, AppDispatch>;
}

/** What one area of the store contributes to start-up. */
export interface StoreFeature {
  persistedSlices?: PersistedSlice[];
  /** Runs once, after the stored slices have loaded and before queued native events arrive. */
  startListeners?: (context: ListenerContext) => void | Promise<void>;
}
