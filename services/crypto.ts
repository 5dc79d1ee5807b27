import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytesAsync } from 'expo-crypto';

const RANDOM_BYTE_COUNT = 16;

export interface CryptoService {
  createRandomHex: () => Promise<string>;
  computeSha256: (text: string) => Promise<string>;
}

export const cryptoService: CryptoService = {
  async createRandomHex() {
    const bytes = await getRandomBytesAsync(RANDOM_BYTE_COUNT);
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
