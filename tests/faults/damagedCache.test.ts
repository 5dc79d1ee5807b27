import { syncCatalogue } from '@/store/catalogue/thunks';
import { downloadDialogues } from '@/store/downloads/thunks';
import { openDialogue } from '@/store/player/thunks';
import { buildCatalogue } from '@/tests/support/store/buildCatalogue';
import { launchTestApp } from '@/tests/support/store/launchTestApp';

const INDEX_KEY = 'catalogue:1:r1:index:0';
const SHARD_KEY = 'catalogue:1:r1:sentences:0';

let app: Awaited<ReturnType<typeof launchTestApp>>;

beforeEach(async () => {
  app = await launchTestApp();
  await app.runActions(downloadDialogues(['d-1']));
  app.api.fetchCatalogue.mockClear();
});

describe.each(['catalogueMeta', INDEX_KEY, SHARD_KEY])('when %s', (key) => {
  test.each([
    ['is not JSON', () => app.storage.setItem(key, '{"id')],
    ['is JSON of another shape', () => app.storage.setItem(key, '[{}]')],
    ['is missing', () => app.storage.multiRemove([key])],
    ['cannot be read', () => app.failReads(key)],
  ])('%s, the catalogue is fetched again', async (_description, damageValue) => {
    await damageValue();

    await app.launch();
    await app.runActions(openDialogue('d-2'));

    expect(app.api.fetchCatalogue).toHaveBeenCalledTimes(1);
    expect(app.state.player.status).toBe('ready');
  });

  test('is corrupt and the server is unreachable, downloads are kept', async () => {
    await app.storage.setItem(key, '');
    app.api.fetchManifest.mockRejectedValue(new Error('Network Error'));

    await app.launch();
    await app.runActions(openDialogue('d-1'));

    expect(app.state.player.status).toBe('failed');
    expect(app.files.listFilePaths()).toHaveLength(6);
  });
});

describe.each(['catalogueMeta', INDEX_KEY])('after a transient read failure of %s', (key) => {
  test('Retry loads the cache without a server', async () => {
    const readSpy = app.failReads(key);
    app.api.fetchManifest.mockRejectedValue(new Error('Network Error'));
    await app.launch();

    readSpy.mockRestore();
    await app.runActions(syncCatalogue());

    expect(app.catalogueVersion).toBe(1);
  });

  test('an invalid update leaves the stored cache unchanged', async () => {
    const expectedValues = await app.readStoredValues();
    const readSpy = app.failReads(key);
    app.api.catalogue = buildCatalogue({ version: 2, dialogueIds: ['d-1', 'd-1'] });

    await app.launch();
    readSpy.mockRestore();

    expect(await app.readStoredValues()).toEqual(expectedValues);
  });
});

test('a shard that is unreadable even after the refetch causes no second refetch', async () => {
  await app.storage.multiRemove([SHARD_KEY]);
  app.failReads('catalogue:1:r2:sentences:0');
  await app.runActions(openDialogue('d-2'));

  await app.runActions(openDialogue('d-2'));

  expect(app.api.fetchCatalogue).toHaveBeenCalledTimes(1);
});

test("the Player uses the new sentence count when a shard's refetch is a newer version", async () => {
  await app.storage.multiRemove([SHARD_KEY]);
  app.api.catalogue = buildCatalogue({ version: 2, sentenceCount: 7 });

  await app.runActions(openDialogue('d-2'));

  expect(app.state.player).toMatchObject({ status: 'ready', dialogue: { sentenceCount: 7 } });
});
