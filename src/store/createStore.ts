import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { appStarted } from './app/appSlice';
import { waitForStartupStep } from './app/startupTimeout';
import { STORE_FEATURES } from './features';
import { startPersistence } from './persistence/persistenceListeners';
import { rootReducer } from './rootReducer';
import { createKeyring } from './session/keyring';
import { createStateWatchers } from './stateWatchers';
import type { AppDispatch, ListenerContext, RootState, StoreDependencies } from './types';
import type { Ports } from '../ports';
import { logError } from '../utils/logError';

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Loads the stored state and starts protection. It needs no screen and never rejects. */
  startListeners: () => Promise<void>;
}

async function startListeners(context: ListenerContext): Promise<void> {
  await startPersistence(
    context,
    STORE_FEATURES.flatMap((feature) => feature.persistedSlices ?? []),
  );
  for (const feature of STORE_FEATURES) {
    try {
      const step = feature.startListeners?.(context);
      if (step instanceof Promise) {
        await waitForStartupStep(context.ports.scheduler, step);
      }
    } catch (error) {
      logError(error);
    }
  }
  context.dispatch(appStarted());
  context.ports.eventQueue?.startDelivery();
}

export function createStore(ports: Ports): AppStore {
  const dependencies: StoreDependencies = { ports, keyring: createKeyring() };
  const listeners = createListenerMiddleware<RootState, AppDispatch>({ onError: logError });
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk every log on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  const context: ListenerContext = {
    ...dependencies,
    ...createStateWatchers(store),
    dispatch: store.dispatch,
    getState: () => store.getState(),
    startListening: listeners.startListening,
  };
  return { ...store, startListeners: () => startListeners(context) };
}
