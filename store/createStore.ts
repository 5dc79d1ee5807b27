import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import pLimit from 'p-limit';

import type { Services } from '@/services';

import { registerCatalogueListeners } from './catalogue/listeners';
import { registerDailyPlanListeners } from './dailyPlan/listeners';
import { MAX_RENDER_DELAY_MS } from './deferRender';
import { registerDownloadListeners } from './downloads/listeners';
import { registerPersistenceListeners } from './persistence/listeners';
import { registerPlaybackListeners } from './playback/listeners';
import { registerProgressListeners } from './progress/listeners';
import { registerRecordingListeners } from './recording/listeners';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, StoreContext } from './types';

const MAX_CONCURRENT_TRANSFERS = 4;

export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

export function createStore(services: Services): AppStore {
  const context: StoreContext = {
    ...services,
    enqueueSync: pLimit(1),
    enqueueTransfer: pLimit(MAX_CONCURRENT_TRANSFERS),
    activeDownloads: new Map(),
  };
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreContext
  >({ extra: context });
  registerCatalogueListeners(startListening);
  registerDailyPlanListeners(startListening);
  registerDownloadListeners(startListening);
  registerPlaybackListeners(startListening);
  registerProgressListeners(startListening);
  registerRecordingListeners(startListening);
  registerPersistenceListeners(startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks would traverse the whole catalogue index on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: 'timer', timeout: MAX_RENDER_DELAY_MS } }),
  });
}
