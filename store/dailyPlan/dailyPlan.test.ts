import { settingsChanged } from '@/store/settings/slice';
import {
  buildCatalogue,
  buildUpdateWithout,
  DIALOGUE_IDS,
} from '@/tests/support/store/buildCatalogue';
import {
  applyUpdate,
  completeDialogue,
  createTestApp,
  launchTestApp,
} from '@/tests/support/store/launchTestApp';
import { flushPromises } from '@/tests/support/store/TestApp';

import {
  selectCompletedPickCount,
  selectDailyPlan,
  selectHasPickCandidate,
  selectNextPick,
  selectTodayPicks,
} from './selectors';
import { replacePick } from './thunks';

const MINUTE_MS = 60_000;

async function launchAt(instant: string, timeZone = 'Asia/Seoul') {
  const app = createTestApp();
  jest.setSystemTime(new Date(instant));
  app.device.timeZone = timeZone;
  await app.launchAndOnboard();
  return app;
}

async function advanceClock(durationMs: number) {
  jest.advanceTimersByTime(durationMs);
  await flushPromises();
}

describe('rollover', () => {
  test('happens at local midnight with the app open', async () => {
    const app = await launchAt('2026-03-10T23:58:30+09:00');
    const oldPickIds = app.pickIds;

    await advanceClock(89_999);
    expect(app.pickIds).toEqual(oldPickIds);
    await advanceClock(1);
    expect(app.pickIds).not.toEqual(oldPickIds);
  });

  test('happens on foregrounding when timers were suspended', async () => {
    const app = await launchTestApp();
    app.device.setForeground(false);
    jest.setSystemTime(new Date('2026-03-11T07:00:00+09:00'));

    app.device.setForeground(true);
    await flushPromises();

    expect(selectDailyPlan(app.state)?.date).toBe('2026-03-11');
  });

  test("follows the new zone's midnight after a time-zone change", async () => {
    const app = await launchAt('2026-03-10T23:30:00+09:00');
    app.device.timeZone = 'Asia/Bangkok';

    await advanceClock(149 * MINUTE_MS);
    expect(selectDailyPlan(app.state)?.date).toBe('2026-03-10');
    await advanceClock(MINUTE_MS);
    expect(selectDailyPlan(app.state)?.date).toBe('2026-03-11');
  });

  test.each([
    [23, '2026-03-08', '-05:00', '2026-03-09'],
    [25, '2026-11-01', '-04:00', '2026-11-02'],
  ])(
    'happens after %d hours on the daylight-saving day %s',
    async (hourCount, date, offset, nextDate) => {
      const app = await launchAt(`${date}T00:00:00${offset}`, 'America/New_York');

      await advanceClock((hourCount * 60 - 1) * MINUTE_MS);
      expect(selectDailyPlan(app.state)?.date).toBe(date);
      await advanceClock(MINUTE_MS);
      expect(selectDailyPlan(app.state)?.date).toBe(nextDate);
    },
  );
});

describe('regeneration', () => {
  test('a new level gives picks of that level', async () => {
    const app = await launchTestApp();

    await app.runActions(settingsChanged({ level: 'A1' }));

    expect(app.pickIds.sort()).toEqual(['a-1', 'a-2']);
  });

  test('the last of several rapid count changes decides the number of picks', async () => {
    const app = await launchTestApp();

    for (const dailyCount of [4, 6, 5]) app.store.dispatch(settingsChanged({ dailyCount }));
    await flushPromises();

    expect(app.pickIds).toHaveLength(5);
  });

  test('saving an unchanged level and count keeps a replaced pick', async () => {
    const app = await launchTestApp();
    await app.runActions(replacePick(0));
    const expectedPicks = selectTodayPicks(app.state);

    await app.runActions(settingsChanged({ level: 'B1', dailyCount: 3, defaultSpeed: 0.75 }));

    expect(selectTodayPicks(app.state)).toEqual(expectedPicks);
  });

  test('another salt gives other picks', async () => {
    const { pickIds } = await launchTestApp();
    const otherApp = createTestApp();
    await otherApp.storage.setItem('records:installation', '{"version":1,"rows":[{"salt":"ff"}]}');

    await otherApp.launchAndOnboard();

    expect(otherApp.pickIds).not.toEqual(pickIds);
  });
});

describe('a catalogue update', () => {
  test('refills the slot of a removed pick', async () => {
    const app = await launchTestApp();
    const [firstId, removedId, thirdId] = app.pickIds;

    await applyUpdate(app, buildUpdateWithout(removedId!));

    expect(app.pickIds).toEqual([firstId, expect.not.stringMatching(removedId!), thirdId]);
  });

  test('keeps the picks when it only adds dialogues', async () => {
    const app = await launchTestApp();
    const expectedIds = app.pickIds;

    await applyUpdate(app, buildCatalogue({ version: 2, dialogueIds: ['d-0', ...DIALOGUE_IDS] }));

    expect(app.pickIds).toEqual(expectedIds);
  });
});

test('a used Select New stays used after a relaunch', async () => {
  const app = await launchTestApp();
  await app.runActions(replacePick(1));
  const expectedIds = app.pickIds;

  await app.launch();
  await app.runActions(replacePick(1));

  expect(app.pickIds).toEqual(expectedIds);
});

test('Select New has no candidate once every dialogue of the level was shown', async () => {
  const app = await launchTestApp();

  await app.runActions(settingsChanged({ dailyCount: 7 }), replacePick(0));

  expect(selectHasPickCandidate(app.state)).toBe(false);
});

test('a completed pick stays in the list after a relaunch', async () => {
  const app = await launchTestApp();
  await completeDialogue(app, app.pickIds[0]!);

  await app.launch();

  expect(selectCompletedPickCount(app.state)).toBe(1);
});

test('the next pick is the first uncompleted one', async () => {
  const app = await launchTestApp();

  await completeDialogue(app, app.pickIds[0]!);

  expect(selectNextPick(app.state)?.id).toBe(app.pickIds[1]);
});
