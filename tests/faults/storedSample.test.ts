import { selectTodayPicks } from '@/store/dailyPlan/selectors';
import { selectDownloadState } from '@/store/downloads/selectors';
import { startPlayback } from '@/store/playback/thunks';
import { openDialogue } from '@/store/player/thunks';
import { createTestApp } from '@/tests/support/store/launchTestApp';

// AsyncStorage as release 1.0 writes it. Never edit this file: add a sample for each new format.
import storedSample from './storedSample.v1.json';

const TIMESTAMP = '2026-03-10T01:00:00.000Z';

let app: ReturnType<typeof createTestApp>;

beforeEach(async () => {
  app = createTestApp();
  app.api.fetchManifest.mockRejectedValue(new Error('Network Error'));
  for (const [key, value] of Object.entries(storedSample)) await app.storage.setItem(key, value);
  app.files.directories.set(
    '1',
    new Map(['1/0.mp3', '1/1.mp3'].map((path) => [path, new Uint8Array(1000)])),
  );
  await app.launch();
});

test('no record of the sample is damaged or unreadable', () => {
  expect(new Set(Object.values(app.state.launch.recordHealth))).toEqual(new Set(['intact']));
});

test("the sample's salt is restored", () => {
  expect(app.state.launch.salt).toBe('5f0c2a9e41d7b3688c1e07a4d92b6f35');
});

test("the sample's settings are restored", () => {
  expect(app.state.settings).toMatchObject({
    level: 'B1',
    dailyCount: 2,
    continueStudy: false,
    defaultSpeed: 0.75,
    showEnglish: false,
    showTranslation: false,
    onboarded: true,
    shadowRepetitionCount: 4,
    pauseLength: 'long',
    explainedModes: ['listen'],
    language: 'ko',
  });
});

test("the sample's picks are restored", () => {
  expect(selectTodayPicks(app.state)).toMatchObject([
    { dialogue: { id: 'd-2' }, isReplaced: false },
    { dialogue: { id: 'd-3' }, isReplaced: true },
  ]);
});

test("the sample's progress is restored", () => {
  expect(app.state.progress).toMatchObject({
    'd-1': { completedAt: TIMESTAMP, lastSentenceIndex: 0, lastOpenedAt: TIMESTAMP },
    'd-2': { completedAt: null, lastSentenceIndex: 1, lastOpenedAt: TIMESTAMP },
  });
});

test("the sample's star is restored", () => {
  expect(app.state.stars).toMatchObject({ 'd-2:1': { dialogueId: 'd-2', createdAt: TIMESTAMP } });
});

test("the sample's catalogue cache opens without a server", async () => {
  await app.runActions(openDialogue('d-2'));

  expect(app.state.playback.sentences).toMatchObject([
    { korean: '문장 0.' },
    { korean: '문장 1.' },
  ]);
  expect(app.state.player.notes).toMatchObject([{ sentenceId: 'd-2:1', meaning: '문장' }]);
});

test("the sample's completed download plays from its files", async () => {
  await app.runActions(openDialogue('d-2'), startPlayback(0, 'dialogue'));

  expect(app.playToEnd()).toEqual([
    'file:///documents/downloads/1/0.mp3',
    'file:///documents/downloads/1/1.mp3',
  ]);
});

test("the sample's failed download stays failed", () => {
  expect(selectDownloadState(app.state, 'd-3')).toBe('failed');
});
