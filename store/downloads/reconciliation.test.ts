import { togglePlayback } from '@/store/playback/thunks';
import { closeDialogue, openDialogue } from '@/store/player/thunks';
import { buildCatalogue, buildUpdateWithout } from '@/tests/support/store/buildCatalogue';
import { buildClip, stallTransfer } from '@/tests/support/store/FakeContentApi';
import { applyUpdate, launchTestApp } from '@/tests/support/store/launchTestApp';

import { reconcileDownloadFiles } from './reconciliation';
import { selectDownloadState } from './selectors';
import { downloadDialogues, removeDownloads } from './thunks';

const CHANGED_AUDIO_UPDATE = buildCatalogue({
  version: 2,
  editSentence: ({ id }) => (id === 'd-1:3' ? { audioKey: 'd-1/3-edited.mp3' } : {}),
});

async function launchWithDownload() {
  const app = await launchTestApp();
  await app.runActions(downloadDialogues(['d-1']));
  return app;
}

describe('launch', () => {
  test('removes a record whose directory is missing', async () => {
    const app = await launchWithDownload();
    app.files.directories.clear();

    await app.launch();

    expect(selectDownloadState(app.state, 'd-1')).toBe('none');
  });

  test('removes a download that lacks one file', async () => {
    const app = await launchWithDownload();
    const [directory] = app.files.directories.values();
    directory!.delete(app.files.listFilePaths()[0]!);

    await app.launch();

    expect(selectDownloadState(app.state, 'd-1')).toBe('none');
    expect(app.files.directories.size).toBe(0);
  });

  test('deletes only the directory that no record names', async () => {
    const app = await launchWithDownload();
    const expectedDirectories = await app.files.listDirectories();
    await app.files.createDirectory('restored-from-backup');

    await app.launch();

    expect(await app.files.listDirectories()).toEqual(expectedDirectories);
  });

  test('keeps the directory of a download that started during reconciliation', async () => {
    const app = await launchTestApp();
    app.api.fetchClip.mockImplementation(stallTransfer);
    await app.startThunk(downloadDialogues(['d-1']));

    await app.runActions(reconcileDownloadFiles());

    expect(app.files.directories.size).toBe(1);
  });

  test('keeps a download that replaced another while the directories were listed', async () => {
    const app = await launchWithDownload();
    jest.spyOn(app.files, 'listDirectories').mockImplementationOnce(async () => {
      await app.runActions(removeDownloads(['d-1']), downloadDialogues(['d-1']));
      return [];
    });

    await app.runActions(reconcileDownloadFiles());

    expect(selectDownloadState(app.state, 'd-1')).toBe('done');
  });
});

test('a download survives an update that changes only text', async () => {
  const app = await launchWithDownload();

  await applyUpdate(app, buildCatalogue({ version: 2, editSentence: () => ({ korean: '수정' }) }));

  expect(app.state.downloads.records['d-1']).toMatchObject({ state: 'done', catalogueVersion: 2 });
  expect(app.files.listFilePaths()).toHaveLength(6);
});

describe.each([
  ['removes the dialogue', buildUpdateWithout('d-1')],
  ['changes one clip', CHANGED_AUDIO_UPDATE],
  ['adds a sentence', buildCatalogue({ version: 2, sentenceCount: 7 })],
])('an update that %s', (_description, catalogue) => {
  test('deletes the download', async () => {
    const app = await launchWithDownload();

    await applyUpdate(app, catalogue);

    expect(selectDownloadState(app.state, 'd-1')).toBe('none');
    expect(app.files.directories.size).toBe(0);
  });

  test('lets the open Player finish from the downloaded files', async () => {
    const app = await launchWithDownload();
    await app.runActions(openDialogue('d-1'), togglePlayback());

    await applyUpdate(app, catalogue);

    expect(app.playToEnd()).toEqual(Array(6).fill(expect.stringMatching(/^file:/)));
    expect(app.files.listFilePaths()).toHaveLength(6);
  });

  test('deletes the deferred download when the Player closes', async () => {
    const app = await launchWithDownload();
    await app.runActions(openDialogue('d-1'));
    await applyUpdate(app, catalogue);

    await app.runActions(closeDialogue());

    expect(app.files.directories.size).toBe(0);
  });

  test('deletes the deferred download at the launch after a kill', async () => {
    const app = await launchWithDownload();
    await app.runActions(openDialogue('d-1'));
    await applyUpdate(app, catalogue);

    await app.launch();

    expect(app.files.directories.size).toBe(0);
  });

  test('discards a download that was running when it arrived', async () => {
    const app = await launchTestApp();
    app.api.fetchClip.mockImplementationOnce(() => applyUpdate(app, catalogue).then(buildClip));

    await app.runActions(downloadDialogues(['d-1']));

    expect(selectDownloadState(app.state, 'd-1')).toBe('none');
    expect(app.files.directories.size).toBe(0);
  });
});
