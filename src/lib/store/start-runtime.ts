import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { api } from '../api/api';
import { connectivityChanged, foregroundChanged } from '../api/device-slice';
import type { StoreDependencies } from '../api/store-dependencies';
import { startSyncLoop } from '../features/attempt/sync-loop';
import { startBookmarkSync } from '../features/bookmarks/bookmark-sync';
import { startReminderListeners } from '../features/live/reminders';
import { startProfileListeners } from '../features/profile/profile-listeners';
import { startReceiptRecovery } from '../features/subscription/purchase-thunks';
import { ServerClock, type ServerClockState } from '../services/server-clock';
import type { Services } from '../services/services';
import { readJson, writeJson } from '../storage/json-storage';
import { ReadCache } from '../storage/read-cache';
import { createStateWriter, restoreState } from './persistence';
import { startCacheRevalidation, startQueryRetries } from './query-listeners';
import { rootReducer } from './root-reducer';
import type { AppDispatch, RootState } from './store-types';

const SERVER_CLOCK_KEY = 'serverClock';
/** Bounds the time that a user regains by setting the clock back while the process is dead. */
const SERVER_CLOCK_SAVE_INTERVAL_MS = 5000;

export interface AppRuntime extends StoreDependencies {
  store: Store<RootState> & { dispatch: AppDispatch };
  /** Ends all background work, as process termination does. */
  stop: () => void;
}

/** Creates the store, restores it from storage and starts its background work. */
export async function startRuntime(services: Services): Promise<AppRuntime> {
  const savedClockState = await readJson<ServerClockState>(SERVER_CLOCK_KEY).catch(() => undefined);
  const serverClock = new ServerClock(services.clock, savedClockState);
  const dependencies = { services, serverClock, readCache: new ReadCache() };

  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both development checks traverse every loaded question on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  await store.dispatch(restoreState()).catch((error: unknown) => {
    console.error('Reading AsyncStorage failed; starting without a session.', error);
  });
  const stopStateWriter = store.subscribe(store.dispatch(createStateWriter()));
  const stopDeviceListeners = subscribeToDevice(store.dispatch, dependencies);
  startCacheRevalidation(listeners.startListening);
  startQueryRetries(listeners.startListening);
  startProfileListeners(listeners.startListening);
  store.dispatch(startReceiptRecovery(listeners.startListening));
  store.dispatch(startSyncLoop(listeners.startListening));
  store.dispatch(startBookmarkSync(listeners.startListening));
  store.dispatch(startReminderListeners(listeners.startListening));

  return {
    ...dependencies,
    store,
    stop: () => {
      listeners.clearListeners();
      stopDeviceListeners();
      stopStateWriter();
    },
  };
}

function subscribeToDevice(
  dispatch: AppDispatch,
  { services, serverClock }: StoreDependencies,
): () => void {
  const saveServerClock = (): void => {
    // A failed write leaves the previous state, which still gives a valid estimate.
    writeJson(SERVER_CLOCK_KEY, serverClock.getState()).catch(() => undefined);
  };

  return setupListeners(dispatch, (_dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
    const saveIntervalId = setInterval(saveServerClock, SERVER_CLOCK_SAVE_INTERVAL_MS);
    const stopConnectivity = services.deviceStatus.subscribeToConnectivity((isOnline) => {
      dispatch(connectivityChanged(isOnline));
      dispatch(isOnline ? onOnline() : onOffline());
    });
    const stopForeground = services.deviceStatus.subscribeToForeground((isForeground) => {
      serverClock.setForeground(isForeground);
      saveServerClock();
      dispatch(foregroundChanged(isForeground));
      dispatch(isForeground ? onFocus() : onFocusLost());
    });
    return () => {
      clearInterval(saveIntervalId);
      stopConnectivity();
      stopForeground();
    };
  });
}
