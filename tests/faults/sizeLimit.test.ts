import range from 'lodash/range';

import { MAX_TEXT_LENGTHS } from '@/backend/publisher/source/limits';
import { readFixtureCatalogue } from '@/dev/fixture/readFixture';
import { buildCatalogue } from '@/tests/support/store/buildCatalogue';
import { launchTestApp } from '@/tests/support/store/launchTestApp';
import { MAX_CATALOGUE_BYTES, type Catalogue } from '@/types/catalogue';

/** Progress, stars and downloads, each at Android's row limit. */
const RECORD_ALLOWANCE_BYTES = 3 * 2 * 1024 * 1024;

const getPayloadBytes = (catalogue: Catalogue) => Buffer.byteLength(JSON.stringify(catalogue));

test("the limit holds 160,000 sentences at the fixture's bytes per sentence", () => {
  const catalogue = readFixtureCatalogue();
  const bytesPerSentence = getPayloadBytes(catalogue) / catalogue.sentences.length;

  expect(160_000 * bytesPerSentence).toBeLessThan(MAX_CATALOGUE_BYTES);
});

test.each([
  ['the fixture', readFixtureCatalogue()],
  // The index repeats each first sentence, so this shape has the largest cache for its payload.
  [
    'two-sentence dialogues with the longest first sentence',
    buildCatalogue({
      dialogueIds: range(1000).map(String),
      sentenceCount: 2,
      editSentence: ({ index }) =>
        index === 0 ? { english: 'a'.repeat(MAX_TEXT_LENGTHS.english) } : {},
    }),
  ],
])(
  "two versions at the limit fit Android's cap when shaped like %s",
  async (_description, catalogue) => {
    const { catalogueVersion, storage } = await launchTestApp(catalogue);
    const cachedBytesAtLimit =
      (storage.usedBytes / getPayloadBytes(catalogue)) * MAX_CATALOGUE_BYTES;

    expect(catalogueVersion).toBe(catalogue.version);
    expect(2 * cachedBytesAtLimit + RECORD_ALLOWANCE_BYTES).toBeLessThan(storage.capacityBytes);
  },
);
