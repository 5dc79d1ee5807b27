import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { advanceTime, performAction, settleEffects, waitUntil } from '@/tests/support/phone/clock';
import { phone } from '@/tests/support/phone/fakePhone';

import { createAudioService, type AudioService } from './audio';
import type { SoundSource } from './sound';

let audio: AudioService;
let eventTypes: string[];

function playSource(source: SoundSource) {
  audio.play({
    source,
    title: 'A title',
    upcomingUris: [],
    onEvent: ({ type }) => eventTypes.push(type),
  });
}

function playClip() {
  const { backend } = phone;
  playSource({
    kind: 'clip',
    uri: backend.getMediaUrl(backend.catalogue.sentences[0].audioKey),
    rate: 1,
  });
}

beforeEach(() => {
  audio = createAudioService();
  eventTypes = [];
});

describe('session', () => {
  test('plays with the silent switch on, in the background and without mixing', async () => {
    await performAction(playClip);

    expect(phone.audio.mode).toMatchObject({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
  });

  test('keeps audio focus between clips', () => {
    expect(createAudioPlayer).toHaveBeenCalledWith(null, { keepAudioSessionActive: true });
  });

  test('shows the title on the lock screen, without seek controls', async () => {
    await performAction(playClip);

    expect(phone.player.lockScreen).toEqual({
      metadata: { title: 'A title', artist: 'Hanmadi' },
      options: { isLiveStream: true, showSeekBackward: false, showSeekForward: false },
    });
  });

  test.each([0, 20, 40, 60, 500])('release %i ms after play frees the session', async (delayMs) => {
    playClip();
    await advanceTime(delayMs);

    await performAction(audio.release);

    expect(phone.player.playing).toBe(false);
    expect(phone.player.lockScreen).toBeNull();
    expect(phone.audio.hasAudioFocus).toBe(false);
  });

  test.each([0, 20, 40, 500])('plays directly after a release at %i ms', async (delayMs) => {
    playClip();
    await advanceTime(delayMs);

    audio.release();
    await performAction(playClip);

    expect(phone.player.currentSound).toBe('s-0001-00');
  });

  test('plays again after a call prevented the first activation', async () => {
    phone.audio.startCall();
    await performAction(playClip);
    phone.audio.endCall();

    await performAction(playClip);

    expect(phone.player.currentSound).toBe('s-0001-00');
  });
});

describe('loading', () => {
  test('a clip paused while it loads stays silent until it is resumed', async () => {
    phone.backend.mediaLatencyMs = 1000;
    await performAction(playClip);

    audio.pause();
    await advanceTime(20_000);
    expect(eventTypes).toEqual([]);
    await performAction(audio.resume);

    expect(eventTypes).toEqual(['playing']);
  });

  test('a clip that replaced a playing one can be stopped while it loads', async () => {
    await performAction(playClip);
    phone.backend.mediaLatencyMs = 1000;
    await performAction(playClip);

    audio.stop();
    await advanceTime(2000);

    expect(phone.player.startedSounds).toEqual(['s-0001-00']);
  });

  test.each([0, 40, 60, 80])('a silence paused after %i ms keeps its length', async (delayMs) => {
    playSource({ kind: 'silence', durationMs: 600 });
    await advanceTime(delayMs);

    await performAction(audio.pause);
    expect(phone.player.startedSounds).toEqual([]);
    await performAction(audio.resume);

    expect(phone.player.startedSounds).toEqual(['silence 600 ms']);
  });

  test('a rate set while the clip loads applies once it plays', async () => {
    phone.backend.mediaLatencyMs = 1000;
    await performAction(playClip);

    audio.setRate(0.5);
    await advanceTime(1000);

    expect(phone.player.outputRate).toBe(0.5);
  });
});

describe('stall timeout', () => {
  test('a clip that takes 14 s to load plays', async () => {
    phone.backend.mediaLatencyMs = 14_000;

    playClip();
    await advanceTime(20_000);

    expect(eventTypes).toEqual(['playing', 'finished']);
  });

  test('a clip that never loads fails after 15 s', async () => {
    phone.backend.mediaLatencyMs = Infinity;

    await performAction(playClip);
    await advanceTime(15_000);

    expect(eventTypes).toEqual(['failed']);
  });

  test('a silence whose seek never completes fails', async () => {
    jest.spyOn(phone.player, 'seekTo').mockReturnValue(new Promise(() => {}));

    playSource({ kind: 'silence', durationMs: 600 });
    await advanceTime(16_000);

    expect(eventTypes).toEqual(['failed']);
  });

  if (Platform.OS === 'android') {
    test('a timeout that is overdue on foregrounding does not fail a playing clip', async () => {
      phone.backend.mediaLatencyMs = 20_000;
      await performAction(playClip);
      phone.setForeground(false);
      await waitUntil(() => phone.player.playing);

      phone.setForeground(true);
      await settleEffects();

      expect(eventTypes).toEqual(['playing']);
    });
  }
});
