import omit from 'lodash/omit';

import { downloadDialogues } from '@/store/downloads/thunks';
import { completeLaunch, launchApp } from '@/store/launch/thunks';
import { saveRetried } from '@/store/persistence/records';
import { starAdded } from '@/store/stars/slice';
import { toggleStar } from '@/store/stars/thunks';
import { buildSentence } from '@/tests/support/store/buildCatalogue';
import { completeDialogue, launchTestApp } from '@/tests/support/store/launchTestApp';
import { flushPromises, type TestApp } from '@/tests/support/store/TestApp';

const RECORD_NAMES = ['installation', 'settings', 'dailyPlan', 'progress', 'stars', 'downloads'];
const STAR = { sentenceId: 'd-1:0', dialogueId: 'd-1', createdAt: '2026-03-09T00:00:00.000Z' };

let app: TestApp;
let savedRecords: object;

const addSecondStar = () => app.runActions(toggleStar(buildSentence('d-2', 0)));
const listStarIds = () => Object.keys(app.state.stars);

function getRecords() {
  const { launch, settings, dailyPlan, progress, stars, downloads } = app.state;
  return {
    installation: launch.salt,
    settings,
    dailyPlan,
    progress,
    stars,
    downloads: downloads.records,
  };
}

beforeEach(async () => {
  app = await launchTestApp();
  await completeDialogue(app, 'd-1');
  await app.runActions(starAdded(STAR), downloadDialogues(['d-1']));
  savedRecords = getRecords();
});

describe('a corrupt record', () => {
  test.each(RECORD_NAMES)('%s leaves the other records whole', async (name) => {
    await app.storage.setItem(`records:${name}`, '{"version":1,"ro');

    await app.launch();

    expect(app.state.launch.status).toBe('ready');
    expect(omit(getRecords(), name)).toEqual(omit(savedRecords, name));
  });

  test('keeps its valid rows', async () => {
    await app.storage.setItem(
      'records:stars',
      JSON.stringify({ version: 1, rows: [null, { sentenceId: 7 }, STAR] }),
    );

    await app.launch();

    expect(listStarIds()).toEqual(['d-1:0']);
  });

  test('resets only the invalid setting', async () => {
    await app.storage.setItem(
      'records:settings',
      '{"version":1,"rows":[{"level":"B2"},{"dailyCount":99}]}',
    );

    await app.launch();

    expect(app.state.settings).toMatchObject({ level: 'B2', dailyCount: 3 });
  });

  test('is backed up before it is overwritten', async () => {
    await app.storage.setItem('records:stars', 'not JSON');
    await app.launch();

    await addSecondStar();

    expect(await app.storage.getItem(`damaged:stars:${Date.now()}`)).toBe('not JSON');
  });
});

describe('a failed read', () => {
  test('blocks the launch until Retry succeeds', async () => {
    const readSpy = app.failReads('records:progress');
    await app.launch();
    expect(app.state.launch.status).toBe('unreadable');

    readSpy.mockRestore();
    await app.runActions(launchApp());

    expect(app.state.launch.status).toBe('ready');
    expect(getRecords()).toEqual(savedRecords);
  });

  test.each(RECORD_NAMES)('of %s loses nothing when the learner continues anyway', async (name) => {
    const readSpy = app.failReads(`records:${name}`);
    await app.launch();
    await app.runActions(completeLaunch());

    readSpy.mockRestore();
    await app.launch();

    expect(getRecords()).toEqual(savedRecords);
  });

  test('of the salt generates no picks while the launch is blocked', async () => {
    app.failReads('records:installation');
    jest.setSystemTime(new Date('2026-03-11T01:00:00Z'));
    await app.launch();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(app.state.dailyPlan.plan?.date).toBe('2026-03-10');
  });
});

test('a record from a later release is never overwritten', async () => {
  await app.storage.setItem('records:stars', '{"version":2}');
  await app.launch();
  await app.runActions(completeLaunch());

  await addSecondStar();

  expect(await app.storage.getItem('records:stars')).toBe('{"version":2}');
});

test("a record that would exceed Android's row limit keeps its last readable value", async () => {
  await app.runActions(starAdded({ ...STAR, sentenceId: '가'.repeat(700_000) }));

  await app.launch();

  expect(listStarIds()).toEqual(['d-1:0']);
});

describe('a failed save', () => {
  beforeEach(async () => {
    app.storage.capacityBytes = app.storage.usedBytes;
    await addSecondStar();
    app.storage.capacityBytes = Infinity;
  });

  test('is shown to the learner', () => {
    expect(app.state.notices.current).toEqual({ kind: 'saveFailed' });
  });

  test.each([
    ['Retry', () => app.store.dispatch(saveRetried())],
    ['foregrounding', () => app.device.setForeground(true)],
  ])('is completed on %s', async (_trigger, retrySave) => {
    retrySave();
    await flushPromises();

    await app.launch();

    expect(listStarIds()).toEqual(['d-1:0', 'd-2:0']);
  });
});
