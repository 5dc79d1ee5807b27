import { createSelector } from '@reduxjs/toolkit';
import uniq from 'lodash/uniq';

import { createSearchEntries, filterDialogues, type BrowseFilters } from '@/domain/browseFilters';
import type { RootState } from '@/store/types';
import type { Level } from '@/types/catalogue';
import type { DialogueSummary } from '@/types/content';

const NO_DIALOGUES: readonly DialogueSummary[] = [];

export const selectDialogues = (state: RootState): readonly DialogueSummary[] =>
  state.catalogue.index?.dialogues ?? NO_DIALOGUES;

export const selectHasCatalogue = (state: RootState): boolean => state.catalogue.index !== null;

export const selectDialoguesById = createSelector([selectDialogues], (dialogues) => {
  const dialoguesById = new Map<string, DialogueSummary>();
  dialogues.forEach((dialogue) => dialoguesById.set(dialogue.id, dialogue));
  return dialoguesById;
});

export const selectLevelDialogues = createSelector(
  [selectDialogues, (_state: RootState, level: Level) => level],
  (dialogues, level) => dialogues.filter((dialogue) => dialogue.level === level),
);

export const selectTopics = createSelector([selectDialogues], (dialogues) =>
  uniq(dialogues.map((dialogue) => dialogue.topic)),
);

const selectSearchEntries = createSelector([selectLevelDialogues], createSearchEntries);

export const selectFilteredDialogues = createSelector(
  [
    selectSearchEntries,
    (_state: RootState, _level: Level, filters: BrowseFilters) => filters,
    (state: RootState) => state.progress,
    (state: RootState) => state.downloads.records,
  ],
  (entries, filters, progress, downloads) =>
    filterDialogues(entries, filters, {
      isCompleted: (dialogueId) => !!progress[dialogueId]?.completedAt,
      isDownloaded: (dialogueId) => downloads[dialogueId]?.state === 'done',
    }),
);
