import { downloadDialogues } from '@/store/downloads/thunks';
import { closeDialogue, switchMode } from '@/store/player/thunks';
import { loadStarredSentences, playStarred } from '@/store/starred/thunks';
import { toggleStar } from '@/store/stars/thunks';
import { advanceTime, performAction, waitForSound } from '@/tests/support/phone/clock';
import { TEA_DIALOGUE } from '@/tests/support/phone/dialogues';
import { phone } from '@/tests/support/phone/fakePhone';
import {
  dispatchActions,
  getPlayback,
  launchPlayerStore,
  launchStore,
  store,
  waitForPlaybackEnd,
} from '@/tests/support/phone/storeDriver';
import { PRACTICE_MODES } from '@/types/practice';

import { selectIsBlockedOffline } from './selectors';
import { retryPlayback, startPlayback, togglePlayback } from './thunks';

const listPreloadedClips = () => [...phone.audio.preloadedItems.values()].map(({ name }) => name);

describe('in the Player', () => {
  beforeEach(() => launchPlayerStore());

  test('a preloaded clip starts without the network latency', async () => {
    phone.backend.mediaLatencyMs = 1000;
    await dispatchActions(togglePlayback());
    await waitForSound('s-0002-00');

    await advanceTime(2100);

    expect(phone.player.currentSound).toBe('s-0002-01');
  });

  test("Shadow's second repetition starts without the network latency", async () => {
    phone.backend.mediaLatencyMs = 1000;
    await dispatchActions(switchMode('shadow'), togglePlayback());
    await waitForSound('s-0002-01');
    await waitForSound('silence 3500 ms');

    await advanceTime(3600);

    expect(phone.player.currentSound).toBe('s-0002-01');
  });

  test('Play All requests each clip once', async () => {
    await dispatchActions(togglePlayback());
    await waitForPlaybackEnd();

    expect(phone.backend.requests).toEqual([
      'manifest',
      'catalogue',
      's-0002-00',
      's-0002-01',
      's-0002-02',
    ]);
  });

  test('a preloaded clip is freed once it has played', async () => {
    await dispatchActions(togglePlayback());
    await waitForPlaybackEnd();

    expect(listPreloadedClips()).not.toContain('s-0002-01');
  });

  test('leaving frees every preloaded clip', async () => {
    await dispatchActions(togglePlayback());

    await dispatchActions(closeDialogue());

    expect(listPreloadedClips()).toEqual([]);
  });

  test('Retry after a stream error continues Play All, reusing no failed preload', async () => {
    phone.backend.isReachable = false;
    await dispatchActions(togglePlayback());
    expect(getPlayback().status).toBe('failed');
    phone.backend.isReachable = true;

    await dispatchActions(retryPlayback());
    await waitForPlaybackEnd();

    expect(phone.player.startedSounds).toEqual(['s-0002-00', 's-0002-01', 's-0002-02']);
  });

  test('a clip whose preload failed in a brief outage is streamed when it is due', async () => {
    await dispatchActions(startPlayback(0, 'sentence'));
    phone.backend.isReachable = false;
    await dispatchActions(startPlayback(1, 'dialogue'));
    phone.backend.isReachable = true;

    await advanceTime(2500);

    expect(phone.player.currentSound).toBe('s-0002-02');
  });

  test('a clip whose preload never completes is streamed when it is due', async () => {
    await dispatchActions(startPlayback(0, 'sentence'));
    phone.backend.mediaLatencyMs = Infinity;
    await dispatchActions(startPlayback(1, 'dialogue'));
    phone.backend.mediaLatencyMs = 0;

    await advanceTime(4000);

    expect(phone.player.startedSounds.at(-1)).toBe('s-0002-02');
  });

  test('a clip that fails both preloaded and streamed stops playback', async () => {
    await dispatchActions(startPlayback(0, 'sentence'));
    phone.backend.isReachable = false;

    await dispatchActions(startPlayback(1, 'dialogue'));
    await advanceTime(2500);

    expect(getPlayback()).toMatchObject({ status: 'failed', currentIndex: 2 });
  });

  test('a stream error detects a lost connection that no event reported', async () => {
    phone.backend.isReachable = false;
    phone.isConnected = false;

    await dispatchActions(togglePlayback());

    expect(selectIsBlockedOffline(store.getState())).toBe(true);
  });

  test('an offline report alone does not stop the sound', async () => {
    await dispatchActions(togglePlayback());

    await performAction(() => phone.setOnline(false));

    expect(phone.player.currentSound).toBe('s-0002-00');
  });

  test.each(PRACTICE_MODES)('a download plays offline in %s mode with no request', async (mode) => {
    await dispatchActions(downloadDialogues([TEA_DIALOGUE.id]));
    await performAction(() => phone.setOnline(false));
    phone.backend.requests.length = 0;

    await dispatchActions(switchMode(mode), togglePlayback());
    await waitForPlaybackEnd();

    expect(phone.player.startedSounds).toContain('s-0002-00');
    expect(phone.backend.requests).toEqual([]);
  });
});

describe("Starred's Play all, with a streamed sentence between two downloaded ones", () => {
  const PAUSE = 'silence 3500 ms';

  beforeEach(async () => {
    await launchStore();
    for (const sentenceId of ['s-0002-02', 's-0001-00', 's-0003-00']) {
      await dispatchActions(
        toggleStar(phone.backend.catalogue.sentences.find(({ id }) => id === sentenceId)),
      );
    }
    await dispatchActions(downloadDialogues(['d-0002', 'd-0003']), loadStarredSentences());
  });

  test('plays newest first, each sentence once with a speaking pause', async () => {
    await dispatchActions(playStarred('Starred'));
    await waitForPlaybackEnd();

    expect(phone.player.startedSounds).toEqual([
      's-0003-00',
      PAUSE,
      's-0001-00',
      PAUSE,
      's-0002-02',
      PAUSE,
    ]);
  });

  test('skips the streamed sentence when started offline', async () => {
    await performAction(() => phone.setOnline(false));

    await dispatchActions(playStarred('Starred'));
    await waitForPlaybackEnd();

    expect(phone.player.startedSounds).toEqual(['s-0003-00', PAUSE, 's-0002-02', PAUSE]);
  });

  test('skips the streamed sentence when the connection is lost during the run', async () => {
    phone.backend.isReachable = false;
    await dispatchActions(playStarred('Starred'));

    await performAction(() => phone.setOnline(false));
    await advanceTime(15_000);

    expect(phone.player.startedSounds).toEqual(['s-0003-00', PAUSE, 's-0002-02', PAUSE]);
  });
});
