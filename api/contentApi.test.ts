import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';

import { MAX_CATALOGUE_BYTES } from '@/types/catalogue';

import { CatalogueSizeError, createContentApi } from './contentApi';

// The production server never sends these responses.
const server = createServer();

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

function createApi(sendResponse: RequestListener) {
  server.removeAllListeners('request').on('request', sendResponse);
  return createContentApi(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
}

test('requires a base URL', () => {
  expect(() => createContentApi(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});

test.each(['', '{}', '{"version":', '{"version":"2"}', '{"version":-1}'])(
  'rejects the manifest body %j',
  async (body) => {
    const api = createApi((_request, response) => response.end(body));

    await expect(api.fetchManifest()).rejects.toMatchObject({ name: 'ZodError' });
  },
);

test('refuses an oversized Content-Length without waiting for the body', async () => {
  const api = createApi((_request, response) =>
    response
      .writeHead(200, { 'content-length': MAX_CATALOGUE_BYTES + 1 })
      .write('{'.padEnd(100_000)),
  );

  await expect(api.fetchCatalogue(jest.fn())).rejects.toThrow(CatalogueSizeError);
});

test('refuses a catalogue that exceeds the limit once decompressed', async () => {
  const body = gzipSync(Buffer.alloc(MAX_CATALOGUE_BYTES + 1, ' '));
  const api = createApi((_request, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(body),
  );

  await expect(api.fetchCatalogue(jest.fn())).rejects.toThrow(CatalogueSizeError);
});

test.each([
  ['d-1/00.mp3', '/v1/media/d-1/00.mp3'],
  ['a b/?#%.mp3', '/v1/media/a%20b/%3F%23%25.mp3'],
  ['../../health', '/v1/media/..%2F..%2Fhealth'],
  ['..\\health', '/v1/media/..%5Chealth'],
  ['%2e%2e/health', '/v1/media/%252e%252e/health'],
])('keeps audio key %s under /media', (audioKey, expectedPath) => {
  const mediaUrl = createContentApi('https://api.test/v1/').getMediaUrl(audioKey);

  expect(new URL(mediaUrl).pathname).toBe(expectedPath);
});
