import pick from 'lodash/pick';

import { loadDialogueContents, syncCatalogue } from '@/store/catalogue/thunks';
import { selectDownloadState } from '@/store/downloads/selectors';
import { downloadDialogues, removeDownloads } from '@/store/downloads/thunks';
import { launchApp } from '@/store/launch/thunks';
import { toggleStar } from '@/store/stars/thunks';
import type { AppThunk } from '@/store/types';
import { buildCatalogue, buildSentence, DIALOGUE_IDS } from '@/tests/support/store/buildCatalogue';
import {
  completeDialogue,
  createTestApp,
  launchTestApp,
} from '@/tests/support/store/launchTestApp';
import { injectWriteFault, type WriteFault } from '@/tests/support/store/writeFaults';

const OLD_CATALOGUE = buildCatalogue();
// The longer translations fill two shards.
const NEW_CATALOGUE = buildCatalogue({
  version: 2,
  editSentence: () => ({ korean: '가'.repeat(1200) }),
});
const UPDATE_WRITES = [
  'catalogue:2:r2:sentences:0',
  'catalogue:2:r2:sentences:1',
  'catalogue:2:r2:index:0',
  'catalogueMeta',
  'deleteKeys',
  'records:downloads',
];
const DOWNLOAD_WRITES = [
  'records:downloads',
  'createDirectory',
  ...Array<string>(6).fill('downloadFile'),
  'records:downloads',
];

let app: Awaited<ReturnType<typeof launchTestApp>>;
let learnerRecords: object;

const getLearnerRecords = () => pick(app.state, 'stars', 'progress', 'settings');

beforeEach(async () => {
  app = await launchTestApp(OLD_CATALOGUE);
  await completeDialogue(app, 'd-1');
  await app.runActions(toggleStar(buildSentence('d-1', 2)), downloadDialogues(['d-1']));
  learnerRecords = getLearnerRecords();
});

/** Returns the names of the writes that `thunk` attempted. */
async function runWithFault(thunk: AppThunk<unknown>, fault: WriteFault, faultIndex: number) {
  const { services, operationNames, armFault } = injectWriteFault(app, fault, faultIndex);
  app.startProcess(services);
  await app.runActions(launchApp());
  armFault();
  await app.startThunk(thunk);
  return operationNames;
}

/** Without a server, a refetch cannot hide a damaged cache. */
async function launchOffline() {
  app.api.fetchManifest.mockRejectedValue(new Error('Network Error'));
  await app.launch();
}

async function listCacheKeys() {
  return (await app.storage.getAllKeys()).filter((key) => !key.startsWith('records:')).sort();
}

async function readAllSentences() {
  const contents = await app.store.dispatch(loadDialogueContents([...DIALOGUE_IDS, 'a-1', 'a-2']));
  return [...contents.values()].flatMap((content) => content.sentences);
}

test('an update performs exactly the writes that the fault cases cover', async () => {
  app.api.fetchManifest.mockResolvedValueOnce({ version: 1 });
  app.api.catalogue = NEW_CATALOGUE;

  expect(await runWithFault(syncCatalogue(), 'kill', Infinity)).toEqual(UPDATE_WRITES);
});

test('a download performs exactly the writes that the fault cases cover', async () => {
  expect(await runWithFault(downloadDialogues(['d-2']), 'kill', Infinity)).toEqual(DOWNLOAD_WRITES);
});

describe.each(['kill', 'full'] as const)('after a %s fault', (fault) => {
  async function interruptUpdate(faultIndex: number) {
    app.api.fetchManifest.mockResolvedValueOnce({ version: 1 });
    app.api.catalogue = NEW_CATALOGUE;
    await runWithFault(syncCatalogue(), fault, faultIndex);
  }

  test.each([...UPDATE_WRITES.entries()].slice(0, 4))(
    'at update write %d (%s), the next launch has the whole old version',
    async (faultIndex) => {
      await interruptUpdate(faultIndex);

      await launchOffline();

      expect(await readAllSentences()).toEqual(OLD_CATALOGUE.sentences);
      expect(await listCacheKeys()).toEqual([
        'catalogue:1:r1:index:0',
        'catalogue:1:r1:sentences:0',
        'catalogueMeta',
      ]);
      expect(getLearnerRecords()).toEqual(learnerRecords);
      expect(app.files.listFilePaths()).toHaveLength(6);
    },
  );

  test.each([...UPDATE_WRITES.entries()].slice(4))(
    'at update write %d (%s), the next launch has the whole new version',
    async (faultIndex) => {
      await interruptUpdate(faultIndex);

      await launchOffline();

      expect(await readAllSentences()).toEqual(NEW_CATALOGUE.sentences);
      expect(await listCacheKeys()).toEqual(UPDATE_WRITES.slice(0, 4).sort());
      expect(getLearnerRecords()).toEqual(learnerRecords);
      expect(app.files.listFilePaths()).toHaveLength(6);
    },
  );

  test('during an update, the next online launch completes the update', async () => {
    await interruptUpdate(1);

    await app.launch();

    expect(await readAllSentences()).toEqual(NEW_CATALOGUE.sentences);
  });

  test('during the first import, the next launch has no cache key', async () => {
    app = createTestApp(NEW_CATALOGUE);
    app.api.fetchManifest.mockRejectedValueOnce(new Error('Network Error'));
    await runWithFault(syncCatalogue(), fault, 2);

    await launchOffline();

    expect(await listCacheKeys()).toEqual([]);
  });

  test.each([...DOWNLOAD_WRITES.entries()])(
    'at download write %d (%s), the next launch has none of its files',
    async (faultIndex) => {
      const expectedDirectories = await app.files.listDirectories();
      await runWithFault(downloadDialogues(['d-2']), fault, faultIndex);

      await launchOffline();

      expect(selectDownloadState(app.state, 'd-2')).toBe(faultIndex === 0 ? 'none' : 'failed');
      expect(await app.files.listDirectories()).toEqual(expectedDirectories);
      expect(getLearnerRecords()).toEqual(learnerRecords);
    },
  );

  test('between the two writes of a removal, the next launch completes the removal', async () => {
    await runWithFault(removeDownloads(['d-1']), fault, 1);

    await launchOffline();

    expect(selectDownloadState(app.state, 'd-1')).toBe('none');
    expect(app.files.directories.size).toBe(0);
  });
});
