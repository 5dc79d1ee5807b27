import { Directory, File, Paths } from 'expo-file-system';

import { createFileService, deleteRecordingFiles } from './files';

// Expo's own in-memory mock answers a download with the body `mock:<url>`.
const CLIP_URL = 'https://api.test/0.mp3';

const files = createFileService();

async function downloadClip(signal = new AbortController().signal) {
  await files.createDirectory('ab');
  await files.downloadFile(CLIP_URL, 'ab/0.mp3', signal);
}

afterEach(() => Paths.document.list().forEach((entry) => entry.delete()));

test('files live in the document directory, which the system does not purge', () => {
  expect(files.getFileUri('ab/0.mp3')).toBe('file:///mock/document/downloads/ab/0.mp3');
});

test('reports the available disk space in bytes', async () => {
  expect(await files.getAvailableBytes()).toBe(500_000_000);
});

test('lists no directory before the first download', async () => {
  expect(await files.listDirectories()).toEqual([]);
});

test('a downloaded file can be read back', async () => {
  await downloadClip();

  expect(Buffer.from(await files.readFile('ab/0.mp3')).toString()).toBe(`mock:${CLIP_URL}`);
});

test('lists each directory with its size, and no loose file', async () => {
  jest.useRealTimers();
  await downloadClip();
  new File(Paths.document, 'downloads', 'loose.txt').create();

  expect(await files.listDirectories()).toEqual([{ name: 'ab', byteCount: 27 }]);
});

test('an aborted download rejects', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(downloadClip(controller.signal)).rejects.toMatchObject({ name: 'AbortError' });
});

test('deletes a directory with its files', async () => {
  await downloadClip();

  await files.deleteDirectory('ab');

  expect(await files.listDirectories()).toEqual([]);
});

test('deleting a missing directory does nothing', async () => {
  await expect(files.deleteDirectory('missing')).resolves.toBeUndefined();
});

test('deleteRecordingFiles leaves the rest of the cache', async () => {
  for (const name of ['ExpoAudio', 'Audio', 'Fonts']) new Directory(Paths.cache, name).create();

  await deleteRecordingFiles();

  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['Fonts']);
});
