import { createSelector } from '@reduxjs/toolkit';

import type { DictationGrade } from '@/domain/dictation';
import type { RootState } from '@/store/types';

import { EMPTY_ATTEMPT, type Attempt } from './slice';

export const selectAttempt = (state: RootState, sentenceIndex: number): Attempt =>
  state.dictation.attempts[sentenceIndex] ?? EMPTY_ATTEMPT;

export const selectShownGrade = (state: RootState, sentenceIndex: number): DictationGrade | null =>
  state.playback.mode === 'dictation' ? selectAttempt(state, sentenceIndex).grade : null;

/** Undefined at the last sentence of the round. */
export function selectNextDictationIndex({ dictation, playback }: RootState): number | undefined {
  const roundIndices =
    dictation.redoIndices ?? playback.sentences.map((sentence) => sentence.index);
  return roundIndices.find((sentenceIndex) => sentenceIndex > playback.currentIndex);
}

/** Sentences that were wrong, revealed or skipped. */
export const selectMissedSentences = createSelector(
  [(state: RootState) => state.playback.sentences, (state: RootState) => state.dictation.attempts],
  (sentences, attempts) =>
    sentences.filter((sentence) => !attempts[sentence.index]?.isFirstAnswerCorrect),
);
