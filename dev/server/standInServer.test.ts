import { sendRequest } from '@/tests/backend/sendRequest';
import { waitUntil } from '@/tests/backend/waitUntil';

import { type StandInServer, startStandInServer } from './standInServer';
import { readFixtureCatalogue, readFixtureMedia } from '../fixture/readFixture';

const { audioKey } = readFixtureCatalogue().sentences[0]!;
const CLIP = readFixtureMedia(audioKey);
const CLIP_URL = `/media/${audioKey}`;

let server: StandInServer;

beforeEach(async () => {
  server = await startStandInServer();
});
afterEach(() => server.close());

async function requestStatuses(paths: string[]) {
  const statuses = [];
  for (const path of paths) statuses.push((await sendRequest(server.url, path)).status);
  return statuses;
}

test('serves the fixture', async () => {
  expect((await sendRequest(server.url, CLIP_URL)).body).toEqual(CLIP);
});

test('records the method, URL and headers of a request', async () => {
  await sendRequest(server.url, '/catalogue?a=1', { method: 'HEAD', headers: { cookie: 'b=2' } });

  expect(server.requests).toMatchObject([
    { method: 'HEAD', url: '/catalogue?a=1', headers: { cookie: 'b=2' } },
  ]);
});

test('applies an error fault only to matching paths', async () => {
  server.setFaults([{ pathPrefix: '/media', kind: 'error' }]);

  expect(await requestStatuses([CLIP_URL, '/catalogue'])).toEqual([500, 200]);
});

test('serves skipCount matching requests before the fault starts', async () => {
  server.setFaults([{ pathPrefix: '/media', kind: 'error', skipCount: 2 }]);

  expect(await requestStatuses([CLIP_URL, '/health', CLIP_URL, CLIP_URL, CLIP_URL])).toEqual([
    200, 200, 200, 500, 500,
  ]);
});

test('restores normal service when the faults are cleared', async () => {
  server.setFaults([{ pathPrefix: '/', kind: 'error' }]);
  server.setFaults([]);

  expect(await requestStatuses([CLIP_URL])).toEqual([200]);
});

test('responds to an html fault with a login page that a browser may read', async () => {
  server.setFaults([{ pathPrefix: '/catalogue', kind: 'html' }]);

  expect(await sendRequest(server.url, '/catalogue')).toMatchObject({
    status: 200,
    text: expect.stringMatching(/^<!doctype html>/),
    headers: { 'content-type': 'text/html', 'access-control-allow-origin': '*' },
  });
});

test('drops the connection halfway through a file', async () => {
  server.setFaults([{ pathPrefix: '/media', kind: 'drop' }]);

  const response = await sendRequest(server.url, CLIP_URL, {
    headers: { connection: 'keep-alive' },
  });

  expect(response.isComplete).toBe(false);
  expect(response.body).toEqual(CLIP.subarray(0, CLIP.length / 2));
});

test('drops the connection halfway through the manifest', async () => {
  server.setFaults([{ pathPrefix: '/catalogue/manifest', kind: 'drop' }]);

  expect(await sendRequest(server.url, '/catalogue/manifest')).toMatchObject({
    isComplete: false,
    text: '{"vers',
  });
});

test('responds normally after a delay', async () => {
  server.setFaults([{ pathPrefix: '/', kind: 'delay', delayMs: 1 }]);

  expect((await sendRequest(server.url, '/catalogue/manifest')).text).toBe('{"version":1}');
});

test('aborts a request that is still delayed when the server closes', async () => {
  server.setFaults([{ pathPrefix: '/media', kind: 'delay', delayMs: 3_600_000 }]);
  const outcome = sendRequest(server.url, CLIP_URL).catch((error) => error.code);
  await waitUntil(() => server.requests.length === 1);

  await server.close();

  expect(await outcome).toBe('ECONNRESET');
});
