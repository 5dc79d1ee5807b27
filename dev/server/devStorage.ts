import { cp } from 'node:fs/promises';
import path from 'node:path';

import { replaceCatalogueVersion } from '@/backend/publisher/buildCatalogue';
import { diffCatalogues, hasChanges } from '@/backend/publisher/diffCatalogues';
import { MEDIA_DIRECTORY } from '@/backend/storage/layout';
import { readCurrentCatalogue } from '@/backend/storage/readStorage';
import { deleteVersionsBefore, writeCatalogueVersion } from '@/backend/storage/writeStorage';
import type { Catalogue } from '@/types/catalogue';

import { FIXTURE_STORAGE_DIRECTORY } from '../fixture/readFixture';

/**
 * Stores the fixture's clips, and `catalogue` under a higher version if its content changed.
 * The version is the Unix time in seconds, so it also rises after the cache has been deleted.
 */
export async function updateDevStorage(
  storageDirectory: string,
  catalogue: Catalogue,
): Promise<void> {
  await cp(
    path.join(FIXTURE_STORAGE_DIRECTORY, MEDIA_DIRECTORY),
    path.join(storageDirectory, MEDIA_DIRECTORY),
    { recursive: true },
  );

  const currentCatalogue = await readCurrentCatalogue(storageDirectory);
  if (!hasChanges(diffCatalogues(currentCatalogue, catalogue))) return;

  const version = Math.max(Math.floor(Date.now() / 1000), (currentCatalogue?.version ?? 0) + 1);
  await writeCatalogueVersion(storageDirectory, replaceCatalogueVersion(catalogue, version));
  await deleteVersionsBefore(storageDirectory, version);
}
