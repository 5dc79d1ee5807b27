import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { LimitFunction } from 'p-limit';

import type { Services } from '@/services';

import type { rootReducer } from './rootReducer';

/** The extra argument of thunks and listeners: the services, and work in progress. */
export interface StoreContext extends Services {
  enqueueSync: LimitFunction;
  enqueueTransfer: LimitFunction;
  activeDownloads: Map<string, { directoryName: string; controller: AbortController }>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreContext>;
