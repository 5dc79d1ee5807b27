import { createSelector } from '@reduxjs/toolkit';
import maxBy from 'lodash/maxBy';

import { selectDialoguesById } from '@/store/catalogue/selectors';
import type { RootState } from '@/store/types';
import type { DialogueSummary } from '@/types/content';

export interface ContinueTarget {
  dialogue: DialogueSummary;
  sentenceIndex: number;
}

export const selectIsCompleted = (state: RootState, dialogueId: string): boolean =>
  !!state.progress[dialogueId]?.completedAt;

export const selectContinueTarget = createSelector(
  [
    (state: RootState) => state.settings.continueStudy,
    (state: RootState) => state.progress,
    selectDialoguesById,
  ],
  (isEnabled, progressById, dialoguesById): ContinueTarget | null => {
    if (!isEnabled) return null;
    const candidates = Object.values(progressById).filter(
      ({ completedAt, dialogueId }) => completedAt === null && dialoguesById.has(dialogueId),
    );
    const progress = maxBy(candidates, 'lastOpenedAt');
    const dialogue = progress && dialoguesById.get(progress.dialogueId);
    if (!dialogue) return null;
    // A catalogue update may have shortened the dialogue.
    return {
      dialogue,
      sentenceIndex: Math.min(progress.lastSentenceIndex, dialogue.sentenceCount - 1),
    };
  },
);
