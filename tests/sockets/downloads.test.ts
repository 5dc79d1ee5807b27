import { readFixtureCatalogue, readFixtureMedia } from '@/dev/fixture/readFixture';
import type { StandInServer } from '@/dev/server/standInServer';
import { EMPTY_FILTERS } from '@/domain/browseFilters';
import { selectFilteredDialogues } from '@/store/catalogue/selectors';
import { selectDownloadItems, selectDownloadState } from '@/store/downloads/selectors';
import { cancelDownloads, downloadDialogues } from '@/store/downloads/thunks';
import { selectIsBlockedOffline } from '@/store/playback/selectors';
import { startPlayback, togglePlayback } from '@/store/playback/thunks';
import { openDialogue, switchMode } from '@/store/player/thunks';
import { waitUntil } from '@/tests/backend/waitUntil';
import { createSocketApp } from '@/tests/support/store/socketApp';
import type { TestApp } from '@/tests/support/store/TestApp';
import { PRACTICE_MODES } from '@/types/practice';

const catalogue = readFixtureCatalogue();
const dialogueId = catalogue.dialogues.find(
  ({ level, sentenceCount }) => level === 'B1' && sentenceCount >= 8,
)!.id;
const sentences = catalogue.sentences.filter((sentence) => sentence.dialogueId === dialogueId);
const HALFWAY = { pathPrefix: '/media/', skipCount: Math.floor(sentences.length / 2) };

let app: TestApp;
let server: StandInServer;

const runDownload = () => app.runActions(downloadDialogues([dialogueId]));

async function readClip(uri: string) {
  return app.files.readFile(uri.replace(app.files.getFileUri(''), ''));
}

/** Resolves once half of the clips are stored and the server is withholding the others. */
async function startStalledDownload() {
  server.setFaults([{ ...HALFWAY, kind: 'delay', delayMs: 100_000 }]);
  const completion = runDownload();
  await waitUntil(
    () =>
      app.state.downloads.progressFractions[dialogueId] === HALFWAY.skipCount / sentences.length,
  );
  return { completion };
}

beforeEach(async () => {
  ({ app, server } = await createSocketApp());
  await app.launchAndOnboard();
});

describe('after a download and a relaunch in airplane mode', () => {
  let startTimeMs: number;

  beforeEach(async () => {
    startTimeMs = Date.now();
    await runDownload();
    server.setFaults([{ pathPrefix: '/', kind: 'drop' }]);
    app.device.isOnline = false;
    await app.launch();
    server.requests.length = 0;
  });

  test("acceptance check 9: Play All plays the server's exact audio from local files", async () => {
    await app.runActions(openDialogue(dialogueId), togglePlayback());

    const playedAudio = Buffer.concat(await Promise.all(app.playToEnd().map(readClip)));

    expect(
      playedAudio.equals(
        Buffer.concat(sentences.map(({ audioKey }) => readFixtureMedia(audioKey))),
      ),
    ).toBe(true);
  });

  test.each(PRACTICE_MODES)('acceptance check 9: %s mode plays without a request', async (mode) => {
    await app.runActions(openDialogue(dialogueId), switchMode(mode), startPlayback(0, 'dialogue'));

    expect(app.playRequests[0]?.upcomingUris).toEqual([]);
    expect(new Set(app.playToEnd().map((uri) => new URL(uri).protocol))).toEqual(
      new Set(['file:']),
    );
    expect(server.requests).toEqual([]);
  });

  test('acceptance check 9: "Downloaded only" lists the dialogue with its download date', () => {
    const dialogues = selectFilteredDialogues(app.state, 'B1', {
      ...EMPTY_FILTERS,
      downloadedOnly: true,
    });
    const { downloadedAt } = selectDownloadItems(app.state)[0]!.download;

    expect(dialogues).toMatchObject([{ id: dialogueId }]);
    expect(Date.parse(downloadedAt)).toBeGreaterThanOrEqual(startTimeMs);
  });

  test('acceptance check 9: another dialogue is blocked as offline', async () => {
    await app.runActions(
      openDialogue(catalogue.dialogues.find(({ id }) => id !== dialogueId)!.id),
      togglePlayback(),
    );

    expect(selectIsBlockedOffline(app.state)).toBe(true);
    expect(app.playRequests).toEqual([]);
  });
});

test.each(['drop', 'error', 'html'] as const)(
  'acceptance check 12: fault %s halfway through a download fails it and leaves no file',
  async (kind) => {
    server.setFaults([{ ...HALFWAY, kind }]);

    await runDownload();

    expect(selectDownloadState(app.state, dialogueId)).toBe('failed');
    expect(app.files.directories.size).toBe(0);
  },
);

test('acceptance check 12: Retry completes the download once the network is back', async () => {
  server.setFaults([{ ...HALFWAY, kind: 'drop' }]);
  await runDownload();
  server.setFaults([]);

  await runDownload();

  expect(selectDownloadState(app.state, dialogueId)).toBe('done');
  expect(app.files.listFilePaths()).toHaveLength(sentences.length);
});

test('cancelling aborts requests that the server has not answered', async () => {
  const { completion } = await startStalledDownload();

  await app.runActions(cancelDownloads([dialogueId]));
  await completion;

  expect(selectDownloadState(app.state, dialogueId)).toBe('none');
  expect(app.files.directories.size).toBe(0);
});
