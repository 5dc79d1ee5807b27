import { createSelector } from '@reduxjs/toolkit';
import uniq from 'lodash/uniq';

import { createSearchEntries, filterDialogues, type BrowseFilters } from '@/domain/browseFilters';
import {
  createDialogueTable,
  getSummary,
  listLevelIds,
  type DialogueTable,
} from '@/domain/dialogueTable';
import type { RootState } from '@/store/types';
import type { Level } from '@/types/catalogue';
import type { DialogueSummary } from '@/types/content';

const EMPTY_TABLE = createDialogueTable([]);

type DialogueLookup = Pick<ReadonlyMap<string, DialogueSummary>, 'get' | 'has'>;

export const selectDialogueTable = (state: RootState): DialogueTable =>
  state.catalogue.index?.table ?? EMPTY_TABLE;

export const selectHasCatalogue = (state: RootState): boolean => state.catalogue.index !== null;

/** `get` creates a summary on first use and returns the same object afterwards. */
export const selectDialoguesById = createSelector(
  [selectDialogueTable],
  (table): DialogueLookup => {
    const rowIndices = new Map<string, number>();
    table.id.forEach((dialogueId, rowIndex) => rowIndices.set(dialogueId, rowIndex));
    const summaries = new Array<DialogueSummary | undefined>(table.id.length);
    return {
      has: (dialogueId) => rowIndices.has(dialogueId),
      get(dialogueId) {
        const rowIndex = rowIndices.get(dialogueId);
        return rowIndex === undefined
          ? undefined
          : (summaries[rowIndex] ??= getSummary(table, rowIndex));
      },
    };
  },
);

export const selectLevelIds = createSelector(
  [selectDialogueTable, (_state: RootState, level: Level) => level],
  listLevelIds,
);

const selectLevelDialogues = createSelector(
  [selectLevelIds, selectDialoguesById],
  (dialogueIds, dialoguesById) => dialogueIds.map((dialogueId) => dialoguesById.get(dialogueId)!),
);

export const selectTopics = createSelector([selectDialogueTable], (table) => uniq(table.topic));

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
