import type { AudioPlayer, AudioStatus } from 'expo-audio';

import silenceAsset from '@/assets/audio/silence.wav';

const SILENCE_ASSET_SECONDS = 60;
const STALL_CHECK_INTERVAL_MS = 1500;
const MAX_STALL_CHECK_COUNT = 10;
const END_TOLERANCE_SECONDS = 0.1;

/** A silence is played, not timed: Android suspends timers while the screen is locked. */
export type SoundSource =
  { kind: 'clip'; uri: string; rate: number } | { kind: 'silence'; durationMs: number };

export type SoundEvent =
  /** `durationMs` is the whole sound's duration at rate 1. */
  | { type: 'playing'; durationMs: number }
  /** Paused outside the app: a call, unplugged headphones or the lock screen. */
  | { type: 'interrupted' }
  | { type: 'finished' }
  | { type: 'failed' };

type Phase =
  'created' | 'loading' | 'seeking' | 'ready' | 'playing' | 'paused' | 'ended' | 'closed';

/** One source on the shared player. Turns its repeated and stale status events into `SoundEvent`s. */
export class Sound {
  private phase: Phase = 'created';
  private isPausedByApp = false;
  private isPreloadedItem = false;
  private stallTimer: ReturnType<typeof setInterval> | undefined;
  private stallCheckCount = 0;
  private rate: number;
  private readonly startSeconds: number;

  constructor(
    private readonly player: AudioPlayer,
    readonly source: SoundSource,
    private readonly emitEvent: (event: SoundEvent) => void,
  ) {
    this.rate = source.kind === 'clip' ? source.rate : 1;
    this.startSeconds =
      source.kind === 'clip' ? 0 : Math.max(0, SILENCE_ASSET_SECONDS - source.durationMs / 1000);
  }

  load(isPreloadedItem: boolean): void {
    if (this.phase !== 'created') return;
    this.isPreloadedItem = isPreloadedItem;
    this.phase = this.source.kind === 'clip' ? 'ready' : 'loading';
    // Without this pause, iOS schedules a start that cannot be cancelled.
    this.player.pause();
    this.player.replace(this.source.kind === 'clip' ? { uri: this.source.uri } : silenceAsset);
    this.setRate(this.rate);
    if (!this.isPausedByApp) this.resume();
  }

  pause(): void {
    this.isPausedByApp = true;
    clearInterval(this.stallTimer);
    if (this.phase === 'playing') this.phase = 'paused';
    this.player.pause();
  }

  resume(): void {
    this.isPausedByApp = false;
    if (this.phase === 'ended') this.close({ type: 'finished' });
    if (this.phase === 'closed') return;
    this.restartStallTimer();
    if (this.phase === 'ready' || this.phase === 'paused') this.player.play();
  }

  setRate(rate: number): void {
    this.rate = rate;
    this.player.setPlaybackRate(rate, 'high');
  }

  /** Ends this sound. No event follows `finalEvent`. */
  close(finalEvent?: SoundEvent): void {
    if (this.phase === 'closed') return;
    this.phase = 'closed';
    clearInterval(this.stallTimer);
    this.player.pause();
    if (finalEvent) this.emitEvent(finalEvent);
  }

  /** `status` can describe the previous source, so state is read from the player itself. */
  handleStatus(status: AudioStatus): void {
    if (this.phase === 'created' || this.phase === 'ended') return;
    if (this.phase === 'closed') {
      // The lock screen and the end of a call can restart a source that is no longer in use.
      if (!status.didJustFinish && this.player.playing) this.player.pause();
    } else if (status.error) {
      if (this.isPreloadedItem) this.reloadAsStream();
      else this.close({ type: 'failed' });
    } else if (this.phase === 'loading') {
      if (this.player.isLoaded) this.seekToStart().catch(() => this.close({ type: 'failed' }));
    } else if (this.phase !== 'seeking') {
      if (status.didJustFinish) this.handleFinish();
      else this.handleProgress(status);
    }
  }

  private async seekToStart(): Promise<void> {
    this.phase = 'seeking';
    // The tolerances default to infinity on iOS.
    await this.player.seekTo(this.startSeconds, 0, 0);
    if (this.phase !== 'seeking') return;
    this.phase = 'ready';
    if (!this.isPausedByApp) this.resume();
  }

  private handleFinish(): void {
    const { currentTime, duration } = this.player;
    const isFromPreviousSource = duration <= 0 || currentTime < (this.startSeconds + duration) / 2;
    if (isFromPreviousSource) return;
    if (this.isPausedByApp) this.phase = 'ended';
    else this.close({ type: 'finished' });
  }

  private handleProgress(status: AudioStatus): void {
    const { player } = this;
    if (player.playing && player.isLoaded) {
      this.restartStallTimer();
      // iOS resumes at rate 1 after a call.
      if (status.playbackRate !== this.rate) this.setRate(this.rate);
      if (this.phase === 'playing') return;
      this.phase = 'playing';
      this.isPausedByApp = false;
      this.emitEvent({
        type: 'playing',
        durationMs: Math.round((player.duration - this.startSeconds) * 1000),
      });
    } else if (this.phase === 'playing' && !player.isBuffering) {
      const isAtEnd = player.currentTime >= player.duration - END_TOLERANCE_SECONDS;
      if (!isAtEnd) this.reportInterruption();
    }
  }

  private reportInterruption(): void {
    this.phase = 'paused';
    clearInterval(this.stallTimer);
    this.emitEvent({ type: 'interrupted' });
  }

  /** Replaces a preloaded item that failed with a stream of the same clip. */
  private reloadAsStream(): void {
    this.phase = 'created';
    this.load(false);
  }

  private restartStallTimer(): void {
    clearInterval(this.stallTimer);
    this.stallCheckCount = 0;
    this.stallTimer = setInterval(() => this.checkForStall(), STALL_CHECK_INTERVAL_MS);
  }

  /**
   * A stalled stream and denied audio focus both produce no status event. Checks are counted, so
   * that a timer that became overdue while the app was suspended does not fail the sound.
   */
  private checkForStall(): void {
    const { isLoaded, isBuffering, playing } = this.player;
    const isPositioned = this.phase !== 'loading' && this.phase !== 'seeking';
    this.stallCheckCount += 1;
    if (isPositioned && isLoaded && !isBuffering && !playing) this.reportInterruption();
    else if (this.isPreloadedItem && !isLoaded) this.reloadAsStream();
    else if (this.stallCheckCount >= MAX_STALL_CHECK_COUNT) this.close({ type: 'failed' });
  }
}
