import { getCatalogueFile, MANIFEST_FILE } from '@/backend/storage/layout';
import type { Fault } from '@/dev/server/faults';
import type { StandInServer } from '@/dev/server/standInServer';
import { syncCatalogue } from '@/store/catalogue/thunks';
import { downloadDialogues } from '@/store/downloads/thunks';
import { openDialogue } from '@/store/player/thunks';
import { createTemporaryDirectory, writeTestFile } from '@/tests/backend/temporaryDirectory';
import { waitUntil } from '@/tests/backend/waitUntil';
import { buildCatalogue, buildUpdateWithout } from '@/tests/support/store/buildCatalogue';
import { buildClip } from '@/tests/support/store/FakeContentApi';
import { createSocketApp } from '@/tests/support/store/socketApp';
import type { TestApp } from '@/tests/support/store/TestApp';
import { MAX_CATALOGUE_BYTES } from '@/types/catalogue';

// Applying any part of this update would delete the download of d-1.
const UPDATE = buildUpdateWithout('d-1');

let app: TestApp;
let server: StandInServer;
let storageDirectory: string;
let storedValues: object;

const serializeUpdate = (changes: object = {}) => JSON.stringify({ ...UPDATE, ...changes });

function publishBody(version: number, body: string) {
  writeTestFile(storageDirectory, getCatalogueFile(version), body);
  writeTestFile(storageDirectory, MANIFEST_FILE, JSON.stringify({ version }));
}

async function expectUnchangedCache(expectedFailure: string | null) {
  expect(app.state.catalogue).toMatchObject({ syncFailure: expectedFailure, syncProgress: null });
  expect(app.catalogueVersion).toBe(1);
  expect(await app.readStoredValues()).toEqual(storedValues);
  expect(app.files.listFilePaths()).toHaveLength(6);
}

beforeEach(async () => {
  const catalogue = buildCatalogue();
  storageDirectory = createTemporaryDirectory();
  publishBody(1, JSON.stringify(catalogue));
  for (const { audioKey } of catalogue.sentences.slice(0, 6)) {
    writeTestFile(storageDirectory, `media/${audioKey}`, buildClip());
  }
  ({ app, server } = await createSocketApp(storageDirectory));
  await app.launch();
  await app.runActions(downloadDialogues(['d-1']));
  storedValues = await app.readStoredValues();
  publishBody(2, serializeUpdate());
});

test('a valid newer version replaces the cache at launch', async () => {
  await app.launch();

  expect(app.catalogueVersion).toBe(2);
});

test.each<Fault>([
  { pathPrefix: '/catalogue/manifest', kind: 'delay', delayMs: 100_000 },
  { pathPrefix: '/catalogue/manifest', kind: 'error' },
  { pathPrefix: '/catalogue/manifest', kind: 'html' },
  { pathPrefix: '/catalogue/manifest', kind: 'drop' },
  { pathPrefix: '/catalogue', kind: 'error', skipCount: 1 },
  { pathPrefix: '/catalogue', kind: 'html', skipCount: 1 },
  { pathPrefix: '/catalogue', kind: 'drop', skipCount: 1 },
])('fault $kind on $pathPrefix leaves the cache unchanged', async (fault) => {
  server.setFaults([fault]);

  await app.launch();

  await expectUnchangedCache('unavailable');
});

test('the cached version stays usable while a slow catalogue is pending', async () => {
  server.setFaults([{ pathPrefix: '/catalogue', kind: 'delay', delayMs: 100_000, skipCount: 1 }]);
  await app.startThunk(syncCatalogue());
  await waitUntil(() => server.requests.at(-1)?.url === '/catalogue');

  await app.runActions(openDialogue('d-1'));

  expect(app.state.player.status).toBe('ready');
});

test.each([
  ['has an empty body', ''],
  ['is truncated JSON', serializeUpdate().slice(0, -100)],
  ['is null', 'null'],
  ['has no dialogues', serializeUpdate({ dialogues: [], sentences: [] })],
  ['is older than its manifest', serializeUpdate({ version: 1 })],
  ['is newer than its manifest', serializeUpdate({ version: 3 })],
  [
    'repeats a dialogue id',
    serializeUpdate({ dialogues: [...UPDATE.dialogues, UPDATE.dialogues[0]] }),
  ],
  [
    'repeats a sentence id',
    serializeUpdate({
      sentences: UPDATE.sentences.map((sentence) => ({ ...sentence, id: `s-${sentence.index}` })),
    }),
  ],
  [
    'has fewer sentences than sentenceCount',
    serializeUpdate({ sentences: UPDATE.sentences.slice(0, -1) }),
  ],
  ['has a null record', serializeUpdate({ expressionNotes: [null] })],
  [
    'is invalid only after its first shard',
    JSON.stringify(
      buildCatalogue({
        version: 2,
        sentenceCount: 60,
        editSentence: ({ id }) => (id === 'a-2:59' ? { index: 0 } : {}),
      }),
    ),
  ],
])('a catalogue that %s leaves the cache unchanged', async (_description, body) => {
  publishBody(2, body);

  await app.launch();

  await expectUnchangedCache('unavailable');
});

test('an older version is ignored', async () => {
  publishBody(0, serializeUpdate({ version: 0 }));

  await app.launch();

  await expectUnchangedCache(null);
});

test('a catalogue above the size limit is refused', async () => {
  publishBody(2, serializeUpdate().padEnd(MAX_CATALOGUE_BYTES + 1));

  await app.launch();

  await expectUnchangedCache('tooLarge');
});

test('an update that does not fit in storage is reported as such', async () => {
  app.storage.capacityBytes = app.storage.usedBytes;

  await app.launch();

  await expectUnchangedCache('storageFull');
});
