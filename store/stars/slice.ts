import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import { createIdMap, indexRows } from '@/store/idMap';
import { recordsLoaded } from '@/store/persistence/records';
import type { Star } from '@/types/records';

/** Keyed by sentence id. */
const initialState = createIdMap<Star>();

export const starsSlice = createSlice({
  name: 'stars',
  initialState,
  reducers: {
    starAdded(state, { payload: star }: PayloadAction<Star>) {
      state[star.sentenceId] = star;
    },
    starRemoved(state, { payload: sentenceId }: PayloadAction<string>) {
      delete state[sentenceId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordsLoaded, (_state, { payload: records }) =>
      freeze(indexRows(records.stars.rows, (star) => star.sentenceId)),
    ),
});

export const { starAdded, starRemoved } = starsSlice.actions;
