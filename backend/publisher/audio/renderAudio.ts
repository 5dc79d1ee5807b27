import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  ENCODING_ARGUMENTS,
  MAX_CLIP_DURATION_MS,
  measureClipDuration,
  MIN_CLIP_DURATION_MS,
} from './clipFormat';
import { runCommand } from './runCommand';
import { OUTPUT_PLACEHOLDER, type Voice } from './speechConfig';

export type AudioSource =
  { kind: 'synthesis'; voice: Voice; text: string } | { kind: 'recording'; filePath: string };

/** Resolves to the path of the file that the voice wrote in `workDirectory`. */
async function synthesizeSpeech(
  { command, environment }: Voice,
  text: string,
  workDirectory: string,
): Promise<string> {
  const outputPath = path.join(workDirectory, 'speech.wav');
  const [executable, ...argumentTemplates] = command;
  const args = argumentTemplates.map((template) =>
    template.replaceAll(OUTPUT_PLACEHOLDER, outputPath),
  );
  await runCommand(executable, args, { input: `${text}\n`, environment });

  // Festival exits with 0 when its voice is not installed.
  if (!existsSync(outputPath)) {
    throw new Error(`"${executable}" wrote no file to ${OUTPUT_PLACEHOLDER}`);
  }
  return outputPath;
}

/** Produces the normalized, padded mp3 of one sentence. */
export async function renderAudio(
  source: AudioSource,
): Promise<{ bytes: Buffer; durationMs: number }> {
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'hanmadi-clip-'));
  try {
    const inputPath =
      source.kind === 'recording'
        ? source.filePath
        : await synthesizeSpeech(source.voice, source.text, workDirectory);
    const outputPath = path.join(workDirectory, 'clip.mp3');
    // Clips are encoded in parallel, so threads within one ffmpeg process only add overhead.
    const inputArguments = ['-loglevel', 'error', '-filter_threads', '1', '-i', inputPath];
    await runCommand('ffmpeg', [...inputArguments, ...ENCODING_ARGUMENTS, outputPath]);

    const bytes = await readFile(outputPath);
    const durationMs = measureClipDuration(bytes) ?? 0;
    if (durationMs < MIN_CLIP_DURATION_MS || durationMs > MAX_CLIP_DURATION_MS) {
      throw new Error(
        `durationMs must be between ${MIN_CLIP_DURATION_MS} and ${MAX_CLIP_DURATION_MS} ` +
          `after silence is trimmed, received ${durationMs}`,
      );
    }
    return { bytes, durationMs };
  } finally {
    await rm(workDirectory, { recursive: true, force: true });
  }
}
