import { symlinkSync } from 'node:fs';
import path from 'node:path';

import { startTestServer, type TestServer } from '@/tests/backend/startTestServer';
import { writeTestFile } from '@/tests/backend/temporaryDirectory';

const CLIP_URL = '/media/d-1/s-1.mp3';
const NOT_FOUND = { status: 404, text: '{"error":"Not Found"}' };

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
  writeTestFile(server.storageDirectory, 'media/d-1/s-1.mp3', '0123456789');
  writeTestFile(server.storageDirectory, 'media/.hidden', 'private');
  writeTestFile(server.storageDirectory, 'media-private/private.txt', 'private');
  writeTestFile(server.storageDirectory, 'private.txt', 'private');
});

test('serves a clip as immutable audio', async () => {
  expect(await server.request(CLIP_URL)).toMatchObject({
    status: 200,
    text: '0123456789',
    headers: {
      'content-type': 'audio/mpeg',
      'accept-ranges': 'bytes',
      'cache-control': 'public, max-age=31536000, immutable',
    },
  });
});

test('responds to HEAD with the length and no body', async () => {
  expect(await server.request(CLIP_URL, { method: 'HEAD' })).toMatchObject({
    text: '',
    headers: { 'content-length': '10' },
  });
});

test('responds with 304 to the current ETag', async () => {
  const { etag } = (await server.request(CLIP_URL)).headers;

  expect((await server.request(CLIP_URL, { headers: { 'if-none-match': etag } })).status).toBe(304);
});

test.each([
  ['bytes=0-1', '01', 'bytes 0-1/10'],
  ['bytes=7-', '789', 'bytes 7-9/10'],
  ['bytes=-2', '89', 'bytes 8-9/10'],
  ['bytes=8-500', '89', 'bytes 8-9/10'],
])('serves the range %s', async (range, text, contentRange) => {
  expect(await server.request(CLIP_URL, { headers: { range } })).toMatchObject({
    status: 206,
    text,
    headers: { 'content-range': contentRange },
  });
});

test.each(['bytes=10-', 'bytes=5-2'])('responds with 416 to the range %s', async (range) => {
  expect(await server.request(CLIP_URL, { headers: { range } })).toMatchObject({
    status: 416,
    text: '{"error":"Range Not Satisfiable"}',
    headers: { 'content-range': 'bytes */10' },
  });
});

test.each(['items=0-1', 'bytes=0-1,5-6'])('ignores the unsupported range %s', async (range) => {
  expect(await server.request(CLIP_URL, { headers: { range } })).toMatchObject({
    status: 200,
    text: '0123456789',
  });
});

test.each([
  '../private.txt',
  '%2e%2e/private.txt',
  '..%2fprivate.txt',
  '%252e%252e%252fprivate.txt',
  '..%5cprivate.txt',
  'd-1/../../private.txt',
  '../media-private/private.txt',
])('responds with 404 to the traversal %s', async (audioKey) => {
  expect(await server.request(`/media/${audioKey}`)).toMatchObject(NOT_FOUND);
});

test.each([
  ['a missing clip', 'd-1/s-2.mp3'],
  ['the media directory', ''],
  ['a dialogue directory', 'd-1'],
  ['a path below a file', 'd-1/s-1.mp3/x'],
  ['a dotfile', '.hidden'],
  ['a NUL byte', 'd-1/s-1.mp3%00'],
  ['an overlong name', 'a'.repeat(300)],
])('responds with 404 to %s', async (_description, audioKey) => {
  expect(await server.request(`/media/${audioKey}`)).toMatchObject(NOT_FOUND);
});

test('responds with 404 to an absolute path', async () => {
  expect(await server.request(`/media/${server.storageDirectory}/private.txt`)).toMatchObject(
    NOT_FOUND,
  );
});

test.each([
  ['../private.txt', 'link'],
  ['../media-private', 'link/private.txt'],
  ['link', 'link'],
])('responds with 404 to a symbolic link to %s', async (target, audioKey) => {
  symlinkSync(target, path.join(server.storageDirectory, 'media/link'));

  expect(await server.request(`/media/${audioKey}`)).toMatchObject(NOT_FOUND);
});

test('serves a media directory that is itself a symbolic link', async () => {
  const linkedServer = await startTestServer();
  symlinkSync(
    path.join(server.storageDirectory, 'media'),
    path.join(linkedServer.storageDirectory, 'media'),
  );

  expect((await linkedServer.request(CLIP_URL)).text).toBe('0123456789');
});

test('responds with an uncacheable 404 on empty storage', async () => {
  const emptyServer = await startTestServer();

  expect(await emptyServer.request(CLIP_URL)).toMatchObject({
    ...NOT_FOUND,
    headers: { 'cache-control': 'no-store' },
  });
});
