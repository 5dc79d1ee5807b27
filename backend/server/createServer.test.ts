import { FIXTURE_STORAGE_DIRECTORY } from '@/dev/fixture/readFixture';
import { startTestServer, type TestServer } from '@/tests/backend/startTestServer';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer(FIXTURE_STORAGE_DIRECTORY);
});

test.each(['POST', 'PUT', 'PATCH', 'DELETE', 'OPTIONS', 'TRACE', 'PROPFIND'])(
  'responds with 405 to %s',
  async (method) => {
    expect(await server.request('/catalogue', { method })).toMatchObject({
      status: 405,
      headers: { allow: 'GET, HEAD' },
    });
  },
);

test.each(['/', '/manifest.json', '/versions/1.json'])('responds with 404 to %s', async (path) => {
  expect(await server.request(path)).toMatchObject({ status: 404, text: '{"error":"Not Found"}' });
});

test('responds with 400 to invalid percent-encoding without echoing it', async () => {
  expect(await server.request('/media/%c0%ae')).toMatchObject({
    status: 400,
    text: '{"error":"Bad Request"}',
  });
});

test.each(['/catalogue/manifest', '/catalogue', '/media/missing.mp3'])(
  'allows any origin to read %s',
  async (path) => {
    expect((await server.request(path)).headers['access-control-allow-origin']).toBe('*');
  },
);

test('logs a request without its client address or headers', async () => {
  await server.request('/catalogue/manifest', { headers: { 'x-forwarded-for': '203.0.113.9' } });

  expect(JSON.parse(server.logLines[0]!).req).toEqual({
    method: 'GET',
    url: '/catalogue/manifest',
  });
  expect(server.logLines.join('')).not.toMatch(/127\.0\.0\.1|203\.0\.113\.9/);
});
