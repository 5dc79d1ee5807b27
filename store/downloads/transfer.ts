import sum from 'lodash/sum';

import { createClipPath } from '@/domain/downloadPaths';
import { isCompleteMp3 } from '@/domain/mp3';
import type { StoreContext } from '@/store/types';

const CLIP_TIMEOUT_MS = 30_000;

interface TransferRequest {
  audioKeys: string[];
  directoryName: string;
  /** Aborted by the caller to cancel, and here on the first failure. */
  controller: AbortController;
  onProgress: (fraction: number) => void;
}

/** Downloads every clip and returns their total size. Rejects only once no transfer is running. */
export async function transferClips(
  { api, files, enqueueTransfer }: StoreContext,
  { audioKeys, directoryName, controller, onProgress }: TransferRequest,
): Promise<number> {
  let completedCount = 0;

  async function transferClip(audioKey: string, clipIndex: number): Promise<number> {
    if (controller.signal.aborted) throw new Error(`transfer of ${audioKey} was aborted`);
    const path = createClipPath(directoryName, clipIndex);
    const timeoutTimer = setTimeout(() => controller.abort(), CLIP_TIMEOUT_MS);
    try {
      await files.downloadFile(api.getMediaUrl(audioKey), path, controller.signal);
    } finally {
      clearTimeout(timeoutTimer);
    }
    const bytes = await files.readFile(path);
    if (!isCompleteMp3(bytes)) throw new Error(`${audioKey} must be a complete MP3 file`);
    completedCount += 1;
    if (!controller.signal.aborted) onProgress(completedCount / audioKeys.length);
    return bytes.length;
  }

  await files.createDirectory(directoryName);
  const transfers = audioKeys.map((audioKey, clipIndex) =>
    enqueueTransfer(transferClip, audioKey, clipIndex),
  );
  try {
    return sum(await Promise.all(transfers));
  } catch (error) {
    controller.abort();
    await Promise.allSettled(transfers);
    throw error;
  }
}
