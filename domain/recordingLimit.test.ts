import { getRecordingLimitMs } from './recordingLimit';

test.each([
  [800, 10_000],
  [4100, 17_000],
  [20_000, 30_000],
])('limits the recording of a %d ms clip to %d ms', (clipDurationMs, expectedLimitMs) => {
  expect(getRecordingLimitMs(clipDurationMs)).toBe(expectedLimitMs);
});
