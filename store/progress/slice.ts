import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';

import { recordsLoaded } from '@/store/persistence/records';
import type { Progress } from '@/types/records';

/** Keyed by dialogue id. */
const initialState: Record<string, Progress> = {};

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
    progressReset: () => ({}),
  },
  extraReducers: (builder) =>
    builder.addCase(recordsLoaded, (_state, { payload: records }) =>
      freeze(keyBy(records.progress.rows, 'dialogueId')),
    ),
});

export const { positionSaved, completionChanged, progressReset } = progressSlice.actions;
