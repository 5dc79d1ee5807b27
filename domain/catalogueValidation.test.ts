import { buildCatalogue, buildSentence } from '@/tests/support/store/buildCatalogue';

import { rawCatalogueSchema, validateDialogues } from './catalogueValidation';

const catalogue = buildCatalogue({ sentenceCount: 2 });

function listContents(payload: unknown) {
  return [...validateDialogues(rawCatalogueSchema.parse(payload))].map(({ content }) => content);
}

test('orders sentences by index', () => {
  const [content] = listContents({ ...catalogue, sentences: [...catalogue.sentences].reverse() });

  expect(content?.sentences.map((sentence) => sentence.id)).toEqual(['d-1:0', 'd-1:1']);
});

test('attaches each note to the dialogue of its sentence', () => {
  const note = { sentenceId: 'd-2:1', phrase: 'Sentence', meaning: '문장', explanation: '' };
  const contents = listContents({ ...catalogue, expressionNotes: [note] });

  expect(contents.slice(0, 2).map((content) => content.notes)).toEqual([[], [note]]);
});

test('ignores unknown fields', () => {
  const sentences = catalogue.sentences.map((sentence) => ({ ...sentence, accent: 'US' }));

  expect(listContents({ ...catalogue, sentences })[0]?.sentences[0]).toEqual(
    buildSentence('d-1', 0),
  );
});

test.each([
  [{ id: 's-1' }, 'id must be unique, received s-1 twice'],
  [{ index: 0 }, 'd-1:1 must have index 1, received 0'],
  [{ dialogueId: 'unknown' }, 'd-1 has sentenceCount 6, received 0 sentences'],
  [{ audioKey: '' }, 'audioKey'],
])('rejects sentences that all have %j', (changes, expectedMessage) => {
  expect(() => listContents(buildCatalogue({ editSentence: () => changes }))).toThrow(
    expectedMessage,
  );
});
