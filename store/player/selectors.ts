import { createSelector } from '@reduxjs/toolkit';

import { selectAttempt } from '@/store/dictation/selectors';
import { selectCurrentSentence } from '@/store/playback/selectors';
import type { RootState } from '@/store/types';
import type { Sentence } from '@/types/catalogue';

/** `listen` is drawn blue and `speak` orange. */
export type SentenceHighlight = 'none' | 'listen' | 'speak';

export const selectSentenceNotes = createSelector(
  [(state: RootState) => state.player.notes, (_state: RootState, sentenceId: string) => sentenceId],
  (notes, sentenceId) => notes.filter((note) => note.sentenceId === sentenceId),
);

export function selectHighlight(
  { playback, recording }: RootState,
  sentence: Sentence,
): SentenceHighlight {
  if (playback.currentIndex !== sentence.index) return 'none';
  return playback.step?.kind === 'turn' || recording.status === 'recording' ? 'speak' : 'listen';
}

export const selectIsLearnerLine = ({ playback }: RootState, sentence: Sentence): boolean =>
  playback.mode === 'rolePlay' && sentence.speaker === playback.learnerSpeaker;

const selectIsAnswerShown = (state: RootState, sentence: Sentence): boolean =>
  state.playback.mode === 'dictation' && selectAttempt(state, sentence.index).status !== 'typing';

export function selectIsEnglishVisible(state: RootState, sentence: Sentence): boolean {
  if (selectIsLearnerLine(state, sentence) && sentence.index > state.playback.lastRevealedIndex) {
    return false;
  }
  return state.player.visibility.english || selectIsAnswerShown(state, sentence);
}

export function selectIsTranslationVisible(state: RootState, sentence: Sentence): boolean {
  const isRolePlayCue =
    selectIsLearnerLine(state, sentence) && selectHighlight(state, sentence) === 'speak';
  return (
    state.player.visibility.translation || isRolePlayCue || selectIsAnswerShown(state, sentence)
  );
}

/** True when the panel below the current sentence needs the learner more than its text does. */
export function selectIsPanelInUse(state: RootState): boolean {
  const { playback, recording } = state;
  const sentence = selectCurrentSentence(state);
  if (!sentence) return false;
  if (playback.mode === 'dictation') return !selectIsAnswerShown(state, sentence);
  return recording.status !== 'idle' || sentence.id in recording.recordings;
}
