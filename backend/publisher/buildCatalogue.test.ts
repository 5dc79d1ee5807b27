import { createDialogue, createWorkspace } from '@/tests/backend/contentWorkspace';
import { MAX_SENTENCE_COUNT } from '@/types/catalogue';

import { MAX_CLIP_DURATION_MS } from './audio/clipFormat';
import { buildCatalogue } from './buildCatalogue';
import { MAX_ID_LENGTH, MAX_NOTE_COUNT, MAX_TEXT_LENGTHS } from './source/limits';

function createLongestFields(...fields: (keyof typeof MAX_TEXT_LENGTHS)[]) {
  return Object.fromEntries(fields.map((field) => [field, 'a'.repeat(MAX_TEXT_LENGTHS[field])]));
}

test('keeps a dialogue with every field at its limit under 170,000 JSON characters', async () => {
  const sentences = Array.from({ length: MAX_SENTENCE_COUNT }, (_, index) => ({
    id: String(index).padStart(MAX_ID_LENGTH, 's'),
    ...createLongestFields('speaker', 'english', 'korean'),
    notes: Array.from({ length: MAX_NOTE_COUNT }, () =>
      createLongestFields('phrase', 'meaning', 'explanation'),
    ),
  }));
  const dialogue = createDialogue('d'.repeat(MAX_ID_LENGTH), {
    ...createLongestFields('topic', 'title'),
    voices: { ['a'.repeat(MAX_TEXT_LENGTHS.speaker)]: 'female' },
    sentences,
  });
  const library = await createWorkspace([dialogue]).loadContent();

  const catalogue = buildCatalogue(library, Number.MAX_SAFE_INTEGER, () => MAX_CLIP_DURATION_MS);

  expect(JSON.stringify(catalogue).length).toBeLessThan(170_000);
});
