import { createPhoneCommand, createPreviewCommand } from './expoCommands';

const CONFIG = { lanAddress: '192.168.0.12', ports: { api: 4000, phone: 8081, preview: 8082 } };

test('gives the phone the API at the LAN address', () => {
  expect(createPhoneCommand(CONFIG).environment.EXPO_PUBLIC_API_URL).toBe(
    'http://192.168.0.12:4000',
  );
});

test('gives the preview the API at localhost', () => {
  expect(createPreviewCommand(CONFIG).environment.EXPO_PUBLIC_API_URL).toBe(
    'http://localhost:4000',
  );
});

test('targets Expo Go by default', () => {
  expect(createPhoneCommand(CONFIG).args).toEqual(['start', '--go', '--port', '8081']);
});

test('targets a development build with devClient', () => {
  expect(createPhoneCommand({ ...CONFIG, devClient: true }).args).toEqual([
    'start',
    '--dev-client',
    '--port',
    '8081',
  ]);
});
