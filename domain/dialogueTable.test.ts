import { concatTables, createDialogueTable, findSummary, listLevelIds } from './dialogueTable';

const cafe = {
  id: 'd-1',
  level: 'A1',
  topic: 'Ordering',
  title: 'At the café',
  sentenceCount: 4,
  previewText: 'One tea, please.',
  shardIndex: 0,
  lineIndex: 0,
};
const airport = {
  id: 'd-2',
  level: 'B1',
  topic: 'Travel',
  title: 'At the gate',
  sentenceCount: 9,
  previewText: 'Are we boarding?',
  shardIndex: 3,
  lineIndex: 5,
};

test('a summary is read back whole from concatenated tables', () => {
  const table = concatTables([createDialogueTable([cafe]), createDialogueTable([airport])]);

  expect(findSummary(table, 'd-2')).toEqual(airport);
});

test('an unknown id has no summary', () => {
  expect(findSummary(createDialogueTable([cafe]), 'd-2')).toBeUndefined();
});

test('lists the ids of one level', () => {
  expect(listLevelIds(createDialogueTable([cafe, airport]), 'B1')).toEqual(['d-2']);
});

test('a table with a short column is rejected', () => {
  const table = { ...createDialogueTable([cafe]), title: [] };

  expect(() => concatTables([table])).toThrow('column title must have the length of column id');
});
