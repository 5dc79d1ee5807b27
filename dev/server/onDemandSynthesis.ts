import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';

import { getErrorMessage } from '@/backend/errors';
import { createClip } from '@/backend/publisher/audio/clipStorage';
import type { LibraryDialogue, LibrarySentence } from '@/backend/publisher/loadLibrary';
import { sendError } from '@/backend/server/sendError';
import { MEDIA_DIRECTORY } from '@/backend/storage/layout';

const PREFETCH_CONCURRENCY = 2;

interface SynthesisOptions {
  library: LibraryDialogue[];
  storageDirectory: string;
  logWarning(message: string): void;
}

/** Creates a missing clip when it is first requested, and then the rest of its dialogue. */
export function installOnDemandSynthesis(
  server: FastifyInstance,
  { library, storageDirectory, logWarning }: SynthesisOptions,
): void {
  const clipsByUrl = new Map<string, { dialogue: LibraryDialogue; sentence: LibrarySentence }>();
  for (const dialogue of library) {
    for (const sentence of dialogue.sentences) {
      clipsByUrl.set(`/media/${sentence.audioKey}`, { dialogue, sentence });
    }
  }
  const pendingClips = new Map<string, Promise<unknown>>();
  // Separate queues, so that a requested clip never waits behind prefetched ones.
  const requestQueue = pLimit(availableParallelism());
  const prefetchQueue = pLimit(PREFETCH_CONCURRENCY);
  let isClosed = false;

  /** Resolves to whether the clip is stored. Concurrent calls share one synthesis. */
  async function ensureClip(sentence: LibrarySentence): Promise<boolean> {
    const { audioKey } = sentence;
    if (existsSync(path.join(storageDirectory, MEDIA_DIRECTORY, audioKey))) return true;
    if (isClosed) return false;

    const pendingClip = pendingClips.get(audioKey) ?? createClip(storageDirectory, sentence);
    pendingClips.set(audioKey, pendingClip);
    try {
      await pendingClip;
      return true;
    } catch (error) {
      logWarning(getErrorMessage(error));
      return false;
    } finally {
      pendingClips.delete(audioKey);
    }
  }

  server.addHook('onRequest', async (request, reply) => {
    const clip = clipsByUrl.get(request.url);
    if (!clip) return;

    if (!(await requestQueue(ensureClip, clip.sentence))) return sendError(reply, 500);
    void prefetchQueue.map(clip.dialogue.sentences, ensureClip);
  });
  server.addHook('onClose', async () => {
    isClosed = true;
    await Promise.allSettled(pendingClips.values());
  });
}
