import {
  createSearchEntries,
  EMPTY_FILTERS,
  filterDialogues,
  type BrowseFilters,
} from './browseFilters';

const ENTRIES = createSearchEntries(
  [
    { id: 'd-1', title: 'At the café', topic: 'Food', sentenceCount: 5 },
    { id: 'd-2', title: "Mom's birthday", topic: 'Family', sentenceCount: 6 },
    { id: 'd-3', title: 'Lunch (again)', topic: 'Food', sentenceCount: 15 },
    { id: 'd-4', title: 'At the airport', topic: 'Travel', sentenceCount: 16 },
  ].map((dialogue) => ({ ...dialogue, level: 'B1', previewText: '', shardIndex: 0, lineIndex: 0 })),
);
const STATUS = {
  isCompleted: (dialogueId: string) => dialogueId === 'd-1',
  isDownloaded: (dialogueId: string) => dialogueId === 'd-4',
};

test.each<[Partial<BrowseFilters>, string[]]>([
  [{}, ['d-1', 'd-2', 'd-3', 'd-4']],
  [{ query: 'CAFE' }, ['d-1']],
  [{ query: 'cafe\u0301' }, ['d-1']],
  [{ query: 'mom’s' }, ['d-2']],
  [{ query: 'moms' }, ['d-2']],
  [{ query: '  at   the ' }, ['d-1', 'd-4']],
  [{ query: '(' }, ['d-3']],
  [{ query: '공항' }, []],
  [{ topic: 'Food' }, ['d-1', 'd-3']],
  [{ length: 'short' }, ['d-1']],
  [{ length: 'medium' }, ['d-2', 'd-3']],
  [{ length: 'long' }, ['d-4']],
  [{ hideCompleted: true }, ['d-2', 'd-3', 'd-4']],
  [{ downloadedOnly: true }, ['d-4']],
  [{ topic: 'Food', hideCompleted: true }, ['d-3']],
])('filters %j match %j', (filters, expectedIds) => {
  const dialogues = filterDialogues(ENTRIES, { ...EMPTY_FILTERS, ...filters }, STATUS);

  expect(dialogues.map((dialogue) => dialogue.id)).toEqual(expectedIds);
});
