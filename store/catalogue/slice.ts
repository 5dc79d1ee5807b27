import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { CatalogueIndex } from './cacheReader';

export type SyncFailure = 'unavailable' | 'tooLarge' | 'storageFull';

export interface SyncProgress {
  phase: 'downloading' | 'saving';
  /** Null while the total size is unknown. */
  fraction: number | null;
  loadedBytes?: number;
}

interface CatalogueState {
  index: CatalogueIndex | null;
  /** A shard could not be read, so the next sync fetches even an unchanged version. */
  isDamaged: boolean;
  /** Limits refetches to one a launch, so that storage that always fails cannot cause a loop. */
  wasRefetched: boolean;
  syncProgress: SyncProgress | null;
  syncFailure: SyncFailure | null;
}

const initialState: CatalogueState = {
  index: null,
  isDamaged: false,
  wasRefetched: false,
  syncProgress: null,
  syncFailure: null,
};

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    // A shallow freeze stops Immer from traversing every summary to freeze it.
    catalogueLoaded: (state, { payload: index }: PayloadAction<CatalogueIndex>) => ({
      ...initialState,
      index: freeze(index),
      wasRefetched: state.isDamaged,
    }),
    cacheDamageDetected(state) {
      state.isDamaged = !state.wasRefetched;
    },
    syncStarted(state) {
      state.syncFailure = null;
    },
    syncProgressed(state, { payload: progress }: PayloadAction<SyncProgress>) {
      state.syncProgress = progress;
    },
    syncFailed(state, { payload: failure }: PayloadAction<SyncFailure>) {
      state.syncProgress = null;
      state.syncFailure = failure;
    },
  },
});

export const { catalogueLoaded, cacheDamageDetected, syncStarted, syncProgressed, syncFailed } =
  catalogueSlice.actions;
