import { runExpo } from '@/dev/assets/runExpo';
import easConfig from '@/eas.json';
import { createTemporaryDirectory } from '@/tests/backend/temporaryDirectory';

async function loadConfig(profileName, apiUrl) {
  const environment = { ...easConfig.build[profileName].env, EXPO_PUBLIC_API_URL: apiUrl };
  return JSON.parse(await runExpo(['config', '--json'], environment));
}

test.each([
  ['production', ''],
  ['production', 'http://content.example.com'],
  ['production', 'https://'],
  ['preview', 'content.example.com'],
])('the %s profile rejects the API URL "%s"', async (profileName, apiUrl) => {
  await expect(loadConfig(profileName, apiUrl)).rejects.toThrow(
    `EXPO_PUBLIC_API_URL must be an https:// URL in a production or preview build, received "${apiUrl}"`,
  );
});

test.each([
  ['production', 'https://content.example.com/hanmadi'],
  ['development', 'http://localhost:4000'],
])('the %s profile accepts the API URL "%s"', async (profileName, apiUrl) => {
  await expect(loadConfig(profileName, apiUrl)).resolves.toMatchObject({ name: 'Hanmadi' });
});

test('a release bundle built without EAS also requires an HTTPS API URL', async () => {
  const args = ['export', '--platform', 'android', '--output-dir', createTemporaryDirectory()];

  await expect(runExpo(args, { EXPO_PUBLIC_API_URL: '' })).rejects.toThrow(
    'EXPO_PUBLIC_API_URL must be an https:// URL',
  );
});
