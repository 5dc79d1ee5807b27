import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { modeChanged } from '@/store/playback/slice';
import type { ExpressionNote } from '@/types/catalogue';
import type { DialogueSummary } from '@/types/content';

import { dialogueClosed } from './actions';

export interface TextVisibility {
  english: boolean;
  translation: boolean;
}

/** Holds its own copy of the open dialogue, so a catalogue update cannot affect it. */
interface PlayerState {
  status: 'loading' | 'ready' | 'failed';
  dialogue: DialogueSummary | null;
  notes: ExpressionNote[];
  visibility: TextVisibility;
  visibilityBeforeDictation: TextVisibility | null;
}

const initialState: PlayerState = {
  status: 'loading',
  dialogue: null,
  notes: [],
  visibility: { english: true, translation: true },
  visibilityBeforeDictation: null,
};

export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    dialogueRequested: (
      _state,
      { payload }: PayloadAction<Pick<PlayerState, 'dialogue' | 'visibility'>>,
    ) => ({ ...initialState, ...payload }),
    dialogueLoaded(state, { payload: notes }: PayloadAction<ExpressionNote[]>) {
      state.status = 'ready';
      state.notes = notes;
    },
    dialogueLoadFailed(state) {
      state.status = 'failed';
    },
    visibilityToggled(state, { payload: field }: PayloadAction<keyof TextVisibility>) {
      state.visibility[field] = !state.visibility[field];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(dialogueClosed, () => initialState)
      .addCase(modeChanged, (state, { payload: mode }) => {
        const chosenVisibility = state.visibilityBeforeDictation ?? state.visibility;
        const isDictation = mode === 'dictation';
        state.visibilityBeforeDictation = isDictation ? chosenVisibility : null;
        state.visibility = isDictation ? { english: false, translation: false } : chosenVisibility;
      }),
});

export const { dialogueRequested, dialogueLoaded, dialogueLoadFailed, visibilityToggled } =
  playerSlice.actions;
