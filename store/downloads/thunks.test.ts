import { closeDialogue, openDialogue } from '@/store/player/thunks';
import { buildClip, stallTransfer } from '@/tests/support/store/FakeContentApi';
import { launchTestApp } from '@/tests/support/store/launchTestApp';

import {
  selectCombinedDownloadState,
  selectDownloadedBytes,
  selectDownloadFraction,
  selectDownloadItems,
  selectDownloadState,
} from './selectors';
import { cancelDownloads, downloadDialogues, removeAllDownloads, removeDownloads } from './thunks';

let app: Awaited<ReturnType<typeof launchTestApp>>;

beforeEach(async () => {
  app = await launchTestApp();
});

const getDownloadState = (dialogueId = 'd-1') => selectDownloadState(app.state, dialogueId);

/** Each transfer takes `durationMs` and ignores its signal, as one that is finishing does. */
function delayTransfers(durationMs: number) {
  app.api.fetchClip.mockImplementation(
    () => new Promise((resolve) => setTimeout(() => resolve(buildClip()), durationMs)),
  );
}

test('records the size and the time of completion', async () => {
  delayTransfers(1000);

  await app.startThunk(downloadDialogues(['d-1']));
  await jest.advanceTimersByTimeAsync(2000);

  expect(app.state.downloads.records['d-1']).toMatchObject({
    state: 'done',
    bytes: 6000,
    downloadedAt: '2026-03-10T01:00:02.000Z',
  });
});

test('reports the fraction of completed clips', async () => {
  app.api.fetchClip.mockImplementationOnce(stallTransfer);

  await app.startThunk(downloadDialogues(['d-1']));

  expect(selectDownloadFraction(app.state, ['d-1'])).toBe(5 / 6);
});

test('a double tap transfers each clip once', async () => {
  await Promise.all([1, 2].map(() => app.runActions(downloadDialogues(['d-1']))));

  expect(app.api.fetchClip).toHaveBeenCalledTimes(6);
});

test('continues after the Player closes', async () => {
  delayTransfers(1000);
  await app.runActions(openDialogue('d-1'));
  await app.startThunk(downloadDialogues(['d-1']));

  await app.runActions(closeDialogue());
  await jest.advanceTimersByTimeAsync(2000);

  expect(getDownloadState()).toBe('done');
});

describe('several dialogues', () => {
  test('share a bound of four concurrent transfers', async () => {
    app.api.fetchClip.mockImplementation(stallTransfer);

    await app.startThunk(downloadDialogues(['d-1', 'd-2', 'd-3']));

    expect(app.api.fetchClip).toHaveBeenCalledTimes(4);
  });

  test('fail independently', async () => {
    app.api.fetchClip.mockRejectedValueOnce(new Error('status 500'));

    await app.runActions(downloadDialogues(['d-1', 'd-2']));

    expect([getDownloadState('d-1'), getDownloadState('d-2')]).toEqual(['failed', 'done']);
  });

  test('Retry transfers only the failed one', async () => {
    app.api.fetchClip.mockRejectedValueOnce(new Error('status 500'));
    await app.runActions(downloadDialogues(['d-1', 'd-2']));
    app.api.fetchClip.mockClear();

    await app.runActions(downloadDialogues(['d-1', 'd-2']));

    expect(app.api.fetchClip).toHaveBeenCalledTimes(6);
    expect(selectCombinedDownloadState(app.state, ['d-1', 'd-2'])).toBe('done');
  });
});

