import range from 'lodash/range';

import { EMPTY_FILTERS } from '@/domain/browseFilters';
import { downloadDialogues } from '@/store/downloads/thunks';
import { launchApp } from '@/store/launch/thunks';
import { buildCatalogue } from '@/tests/support/store/buildCatalogue';
import {
  completeDialogue,
  createTestApp,
  launchTestApp,
} from '@/tests/support/store/launchTestApp';

import { selectFilteredDialogues } from './selectors';
import { loadDialogueContents, syncCatalogue } from './thunks';

describe('a launch from the cache', () => {
  test("shows today's picks without waiting for the manifest", async () => {
    const app = await launchTestApp();
    app.api.fetchManifest.mockReturnValue(new Promise(() => {}));

    app.startProcess();
    await app.startThunk(launchApp());

    expect(app.state.launch.status).toBe('ready');
    expect(app.pickIds).toHaveLength(3);
  });

  test('reads no sentence shard', async () => {
    const app = await launchTestApp();
    await app.runActions(downloadDialogues(['d-1']));
    const getItem = jest.spyOn(app.storage, 'getItem');

    await app.launch();

    expect(getItem).not.toHaveBeenCalledWith(expect.stringContaining('sentences'));
  });

  test('does not fetch an unchanged version again', async () => {
    const app = await launchTestApp();

    await app.launch();

    expect(app.api.fetchCatalogue).toHaveBeenCalledTimes(1);
  });
});

test('a failed first load recovers when the connection returns', async () => {
  const app = createTestApp();
  app.device.isOnline = false;
  app.api.fetchManifest.mockRejectedValueOnce(new Error('Network Error'));
  await app.launchAndOnboard();
  expect(app.state.catalogue.syncFailure).toBe('unavailable');

  await app.setOnline(true);

  expect(app.pickIds).toHaveLength(3);
});

test('concurrent syncs fetch a new version once', async () => {
  const app = await launchTestApp();
  app.api.catalogue = buildCatalogue({ version: 2 });
  app.api.fetchCatalogue.mockClear();

  await Promise.all([app.runActions(syncCatalogue()), app.runActions(syncCatalogue())]);

  expect(app.api.fetchCatalogue).toHaveBeenCalledTimes(1);
});

test('every sentence of a catalogue with many shards is read back after a relaunch', async () => {
  const catalogue = buildCatalogue({ dialogueIds: range(1200).map(String) });
  const app = await launchTestApp(catalogue);
  await app.launch();

  const contents = await app.store.dispatch(
    loadDialogueContents(catalogue.dialogues.map(({ id }) => id)),
  );

  expect(catalogue.dialogues.flatMap(({ id }) => contents.get(id)?.sentences)).toEqual(
    catalogue.sentences,
  );
});

test('Hide completed excludes a dialogue once it is marked complete', async () => {
  const app = await launchTestApp();

  await completeDialogue(app, 'a-1');

  expect(
    selectFilteredDialogues(app.state, 'A1', { ...EMPTY_FILTERS, hideCompleted: true }),
  ).toMatchObject([{ id: 'a-2' }]);
});
