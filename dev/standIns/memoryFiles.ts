import path from 'node:path';

import sumBy from 'lodash/sumBy';

import type { FileService } from '@/services/files';

type FetchBytes = (url: string, signal: AbortSignal) => Promise<Uint8Array>;

/** The primitive file operations in memory. Like Android, a failed transfer leaves its file. */
export class MemoryFiles implements FileService {
  availableBytes = 1024 ** 3;
  /** Directory name → file path → content. */
  readonly directories = new Map<string, Map<string, Uint8Array>>();

  constructor(private readonly fetchBytes: FetchBytes) {}

  async getAvailableBytes(): Promise<number> {
    return this.availableBytes;
  }

  async listDirectories(): Promise<{ name: string; byteCount: number }[]> {
    return [...this.directories].map(([name, files]) => ({
      name,
      byteCount: sumBy([...files.values()], 'length'),
    }));
  }

  async createDirectory(name: string): Promise<void> {
    this.directories.set(name, new Map());
  }

  async deleteDirectory(name: string): Promise<void> {
    this.directories.delete(name);
  }

  async downloadFile(url: string, filePath: string, signal: AbortSignal): Promise<void> {
    const directory = this.getParentDirectory(filePath);
    directory.set(filePath, new Uint8Array());
    directory.set(filePath, await this.fetchBytes(url, signal));
  }

  async readFile(filePath: string): Promise<Uint8Array> {
    const bytes = this.getParentDirectory(filePath).get(filePath);
    if (!bytes) throw new Error(`${filePath} does not exist`);
    return bytes;
  }

  getFileUri(filePath: string): string {
    return `file:///documents/downloads/${filePath}`;
  }

  listFilePaths(): string[] {
    return [...this.directories.values()].flatMap((files) => [...files.keys()]);
  }

  private getParentDirectory(filePath: string): Map<string, Uint8Array> {
    const directory = this.directories.get(path.posix.dirname(filePath));
    if (!directory) throw new Error(`the parent directory of ${filePath} does not exist`);
    return directory;
  }
}
