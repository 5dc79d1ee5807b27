import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories: string[] = [];

afterAll(() => {
  for (const directory of directories) rmSync(directory, { recursive: true, force: true });
});

/** Creates a directory that is deleted after the test file's last test. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'hanmadi-test-'));
  directories.push(directory);
  return directory;
}

/** Writes a file, with its parent directories, and returns its path. */
export function writeTestFile(
  directory: string,
  relativePath: string,
  data: string | Buffer,
): string {
  const filePath = path.join(directory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, data);
  return filePath;
}