describe('failure', () => {
  test.each([
    ['an HTML page', Buffer.from('<!doctype html>'.padEnd(2000))],
    ['truncated', buildClip().subarray(0, 999)],
    ['empty', Buffer.alloc(0)],
  ])('leaves no file when one response is %s', async (_description, body) => {
    app.api.fetchClip.mockImplementation(async (audioKey) =>
      audioKey === 'd-1/5.mp3' ? body : buildClip(),
    );

    await app.runActions(downloadDialogues(['d-1']));

    expect(getDownloadState()).toBe('failed');
    expect(app.files.directories.size).toBe(0);
  });

  test('is shown without waiting for stalled transfers', async () => {
    app.api.fetchClip
      .mockImplementation(stallTransfer)
      .mockRejectedValueOnce(new Error('status 500'));

    await app.startThunk(downloadDialogues(['d-1']));

    expect(app.state.notices.current).toEqual({ kind: 'downloadFailed' });
  });

  test('follows a transfer that stalls for 30 seconds', async () => {
    app.api.fetchClip.mockImplementationOnce(stallTransfer);
    await app.startThunk(downloadDialogues(['d-1']));

    await jest.advanceTimersByTimeAsync(29_999);
    expect(getDownloadState()).toBe('downloading');
    await jest.advanceTimersByTimeAsync(1);
    expect(getDownloadState()).toBe('failed');
  });

  test('does not follow from time spent in the queue', async () => {
    delayTransfers(20_000);

    await app.startThunk(downloadDialogues(['d-1', 'd-2']));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getDownloadState('d-2')).toBe('done');
  });
});

describe('free space', () => {
  test('under 50 MB refuses the download with a notice', async () => {
    app.files.availableBytes = 50 * 1024 * 1024 - 1;

    await app.runActions(downloadDialogues(['d-1']));

    expect(app.state.notices.current).toEqual({ kind: 'lowStorage' });
    expect(getDownloadState()).toBe('none');
  });

  test('of exactly 50 MB allows the download', async () => {
    app.files.availableBytes = 50 * 1024 * 1024;

    await app.runActions(downloadDialogues(['d-1']));

    expect(getDownloadState()).toBe('done');
  });
});

describe('cancellation', () => {
  test('leaves no record, file or notice', async () => {
    app.api.fetchClip.mockImplementationOnce(stallTransfer);
    await app.startThunk(downloadDialogues(['d-1']));

    await app.runActions(cancelDownloads(['d-1']));

    expect(getDownloadState()).toBe('none');
    expect(app.files.directories.size).toBe(0);
    expect(app.state.notices.current).toBeNull();
  });

  test('keeps a completed download', async () => {
    await app.runActions(downloadDialogues(['d-1']), cancelDownloads(['d-1']));

    expect(getDownloadState()).toBe('done');
  });

  describe('followed by a restart', () => {
    beforeEach(async () => {
      delayTransfers(1000);
      await app.startThunk(downloadDialogues(['d-1']));
      await app.runActions(cancelDownloads(['d-1']));
      await app.startThunk(downloadDialogues(['d-1']));
    });

    test("ignores the cancelled attempt's late progress", async () => {
      await jest.advanceTimersByTimeAsync(1000);

      expect(selectDownloadFraction(app.state, ['d-1'])).toBe(0);
    });

    test("completes with only the second attempt's files", async () => {
      await jest.advanceTimersByTimeAsync(3000);

      expect(getDownloadState()).toBe('done');
      expect(app.files.listFilePaths()).toHaveLength(6);
    });
  });
});

describe('completed downloads', () => {
  beforeEach(async () => {
    await app.runActions(downloadDialogues(['d-1']));
    jest.advanceTimersByTime(1000);
    await app.runActions(downloadDialogues(['d-2']));
  });

  test('are listed newest first with their total size', () => {
    expect(selectDownloadItems(app.state).map((item) => item.dialogue.id)).toEqual(['d-2', 'd-1']);
    expect(selectDownloadedBytes(app.state)).toBe(12_000);
  });

  test('are removed individually', async () => {
    await app.runActions(removeDownloads(['d-1']));

    expect(Object.keys(app.state.downloads.records)).toEqual(['d-2']);
    expect(app.files.listFilePaths()).toHaveLength(6);
  });

  test('are all removed by Delete all', async () => {
    await app.runActions(removeAllDownloads());

    expect(app.state.downloads).toEqual({ records: {}, progressFractions: {} });
    expect(app.files.directories.size).toBe(0);
  });
});
