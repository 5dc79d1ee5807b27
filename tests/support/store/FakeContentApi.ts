import type { ContentApi } from '@/api/contentApi';
import { rawCatalogueSchema } from '@/domain/catalogueValidation';

import { buildCatalogue } from './buildCatalogue';

/** Builds a 1,000-byte MPEG stream whose Info header declares that size. */
export function buildClip(): Buffer {
  const clip = Buffer.alloc(1000);
  clip.writeUInt16BE(0xfff3);
  clip.write('Info', 13);
  clip.writeUInt32BE(2, 17);
  clip.writeUInt32BE(clip.length, 21);
  return clip;
}

/** A transfer that ends only when `signal` aborts it. */
export function stallTransfer(_audioKey: string, signal: AbortSignal): Promise<Uint8Array> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );
}

/** Serves `catalogue` without sockets, so that tests can use fake timers. */
export class FakeContentApi implements ContentApi {
  catalogue = buildCatalogue();
  fetchManifest = jest.fn(async () => ({ version: this.catalogue.version }));
  fetchCatalogue = jest.fn(async () => rawCatalogueSchema.parse(this.catalogue));
  fetchClip = jest.fn(async (_audioKey: string, _signal: AbortSignal): Promise<Uint8Array> =>
    buildClip(),
  );
  getMediaUrl = (audioKey: string) => audioKey;
}
