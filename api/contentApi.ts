import { create as createAxiosClient } from 'axios';

import { rawCatalogueSchema, type RawCatalogue } from '@/domain/catalogueValidation';
import { exceedsUtf8Size } from '@/domain/textSize';
import { manifestSchema, MAX_CATALOGUE_BYTES, type Manifest } from '@/types/catalogue';

const MANIFEST_TIMEOUT_MS = 10_000;
// On Android the timeout covers the whole transfer, not idle time.
const CATALOGUE_TIMEOUT_MS = 5 * 60_000;

export class CatalogueSizeError extends Error {
  constructor() {
    super(`catalogue must be at most ${MAX_CATALOGUE_BYTES} bytes`);
  }
}

interface TransferProgress {
  loadedBytes: number;
  /** Null when the platform hides the length of a compressed response. */
  totalBytes: number | null;
}

export interface ContentApi {
  fetchManifest: () => Promise<Manifest>;
  fetchCatalogue: (onProgress: (progress: TransferProgress) => void) => Promise<RawCatalogue>;
  getMediaUrl: (audioKey: string) => string;
}

/** Percent-encodes `audioKey`. Slashes stay, unless a dot segment would then leave `/media`. */
function encodeAudioKey(audioKey: string): string {
  const segments = audioKey.split('/');
  return segments.map(encodeURIComponent).join(segments.includes('..') ? '%2F' : '/');
}

export function createContentApi(baseUrl: string | undefined): ContentApi {
  if (!baseUrl) throw new Error(`EXPO_PUBLIC_API_URL must be the API's URL, received ${baseUrl}`);
  // React Native's XMLHttpRequest stores and sends cookies unless withCredentials is false.
  const client = createAxiosClient({ baseURL: baseUrl, withCredentials: false });

  return {
    async fetchManifest() {
      const response = await client.get<unknown>('/catalogue/manifest', {
        timeout: MANIFEST_TIMEOUT_MS,
      });
      return manifestSchema.parse(response.data);
    },

    async fetchCatalogue(onProgress) {
      const sizeLimitController = new AbortController();
      try {
        const response = await client.get<string>('/catalogue', {
          timeout: CATALOGUE_TIMEOUT_MS,
          responseType: 'text',
          signal: sizeLimitController.signal,
          onDownloadProgress({ loaded, total }) {
            if (Math.max(loaded, total ?? 0) > MAX_CATALOGUE_BYTES) sizeLimitController.abort();
            onProgress({ loadedBytes: loaded, totalBytes: total ?? null });
          },
        });
        if (exceedsUtf8Size(response.data, MAX_CATALOGUE_BYTES)) throw new CatalogueSizeError();
        return rawCatalogueSchema.parse(JSON.parse(response.data));
      } catch (error) {
        throw sizeLimitController.signal.aborted ? new CatalogueSizeError() : error;
      }
    },

    getMediaUrl: (audioKey) => client.getUri({ url: `/media/${encodeAudioKey(audioKey)}` }),
  };
}
