import { Directory, File, Paths } from 'expo-file-system';
import chunk from 'lodash/chunk';

const SIZE_BATCH_LENGTH = 20;

interface DirectorySize {
  name: string;
  byteCount: number;
}

/** Primitive file operations. Every name and path is relative to the downloads directory. */
export interface FileService {
  getAvailableBytes: () => Promise<number>;
  listDirectories: () => Promise<DirectorySize[]>;
  createDirectory: (name: string) => Promise<void>;
  /** Does nothing when the directory is missing. */
  deleteDirectory: (name: string) => Promise<void>;
  /** Rejects on a non-2xx status, and may then leave a partial file. */
  downloadFile: (url: string, path: string, signal: AbortSignal) => Promise<void>;
  readFile: (path: string) => Promise<Uint8Array>;
  getFileUri: (path: string) => string;
}

function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export function createFileService(): FileService {
  // The operating system may purge Paths.cache.
  const rootDirectory = new Directory(Paths.document, 'downloads');

  return {
    getAvailableBytes: async () => Paths.availableDiskSpace,
    async listDirectories() {
      if (!rootDirectory.exists) return [];
      const directories = rootDirectory.list().filter((entry) => entry instanceof Directory);
      const sizes: DirectorySize[] = [];
      for (const batch of chunk(directories, SIZE_BATCH_LENGTH)) {
        // `size` walks a directory synchronously, so the first screen renders between batches.
        await new Promise((resolve) => setTimeout(resolve));
        const presentDirectories = batch.filter((directory) => directory.exists);
        sizes.push(...presentDirectories.map(({ name, size }) => ({ name, byteCount: size ?? 0 })));
      }
      return sizes;
    },
    createDirectory: async (name) =>
      new Directory(rootDirectory, name).create({ intermediates: true }),
    deleteDirectory: async (name) => deleteIfPresent(new Directory(rootDirectory, name)),
    async downloadFile(url, path, signal) {
      await File.downloadFileAsync(url, new File(rootDirectory, path), { signal });
    },
    readFile: (path) => new File(rootDirectory, path).bytes(),
    getFileUri: (path) => new File(rootDirectory, path).uri,
  };
}

/** expo-audio records into these cache directories on iOS and Android respectively. */
const RECORDING_DIRECTORY_NAMES = ['ExpoAudio', 'Audio'];

export async function deleteRecordingFiles(): Promise<void> {
  for (const name of RECORDING_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
}
