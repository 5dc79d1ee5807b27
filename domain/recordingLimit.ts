import clamp from 'lodash/clamp';

const CLIP_DURATION_FACTOR = 4;
const MIN_LIMIT_SECONDS = 10;
const MAX_LIMIT_SECONDS = 30;

/** Returns the duration after which a recording of one sentence stops by itself. */
export function getRecordingLimitMs(clipDurationMs: number): number {
  const limitSeconds = Math.ceil((clipDurationMs * CLIP_DURATION_FACTOR) / 1000);
  return clamp(limitSeconds, MIN_LIMIT_SECONDS, MAX_LIMIT_SECONDS) * 1000;
}
