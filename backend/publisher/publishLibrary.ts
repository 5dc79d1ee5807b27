import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { lock } from 'proper-lockfile';

import { hasErrorCode } from '../errors';
import { type ClipOptions, ensureClips } from './audio/ensureClips';
import { assertCatalogueSize, buildCatalogue } from './buildCatalogue';
import { type CatalogueDiff, diffCatalogues, hasChanges } from './diffCatalogues';
import type { LibraryDialogue } from './loadLibrary';
import { LOCK_DIRECTORY } from '../storage/layout';
import { pruneMedia } from '../storage/pruneMedia';
import { readCurrentCatalogue } from '../storage/readStorage';
import {
  deleteVersionsBefore,
  syncStaticCatalogue,
  writeCatalogueVersion,
} from '../storage/writeStorage';

const LOCK_EXPIRY_MS = 10_000;

export interface PublishOptions extends ClipOptions {
  /** Deletes the clips that neither the served version nor the one before it refers to. */
  prune?: boolean;
}

export interface PublishResult extends CatalogueDiff {
  version: number;
  createdClipCount: number;
  reusedClipCount: number;
  prunedClipCount: number;
}

/** Resolves to the release function. The retries outlast the lock of a killed publisher. */
async function lockStorage(storageDirectory: string): Promise<() => Promise<void>> {
  await mkdir(storageDirectory, { recursive: true });
  try {
    return await lock(storageDirectory, {
      lockfilePath: path.join(storageDirectory, LOCK_DIRECTORY),
      stale: LOCK_EXPIRY_MS,
      retries: { retries: 13, factor: 1, minTimeout: LOCK_EXPIRY_MS / 10 },
    });
  } catch (cause) {
    if (!hasErrorCode(cause, 'ELOCKED')) throw cause;
    throw new Error(`Another publisher is writing to "${storageDirectory}"`, { cause });
  }
}

async function publishNextVersion(
  library: LibraryDialogue[],
  options: PublishOptions,
): Promise<PublishResult> {
  const { storageDirectory } = options;
  const currentCatalogue = await readCurrentCatalogue(storageDirectory);
  const currentVersion = currentCatalogue?.version ?? 0;
  const nextVersion = currentVersion + 1;
  assertCatalogueSize(library, nextVersion);

  const sentences = library.flatMap((dialogue) => dialogue.sentences);
  const { durationsByAudioKey, createdCount } = await ensureClips(sentences, options);
  const catalogue = buildCatalogue(library, nextVersion, ({ audioKey }) =>
    durationsByAudioKey.get(audioKey)!,
  );

  const diff = diffCatalogues(currentCatalogue, catalogue);
  if (hasChanges(diff)) {
    await writeCatalogueVersion(storageDirectory, catalogue);
    await deleteVersionsBefore(storageDirectory, currentVersion);
  } else {
    // A publisher killed just before its commit point leaves the static copy one version ahead.
    await syncStaticCatalogue(storageDirectory, currentVersion);
  }

  const version = hasChanges(diff) ? nextVersion : currentVersion;
  return {
    ...diff,
    version,
    createdClipCount: createdCount,
    reusedClipCount: sentences.length - createdCount,
    prunedClipCount: options.prune ? await pruneMedia(storageDirectory, version) : 0,
  };
}

/** Publishes `library` as the next version, unless it equals the served one. */
export async function publishLibrary(
  library: LibraryDialogue[],
  options: PublishOptions,
): Promise<PublishResult> {
  const releaseLock = await lockStorage(options.storageDirectory);
  try {
    return await publishNextVersion(library, options);
  } finally {
    await releaseLock();
  }
}
