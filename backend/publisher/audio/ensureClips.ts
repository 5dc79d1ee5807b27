import pLimit from 'p-limit';

import type { LibrarySentence } from '../loadLibrary';
import { createClip, readClipDuration } from './clipStorage';

const READ_CONCURRENCY = 16;

export interface ClipOptions {
  storageDirectory: string;
  concurrency: number;
  /** Called before the first missing clip and after each one; never when none is missing. */
  onProgress?(createdCount: number, missingCount: number): void;
}

/** Creates the clips that storage lacks. Stored clips are reused, which resumes a killed run. */
export async function ensureClips(
  sentences: LibrarySentence[],
  { storageDirectory, concurrency, onProgress }: ClipOptions,
): Promise<{ durationsByAudioKey: Map<string, number>; createdCount: number }> {
  const durationsByAudioKey = new Map<string, number>();
  await pLimit(READ_CONCURRENCY).map(sentences, async ({ audioKey }) => {
    const durationMs = await readClipDuration(storageDirectory, audioKey);
    if (durationMs) durationsByAudioKey.set(audioKey, durationMs);
  });

  const missingSentences = sentences.filter(({ audioKey }) => !durationsByAudioKey.has(audioKey));
  if (missingSentences.length > 0) onProgress?.(0, missingSentences.length);

  // After a failure no clip starts, and the running ones finish before the error is thrown.
  const errors: unknown[] = [];
  let createdCount = 0;
  await pLimit(concurrency).map(missingSentences, async (sentence) => {
    if (errors.length > 0) return;
    try {
      durationsByAudioKey.set(sentence.audioKey, await createClip(storageDirectory, sentence));
      createdCount += 1;
      onProgress?.(createdCount, missingSentences.length);
    } catch (error) {
      errors.push(error);
    }
  });
  if (errors.length > 0) throw errors[0];

  return { durationsByAudioKey, createdCount };
}
