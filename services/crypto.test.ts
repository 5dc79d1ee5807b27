import { cryptoService } from './crypto';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  getRandomBytesAsync: async (length: number) => Uint8Array.from({ length }, (_, index) => index),
  digestStringAsync: async (algorithm: string, text: string) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

test('createRandomHex encodes 16 bytes with two digits each', async () => {
  expect(await cryptoService.createRandomHex()).toBe('000102030405060708090a0b0c0d0e0f');
});

test('computeSha256 returns the hexadecimal digest', async () => {
  expect(await cryptoService.computeSha256('abc')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
