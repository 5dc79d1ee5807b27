import { readdir, rm, rmdir } from 'node:fs/promises';
import path from 'node:path';

import { ignoreMissingFile } from '../errors';
import { MEDIA_DIRECTORY } from './layout';
import { readCatalogueVersion } from './readStorage';

/**
 * Deletes the media files that neither `currentVersion` nor the version before it refers to, and
 * resolves to their count. An open Player may still stream the previous version.
 */
export async function pruneMedia(
  storageDirectory: string,
  currentVersion: number,
): Promise<number> {
  const mediaDirectory = path.join(storageDirectory, MEDIA_DIRECTORY);
  const catalogues = await Promise.all([
    readCatalogueVersion(storageDirectory, currentVersion),
    readCatalogueVersion(storageDirectory, currentVersion - 1).catch(ignoreMissingFile),
  ]);
  const retainedPaths = new Set(
    catalogues
      .flatMap((catalogue) => catalogue?.sentences ?? [])
      .map(({ audioKey }) => path.join(mediaDirectory, audioKey)),
  );

  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  const unusedPaths = entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((filePath) => !retainedPaths.has(filePath));

  for (const filePath of unusedPaths) {
    await rm(filePath);
    const parentDirectory = path.dirname(filePath);
    if ((await readdir(parentDirectory)).length === 0) await rmdir(parentDirectory);
  }
  return unusedPaths.length;
}
