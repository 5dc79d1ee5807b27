const SAMPLE_RATE_HZ = 24_000;
const SAMPLES_PER_FRAME = 576;
const LEADING_SILENCE_MS = 80;
const TRAILING_SILENCE_MS = 150;

/** The padding and the encoder's delay alone, with no speech between them, are shorter. */
export const MIN_CLIP_DURATION_MS = 350;
export const MAX_CLIP_DURATION_MS = 60_000;

const TRIM_START_FILTER = 'silenceremove=start_periods=1:start_threshold=-50dB:start_silence=0.02';

const AUDIO_FILTERS = [
  'aformat=channel_layouts=mono',
  // Loudness is measured in 400 ms blocks; a shorter input has none.
  'apad=whole_dur=500ms',
  // The target is -18 LUFS. loudnorm undershoots it on short clips with high peaks, so it
  // normalizes to a level that every clip reaches, and the limiter adds the remaining 8 dB.
  'loudnorm=I=-26:LRA=11',
  `aformat=channel_layouts=mono:sample_rates=${SAMPLE_RATE_HZ}`,
  'alimiter=level_in=8dB:limit=-2dB:level=false',
  // In ffmpeg 5.1, silenceremove can discard all of an input that does not start with silence.
  'adelay=100',
  'apad=pad_dur=100ms',
  TRIM_START_FILTER,
  'areverse',
  TRIM_START_FILTER,
  'areverse',
  `adelay=${LEADING_SILENCE_MS}`,
  `apad=pad_dur=${TRAILING_SILENCE_MS}ms`,
  'asetpts=N/SR/TB',
];

/** ffmpeg's output options. They are part of every clip's hash. */
export const ENCODING_ARGUMENTS = [
  ['-map', '0:a:0'],
  ['-filter:a', AUDIO_FILTERS.join(',')],
  ['-codec:a', 'libmp3lame'],
  ['-b:a', '32k'],
  ['-ar', String(SAMPLE_RATE_HZ)],
  // Without an ID3 tag, the byte count in the Info frame equals the file size. The app compares
  // the two to detect a truncated download.
  ['-id3v2_version', '0'],
  ['-write_xing', '1'],
].flat();

// Offsets in the first frame of a mono MPEG-2 Layer III stream.
const INFO_TAG_OFFSET = 13;
const FRAME_COUNT_OFFSET = 21;
const BYTE_COUNT_OFFSET = 25;

/** Returns `undefined` unless `clip` is a complete file in the format above. */
export function measureClipDuration(clip: Buffer): number | undefined {
  const isComplete =
    clip.length >= BYTE_COUNT_OFFSET + 4 &&
    clip.indexOf('Info') === INFO_TAG_OFFSET &&
    clip.readUInt32BE(BYTE_COUNT_OFFSET) === clip.length;
  if (!isComplete) return undefined;

  return (clip.readUInt32BE(FRAME_COUNT_OFFSET) * SAMPLES_PER_FRAME * 1000) / SAMPLE_RATE_HZ;
}
