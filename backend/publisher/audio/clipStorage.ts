import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import { measureClipDuration } from './clipFormat';
import { renderAudio } from './renderAudio';
import { getErrorMessage, ignoreMissingFile } from '../../errors';
import { MEDIA_DIRECTORY } from '../../storage/layout';
import type { LibrarySentence } from '../loadLibrary';

/** Resolves to `undefined` when the clip is missing or truncated. */
export async function readClipDuration(
  storageDirectory: string,
  audioKey: string,
): Promise<number | undefined> {
  const clipPath = path.join(storageDirectory, MEDIA_DIRECTORY, audioKey);
  const bytes = await readFile(clipPath).catch(ignoreMissingFile);
  return bytes && measureClipDuration(bytes);
}

/** Renders the sentence's clip, stores it atomically and resolves to its duration in ms. */
export async function createClip(
  storageDirectory: string,
  { id, audioKey, audioSource }: LibrarySentence,
): Promise<number> {
  const clipPath = path.join(storageDirectory, MEDIA_DIRECTORY, audioKey);
  try {
    const { bytes, durationMs } = await renderAudio(audioSource);
    await mkdir(path.dirname(clipPath), { recursive: true });
    await writeFileAtomic(clipPath, bytes);
    return durationMs;
  } catch (cause) {
    const message = `Cannot create the clip of sentence "${id}": ${getErrorMessage(cause)}`;
    throw new Error(message, { cause });
  }
}
