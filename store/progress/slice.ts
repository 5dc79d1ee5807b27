import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import { createIdMap, indexRows } from '@/store/idMap';
import { recordsLoaded } from '@/store/persistence/records';
import type { Progress } from '@/types/records';

/** Keyed by dialogue id. */
const initialState = createIdMap<Progress>();

export const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    positionSaved(state, { payload: position }: PayloadAction<Omit<Progress, 'completedAt'>>) {
      state[position.dialogueId] = {
        ...position,
        completedAt: state[position.dialogueId]?.completedAt ?? null,
      };
    },
    completionChanged(
      state,
      { payload }: PayloadAction<Pick<Progress, 'dialogueId' | 'completedAt'>>,
    ) {
      const progress = state[payload.dialogueId];
      if (progress) progress.completedAt = payload.completedAt;
    },
    progressReset: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addCase(recordsLoaded, (_state, { payload: records }) =>
      freeze(indexRows(records.progress.rows, (progress) => progress.dialogueId)),
    ),
});

export const { positionSaved, completionChanged, progressReset } = progressSlice.actions;
