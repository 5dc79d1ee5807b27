// Every path here is relative to the storage directory.

export const MANIFEST_FILE = 'manifest.json';
export const MEDIA_DIRECTORY = 'media';
export const VERSIONS_DIRECTORY = 'versions';
export const LOCK_DIRECTORY = '.publish.lock';

/** A copy of the current version for static hosts, which cannot select a file by the manifest. */
export const STATIC_CATALOGUE_FILE = 'catalogue.json';

export function getCatalogueFile(version: number): string {
  return `${VERSIONS_DIRECTORY}/${version}.json`;
}
