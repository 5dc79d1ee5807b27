import deburr from 'lodash/deburr';

import type { DialogueSummary } from '@/types/content';

export const DIALOGUE_LENGTHS = ['short', 'medium', 'long'] as const;
type DialogueLength = (typeof DIALOGUE_LENGTHS)[number];

export interface BrowseFilters {
  query: string;
  topic: string | null;
  length: DialogueLength | null;
  hideCompleted: boolean;
  downloadedOnly: boolean;
}

export const EMPTY_FILTERS: BrowseFilters = {
  query: '',
  topic: null,
  length: null,
  hideCompleted: false,
  downloadedOnly: false,
};

export interface SearchEntry {
  dialogue: DialogueSummary;
  searchText: string;
}

interface DialogueStatus {
  isCompleted: (dialogueId: string) => boolean;
  isDownloaded: (dialogueId: string) => boolean;
}

function getDialogueLength(sentenceCount: number): DialogueLength {
  if (sentenceCount <= 5) return 'short';
  return sentenceCount <= 15 ? 'medium' : 'long';
}

function normalizeSearchText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['’‘ʼ`´]/g, '');
}

export function createSearchEntries(dialogues: readonly DialogueSummary[]): SearchEntry[] {
  return dialogues.map((dialogue) => ({
    dialogue,
    searchText: normalizeSearchText(dialogue.title),
  }));
}

export function filterDialogues(
  entries: readonly SearchEntry[],
  { query, topic, length, hideCompleted, downloadedOnly }: BrowseFilters,
  { isCompleted, isDownloaded }: DialogueStatus,
): DialogueSummary[] {
  const normalizedQuery = normalizeSearchText(query).trim().replace(/\s+/g, ' ');
  return entries
    .filter(
      ({ dialogue, searchText }) =>
        searchText.includes(normalizedQuery) &&
        (topic === null || dialogue.topic === topic) &&
        (length === null || getDialogueLength(dialogue.sentenceCount) === length) &&
        (!hideCompleted || !isCompleted(dialogue.id)) &&
        (!downloadedOnly || isDownloaded(dialogue.id)),
    )
    .map((entry) => entry.dialogue);
}
