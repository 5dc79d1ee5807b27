import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { type Catalogue, type Manifest, manifestSchema } from '@/types/catalogue';

import { ignoreMissingFile } from '../errors';
import { getCatalogueFile, MANIFEST_FILE } from './layout';

/** Resolves to `undefined` when nothing has been published to `storageDirectory`. */
export async function readManifest(storageDirectory: string): Promise<Manifest | undefined> {
  const manifestPath = path.join(storageDirectory, MANIFEST_FILE);
  const text = await readFile(manifestPath, 'utf8').catch(ignoreMissingFile);
  if (text === undefined) return undefined;

  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch (cause) {
    const excerpt = JSON.stringify(text.slice(0, 80));
    throw new Error(`${manifestPath} must contain {"version":N}, received ${excerpt}`, { cause });
  }
}

export async function readCatalogueVersion(
  storageDirectory: string,
  version: number,
): Promise<Catalogue> {
  const cataloguePath = path.join(storageDirectory, getCatalogueFile(version));
  return JSON.parse(await readFile(cataloguePath, 'utf8')) as Catalogue;
}

/** Reads the catalogue that the manifest names, if there is a manifest. */
export async function readCurrentCatalogue(
  storageDirectory: string,
): Promise<Catalogue | undefined> {
  const manifest = await readManifest(storageDirectory);
  return manifest && readCatalogueVersion(storageDirectory, manifest.version);
}
