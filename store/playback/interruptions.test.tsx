import { closeDialogue, openDialogue, switchMode } from '@/store/player/thunks';
import { advanceTime, performAction, waitForSound, waitUntil } from '@/tests/support/phone/clock';
import { DOG_DIALOGUE } from '@/tests/support/phone/dialogues';
import { phone } from '@/tests/support/phone/fakePhone';
import { IS_IOS } from '@/tests/support/phone/platform';
import {
  dispatchActions,
  getPlayback,
  launchPlayerStore,
  waitForPlaybackEnd,
} from '@/tests/support/phone/storeDriver';

import { repeatModeCycled, speedChanged } from './slice';
import { startPlayback, togglePlayback } from './thunks';

beforeEach(async () => {
  await launchPlayerStore();
  await dispatchActions(togglePlayback());
});

describe('a call', () => {
  beforeEach(async () => {
    await dispatchActions(speedChanged(0.75));
    await performAction(() => phone.audio.startCall());
  });

  test('pauses playback for as long as it lasts', async () => {
    await advanceTime(60_000);

    expect(getPlayback()).toMatchObject({ status: 'paused', currentIndex: 0 });
  });

  test('resumes playback at the chosen speed when it ends', async () => {
    await performAction(() => phone.audio.endCall());

    expect(getPlayback().status).toBe('playing');
    expect(phone.player.outputRate).toBe(0.75);
  });

  test('returns the controls to paused within 2 s of a press of Play', async () => {
    await dispatchActions(togglePlayback());
    await advanceTime(1700);

    expect(getPlayback().status).toBe('paused');
  });

  test('does not resume a sound that was stopped meanwhile', async () => {
    await dispatchActions(switchMode('shadow'));

    await performAction(() => phone.audio.endCall());

    expect(phone.player.playing).toBe(false);
  });
});

describe('unplugging headphones', () => {
  test('pauses playback', async () => {
    await performAction(() => phone.audio.unplugHeadphones());

    expect(getPlayback().status).toBe('paused');
  });

  test('in the last 100 ms of a clip shows as paused within 2 s', async () => {
    await waitUntil(() => phone.player.currentTime > 1.93);

    phone.audio.unplugHeadphones();
    await advanceTime(2000);

    expect(getPlayback().status).toBe('paused');
  });

  // On iOS, expo-audio neither pauses a loading player nor reports the route change.
  if (!IS_IOS) {
    test('while a clip loads shows as paused within 2 s', async () => {
      phone.backend.mediaLatencyMs = 1000;
      await dispatchActions(startPlayback(0, 'sentence'));

      phone.audio.unplugHeadphones();
      await advanceTime(2000);

      expect(getPlayback().status).toBe('paused');
    });
  }
});

describe('with the screen locked', () => {
  beforeEach(() => performAction(() => phone.setForeground(false)));

  test('Play All reaches the end', async () => {
    await waitForPlaybackEnd();

    expect(phone.player.startedSounds).toEqual(['s-0002-00', 's-0002-01', 's-0002-02']);
  });

  test("the lock screen's Pause shows in the controls", async () => {
    await performAction(() => phone.player.pause());

    expect(getPlayback().status).toBe('paused');
  });

  test("the lock screen's Play continues a Play All that the app paused", async () => {
    await dispatchActions(togglePlayback());

    phone.player.play();
    await advanceTime(2500);

    expect(getPlayback()).toMatchObject({ status: 'playing', currentIndex: 1 });
  });
});

describe('leaving the Player', () => {
  test('stops the sound and returns audio focus', async () => {
    await dispatchActions(closeDialogue());

    expect(phone.player.playing).toBe(false);
    expect(phone.audio.hasAudioFocus).toBe(false);
  });

  test('during the repeat gap starts no further clip', async () => {
    await dispatchActions(repeatModeCycled());
    await waitForSound('silence 600 ms');

    await dispatchActions(closeDialogue());
    await advanceTime(5000);

    expect(phone.player.startedSounds).toEqual(['s-0002-00', 'silence 600 ms']);
  });

  test('for another dialogue changes the title on the lock screen', async () => {
    await dispatchActions(closeDialogue(), openDialogue(DOG_DIALOGUE.id));

    await dispatchActions(togglePlayback());

    expect(phone.player.lockScreen.metadata.title).toBe("The dog's name comes first");
  });
});
