import { createHash, randomBytes } from 'node:crypto';

import type { CryptoService } from '@/services/crypto';

export const nodeCrypto: CryptoService = {
  createRandomHex: async () => randomBytes(16).toString('hex'),
  computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
};
