import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';

import { findSummary } from '@/domain/dialogueTable';
import { selectDialogueTable } from '@/store/catalogue/selectors';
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
    selectDialogueTable,
  ],
  (isEnabled, progressById, table): ContinueTarget | null => {
    if (!isEnabled) return null;
    const uncompletedRows = Object.values(progressById).filter((row) => row.completedAt === null);
    const progress = orderBy(uncompletedRows, 'lastOpenedAt', 'desc').find((row) =>
      table.id.includes(row.dialogueId),
    );
    const dialogue = progress && findSummary(table, progress.dialogueId);
    if (!dialogue) return null;
    // A catalogue update may have shortened the dialogue.
    return {
      dialogue,
      sentenceIndex: Math.min(progress.lastSentenceIndex, dialogue.sentenceCount - 1),
    };
  },
);
