import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import writeFileAtomic from 'write-file-atomic';

import type { Catalogue, Manifest } from '@/types/catalogue';

import { ignoreMissingFile } from '../errors';
import {
  getCatalogueFile,
  MANIFEST_FILE,
  STATIC_CATALOGUE_FILE,
  VERSIONS_DIRECTORY,
} from './layout';

const compressWithGzip = promisify(gzip);

/**
 * Makes `catalogue` the served version. Replacing the manifest is the commit point: a process
 * killed before it leaves the server on the previous version.
 */
export async function writeCatalogueVersion(
  storageDirectory: string,
  catalogue: Catalogue,
): Promise<void> {
  const manifest: Manifest = { version: catalogue.version };
  const cataloguePath = path.join(storageDirectory, getCatalogueFile(catalogue.version));
  const json = JSON.stringify(catalogue);

  await mkdir(path.dirname(cataloguePath), { recursive: true });
  await writeFileAtomic(cataloguePath, json);
  await writeFileAtomic(`${cataloguePath}.gz`, await compressWithGzip(json, { level: 9 }));
  await syncStaticCatalogue(storageDirectory, catalogue.version);
  await writeFileAtomic(path.join(storageDirectory, MANIFEST_FILE), JSON.stringify(manifest));
}

/** Copies `version` to the static hosts' paths. An identical copy is kept, and so is its ETag. */
export async function syncStaticCatalogue(
  storageDirectory: string,
  version: number,
): Promise<void> {
  for (const suffix of ['', '.gz']) {
    const staticPath = path.join(storageDirectory, STATIC_CATALOGUE_FILE + suffix);
    const expected = await readFile(
      path.join(storageDirectory, getCatalogueFile(version) + suffix),
    );
    const actual = await readFile(staticPath).catch(ignoreMissingFile);
    if (!actual?.equals(expected)) await writeFileAtomic(staticPath, expected);
  }
}

export async function deleteVersionsBefore(
  storageDirectory: string,
  version: number,
): Promise<void> {
  const versionsDirectory = path.join(storageDirectory, VERSIONS_DIRECTORY);
  for (const fileName of await readdir(versionsDirectory)) {
    if (Number.parseInt(fileName, 10) < version) await rm(path.join(versionsDirectory, fileName));
  }
}
