import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DictationGrade } from '@/domain/dictation';
import { dialogueClosed } from '@/store/player/actions';

export interface Attempt {
  status: 'typing' | 'checked' | 'revealed';
  typedText: string;
  /** Set while `status` is `checked`. */
  grade: DictationGrade | null;
  /** Only the first check counts towards the score; null until then. */
  isFirstAnswerCorrect: boolean | null;
}

export const EMPTY_ATTEMPT: Attempt = {
  status: 'typing',
  typedText: '',
  grade: null,
  isFirstAnswerCorrect: null,
};

interface DictationState {
  /** Keyed by sentence index. */
  attempts: Record<number, Attempt>;
  /** The sentences of a redo round; null in the first round, which has them all. */
  redoIndices: number[] | null;
  isScoreOpen: boolean;
}

const initialState: DictationState = { attempts: {}, redoIndices: null, isScoreOpen: false };

function updateAttempt(
  state: DictationState,
  sentenceIndex: number,
  changes: Partial<Attempt>,
): void {
  const attempt = state.attempts[sentenceIndex] ?? EMPTY_ATTEMPT;
  const isFirstAnswerCorrect = attempt.isFirstAnswerCorrect ?? changes.isFirstAnswerCorrect ?? null;
  state.attempts[sentenceIndex] = { ...attempt, ...changes, isFirstAnswerCorrect };
}

export const dictationSlice = createSlice({
  name: 'dictation',
  initialState,
  reducers: {
    answerTyped(state, { payload }: PayloadAction<{ sentenceIndex: number; typedText: string }>) {
      updateAttempt(state, payload.sentenceIndex, { typedText: payload.typedText });
    },
    answerChecked(
      state,
      {
        payload: { sentenceIndex, grade },
      }: PayloadAction<{ sentenceIndex: number; grade: DictationGrade }>,
    ) {
      updateAttempt(state, sentenceIndex, {
        status: 'checked',
        grade,
        isFirstAnswerCorrect: grade.isCorrect,
      });
    },
    answerRevealed(state, { payload: sentenceIndex }: PayloadAction<number>) {
      updateAttempt(state, sentenceIndex, { status: 'revealed', isFirstAnswerCorrect: false });
    },
    attemptRestarted(state, { payload: sentenceIndex }: PayloadAction<number>) {
      updateAttempt(state, sentenceIndex, { status: 'typing', typedText: '', grade: null });
    },
    scoreOpened(state) {
      state.isScoreOpen = true;
    },
    scoreClosed(state) {
      state.isScoreOpen = false;
    },
    redoStarted(state, { payload: sentenceIndices }: PayloadAction<number[]>) {
      for (const sentenceIndex of sentenceIndices) delete state.attempts[sentenceIndex];
      state.redoIndices = sentenceIndices;
      state.isScoreOpen = false;
    },
  },
  extraReducers: (builder) => builder.addCase(dialogueClosed, () => initialState),
});

export const {
  answerTyped,
  answerChecked,
  answerRevealed,
  attemptRestarted,
  scoreOpened,
  scoreClosed,
  redoStarted,
} = dictationSlice.actions;
