import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';

import { catalogueLoaded } from '@/store/catalogue/slice';
import { createIdMap } from '@/store/idMap';
import type { Sentence } from '@/types/catalogue';

/** By sentence id. Null marks a sentence that the catalogue no longer has. */
export type ResolvedSentences = Record<string, Sentence | null>;

/** The text of starred sentences, read from the catalogue cache on demand. */
interface StarredState {
  sentences: ResolvedSentences;
  hasLoadFailed: boolean;
}

const initialState: StarredState = { sentences: createIdMap(), hasLoadFailed: false };

export const starredSlice = createSlice({
  name: 'starred',
  initialState,
  reducers: {
    starredSentencesLoaded(state, { payload: sentences }: PayloadAction<ResolvedSentences>) {
      state.sentences = freeze(Object.assign(createIdMap(), original(state.sentences), sentences));
    },
    starredLoadSettled(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasLoadFailed = payload.hasFailed;
    },
  },
  extraReducers: (builder) => builder.addCase(catalogueLoaded, () => initialState),
});

export const { starredSentencesLoaded, starredLoadSettled } = starredSlice.actions;
