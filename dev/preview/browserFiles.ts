import type { FileService } from '@/services/files';
import { createStore, delMany, entries, set } from 'idb-keyval';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

/** expo-file-system's web build is a stub, so the preview keeps files as blobs in IndexedDB. */
export function createBrowserFiles(): FileService {
  const store = createStore('hanmadi-files', 'files');
  // Mirrors the store, because getFileUri is synchronous. Launch fills it through listDirectories.
  const blobsByPath = new Map<string, Blob>();

  function getBlob(path: string): Blob {
    return blobsByPath.get(path) ?? new Blob();
  }

  return {
    async getAvailableBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async listDirectories() {
      for (const [path, blob] of await entries<string, Blob>(store)) blobsByPath.set(path, blob);
      const pathsByDirectory = groupBy([...blobsByPath.keys()], (path) => path.split('/')[0]);
      return Object.entries(pathsByDirectory).map(([name, paths]) => ({
        name,
        byteCount: sumBy(paths, (path) => getBlob(path).size),
      }));
    },
    // A directory exists only as the prefix of its files' paths.
    createDirectory: () => Promise.resolve(),
    async deleteDirectory(name) {
      const paths = [...blobsByPath.keys()].filter((path) => path.startsWith(`${name}/`));
      paths.forEach((path) => blobsByPath.delete(path));
      await delMany(paths, store);
    },
    async downloadFile(url, path, signal) {
      const response = await fetch(url, { signal, cache: 'no-store' });
      if (!response.ok) throw new Error(`${url} responded with status ${response.status}`);
      const blob = await response.blob();
      blobsByPath.set(path, blob);
      await set(path, blob, store);
    },
    readFile: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    getFileUri: memoize((path: string) => URL.createObjectURL(getBlob(path))),
  };
}
