import { createAudioPlayer, setIsAudioActiveAsync } from 'expo-audio';

import { applyAudioMode } from './audioMode';
import { createAudioPreloader } from './audioPreloader';
import { Sound, type SoundEvent, type SoundSource } from './sound';

const LOCK_SCREEN_ARTIST = 'Hanmadi';
// JavaScript starts every clip, so the lock screen can offer only play and pause.
const LOCK_SCREEN_OPTIONS = { isLiveStream: true, showSeekBackward: false, showSeekForward: false };

export interface PlayRequest {
  source: SoundSource;
  /** Shown on the lock screen from the first `play` until `release`. */
  title: string;
  /** Streamed clips that are due soon. */
  upcomingUris: string[];
  onEvent: (event: SoundEvent) => void;
}

/** The app's only audio player: `play` replaces the previous sound and silences its events. */
export interface AudioService {
  play: (request: PlayRequest) => void;
  pause: () => void;
  resume: () => void;
  setRate: (rate: number) => void;
  stop: () => void;
  /** Stops, removes the lock-screen controls and returns audio focus to other apps. */
  release: () => void;
}

export function createAudioService(): AudioService {
  // Without keepAudioSessionActive, both platforms release audio focus between clips.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  const preloader = createAudioPreloader();
  let currentSound: Sound | null = null;
  let sessionActivation: Promise<void> | null = null;
  let isSessionActive = false;
  let hasLockScreenControls = false;

  player.addListener('playbackStatusUpdate', (status) => currentSound?.handleStatus(status));

  async function activateSession(): Promise<void> {
    await applyAudioMode('playback');
    const isReleased = currentSound === null;
    if (!isReleased) await setIsAudioActiveAsync(true);
  }

  async function startSound(sound: Sound, { title, upcomingUris }: PlayRequest): Promise<void> {
    sessionActivation ??= activateSession();
    // An await would let React render the new highlight before the clip starts loading.
    if (!isSessionActive) await sessionActivation;
    if (sound !== currentSound) return;
    isSessionActive = true;
    const uri = sound.source.kind === 'clip' ? sound.source.uri : null;
    sound.load(uri !== null && preloader.consumeItem(uri));
    preloader.update(upcomingUris, uri);
    if (hasLockScreenControls) return;
    hasLockScreenControls = true;
    player.setActiveForLockScreen(true, { title, artist: LOCK_SCREEN_ARTIST }, LOCK_SCREEN_OPTIONS);
  }

  return {
    play(request) {
      currentSound?.close();
      const sound = new Sound(player, request.source, (event) => {
        // A preloaded entry may hold the bad response, and Retry must fetch it again.
        if (event.type === 'failed') preloader.clear();
        request.onEvent(event);
      });
      currentSound = sound;
      startSound(sound, request).catch(() => {
        sessionActivation = null;
        isSessionActive = false;
        sound.close({ type: 'failed' });
      });
    },
    pause: () => currentSound?.pause(),
    resume: () => currentSound?.resume(),
    setRate: (rate) => currentSound?.setRate(rate),
    stop: () => currentSound?.close(),

    release() {
      currentSound?.close();
      currentSound = null;
      sessionActivation = null;
      isSessionActive = false;
      hasLockScreenControls = false;
      player.clearLockScreenControls();
      player.replace(null);
      preloader.clear();
      // iOS rejects this during a call, when the session is inactive already.
      void Promise.allSettled([setIsAudioActiveAsync(false)]);
    },
  };
}
