import { gunzipSync } from 'node:zlib';

import { startTestServer, type TestServer } from '@/tests/backend/startTestServer';
import { writeTestFile } from '@/tests/backend/temporaryDirectory';

import { writeCatalogueVersion } from '../storage/writeStorage';

const RECORDS = { dialogues: [], sentences: [], expressionNotes: [] };
const CATALOGUE_JSON = '{"version":12,"dialogues":[],"sentences":[],"expressionNotes":[]}';
const CONTENT_PATHS = ['/catalogue/manifest', '/catalogue'];

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
  await writeCatalogueVersion(server.storageDirectory, { version: 12, ...RECORDS });
});

test('serves a manifest that holds only the version', async () => {
  expect(await server.request('/catalogue/manifest')).toMatchObject({
    status: 200,
    text: '{"version":12}',
  });
});

test('serves the catalogue as JSON', async () => {
  expect(await server.request('/catalogue')).toMatchObject({
    text: CATALOGUE_JSON,
    headers: { 'content-type': 'application/json; charset=utf-8' },
  });
});

test('serves the gzip file to a client that accepts it', async () => {
  const response = await server.request('/catalogue', {
    headers: { 'accept-encoding': 'br, gzip' },
  });

  expect(response.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
  expect(gunzipSync(response.body).toString()).toBe(CATALOGUE_JSON);
});

test.each(CONTENT_PATHS)('requires caches to revalidate %s', async (path) => {
  expect((await server.request(path)).headers['cache-control']).toBe('no-cache');
});

test.each(CONTENT_PATHS)('responds with 304 to the current ETag of %s', async (path) => {
  const { etag } = (await server.request(path)).headers;

  const response = await server.request(path, { headers: { 'if-none-match': etag } });

  expect(response).toMatchObject({ status: 304, text: '' });
});

test.each(CONTENT_PATHS)('serves a new version of %s without a restart', async (path) => {
  const { etag } = (await server.request(path)).headers;
  await writeCatalogueVersion(server.storageDirectory, { version: 100, ...RECORDS });

  const response = await server.request(path, { headers: { 'if-none-match': etag } });

  expect(JSON.parse(response.text).version).toBe(100);
});

test('ignores a catalogue that the manifest does not name yet', async () => {
  await writeCatalogueVersion(server.storageDirectory, { version: 13, ...RECORDS });
  writeTestFile(server.storageDirectory, 'manifest.json', '{"version":12}');

  expect((await server.request('/catalogue')).text).toBe(CATALOGUE_JSON);
});

test('reports the served version on the health route', async () => {
  expect((await server.request('/health')).text).toBe('{"status":"ok","version":12}');
});

test.each([...CONTENT_PATHS, '/health'])(
  'responds with 503 to %s on empty storage',
  async (path) => {
    const emptyServer = await startTestServer();

    expect(await emptyServer.request(path)).toMatchObject({
      status: 503,
      text: '{"error":"Service Unavailable"}',
    });
  },
);

test('responds to a corrupt manifest with 500 and no path or stack trace', async () => {
  writeTestFile(server.storageDirectory, 'manifest.json', '{"vers');

  expect(await server.request('/catalogue')).toMatchObject({
    status: 500,
    text: '{"error":"Internal Server Error"}',
  });
});
