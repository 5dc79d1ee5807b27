import { advanceTime, settleEffects, waitForSound, waitUntil } from '@/tests/support/phone/clock';
import { phone } from '@/tests/support/phone/fakePhone';
import {
  dispatchActions,
  getPlayback,
  launchPlayerStore,
  store,
  waitForPlaybackEnd,
} from '@/tests/support/phone/storeDriver';

import { repeatModeCycled, speedChanged } from './slice';
import { skipSentence, startPlayback, togglePlayback } from './thunks';

/** Returns while the native finish event is still on its way to JavaScript. */
const waitForNativeFinish = () => waitUntil(() => phone.player.currentTime === 2);

beforeEach(() => launchPlayerStore());

describe('Play All', () => {
  test('plays each sentence once and stops at the end', async () => {
    await dispatchActions(togglePlayback());
    await waitForPlaybackEnd();

    expect(phone.player.startedSounds).toEqual(['s-0002-00', 's-0002-01', 's-0002-02']);
  });

  test('never shows a pause between two sentences', async () => {
    const statuses = new Set();
    store.subscribe(() => statuses.add(getPlayback().status));

    await dispatchActions(togglePlayback());
    await waitForPlaybackEnd();

    expect([...statuses]).toEqual(['playing', 'idle']);
  });

  test('starts from the first sentence once the end was reached', async () => {
    await dispatchActions(startPlayback(2, 'dialogue'));
    await waitForPlaybackEnd();

    await dispatchActions(togglePlayback());

    expect(phone.player.currentSound).toBe('s-0002-00');
  });

  test('resumes a paused clip without restarting it', async () => {
    await dispatchActions(togglePlayback());
    await dispatchActions(togglePlayback());
    await advanceTime(30_000);

    await dispatchActions(togglePlayback());

    expect(phone.player.playing).toBe(true);
    expect(phone.player.startedSounds).toEqual(['s-0002-00']);
  });

  test('continues after Next', async () => {
    await dispatchActions(togglePlayback(), skipSentence(1));
    await waitForPlaybackEnd();

    expect(phone.player.startedSounds).toEqual(['s-0002-01', 's-0002-02']);
  });
});

test('Next plays only one sentence while Play All is not running', async () => {
  await dispatchActions(skipSentence(1));
  await waitForPlaybackEnd();

  expect(phone.player.startedSounds).toEqual(['s-0002-01']);
});

describe('repeat', () => {
  test.each([0.5, 1, 1.5])('loops one sentence with a 600 ms gap at %s×', async (speed) => {
    await dispatchActions(speedChanged(speed), repeatModeCycled(), startPlayback(1, 'sentence'));
    await waitForSound('silence 600 ms');
    const gapRate = phone.player.outputRate;
    await waitForSound('s-0002-01');

    expect(phone.player.startedSounds).toEqual(['s-0002-01', 'silence 600 ms', 's-0002-01']);
    expect(gapRate).toBe(1);
  });

  test('restarts the whole dialogue after its last sentence', async () => {
    await dispatchActions(repeatModeCycled(), repeatModeCycled(), startPlayback(2, 'dialogue'));
    await advanceTime(2500);

    expect(phone.player.startedSounds).toEqual(['s-0002-02', 's-0002-00']);
  });

  test('Play pressed during the gap starts one clip', async () => {
    await dispatchActions(repeatModeCycled(), togglePlayback());
    await waitForSound('silence 600 ms');

    await dispatchActions(togglePlayback(), togglePlayback());
    await advanceTime(1500);

    expect(phone.player.startedSounds).toEqual(['s-0002-00', 'silence 600 ms', 's-0002-00']);
  });
});

describe('event races', () => {
  test('rapid taps play only the last tapped sentence', async () => {
    await dispatchActions(...[0, 2, 1, 1].map((index) => startPlayback(index, 'sentence')));
    await waitForPlaybackEnd();

    expect(phone.player.startedSounds).toEqual(['s-0002-01']);
  });

  test('a duplicate finish event skips no sentence', async () => {
    await dispatchActions(togglePlayback());
    await waitForNativeFinish();

    phone.player.emitStatus({ didJustFinish: true });
    await settleEffects();

    expect(phone.player.currentSound).toBe('s-0002-01');
  });

  test('a finish event that arrives during the next clip skips no sentence', async () => {
    await dispatchActions(togglePlayback());
    await waitForSound('s-0002-01');

    phone.player.emitStatus({ didJustFinish: true, currentTime: 2, playing: false });
    await settleEffects();

    expect(phone.player.currentSound).toBe('s-0002-01');
  });

  test('a sentence tapped as the previous one finishes is played', async () => {
    await dispatchActions(togglePlayback());
    await waitForNativeFinish();

    await dispatchActions(startPlayback(2, 'sentence'));

    expect(phone.player.currentSound).toBe('s-0002-02');
  });

  test('Pause pressed as a clip finishes holds the next clip until Play', async () => {
    await dispatchActions(togglePlayback());
    await waitForNativeFinish();

    await dispatchActions(togglePlayback());
    expect(phone.player.currentSound).toBeNull();
    await dispatchActions(togglePlayback());

    expect(phone.player.currentSound).toBe('s-0002-01');
  });
});

describe('speed', () => {
  test('the next clip keeps the rate and the pitch correction', async () => {
    await dispatchActions(speedChanged(0.75), togglePlayback());

    await waitForSound('s-0002-01');

    expect(phone.player).toMatchObject({ outputRate: 0.75, hasHighPitchQuality: true });
  });

  test('a change applies to the playing clip without restarting it', async () => {
    await dispatchActions(togglePlayback());

    await dispatchActions(speedChanged(1.5));

    expect(phone.player).toMatchObject({ outputRate: 1.5, startedSounds: ['s-0002-00'] });
  });

  test('a change while paused does not start playback', async () => {
    await dispatchActions(togglePlayback());

    await dispatchActions(togglePlayback(), speedChanged(1.25));

    expect(phone.player.playing).toBe(false);
    expect(getPlayback().status).toBe('paused');
  });
});
