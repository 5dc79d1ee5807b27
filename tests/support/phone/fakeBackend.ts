import type { ContentApi } from '@/api/contentApi';
import { readFixtureCatalogue, readFixtureMedia } from '@/dev/fixture/readFixture';

const MEDIA_URL_PREFIX = 'https://api.test/media/';
const STATED_DURATION_MS = 1500;

/** One stated duration keeps expected pause lengths independent of the fixture's voices. */
function createCatalogue() {
  const catalogue = readFixtureCatalogue();
  for (const sentence of catalogue.sentences) sentence.durationMs = STATED_DURATION_MS;
  return catalogue;
}

/** The content API over the fixture, without sockets, so that it works under fake timers. */
export class FakeBackend implements ContentApi {
  catalogue = createCatalogue();
  isReachable = true;
  mediaLatencyMs = 0;
  /** `manifest`, `catalogue` or the id of a clip's sentence, for each request in order. */
  readonly requests: string[] = [];
  /** The sentence id of each downloaded body. */
  readonly sentenceIdsByBody = new WeakMap<Uint8Array, string>();
  /** These requests get no response until they are aborted or `dropConnections` is called. */
  stalledRequests: string[] = [];
  private readonly stalledRejections: (() => void)[] = [];

  async fetchManifest() {
    await this.sendRequest('manifest');
    return { version: this.catalogue.version };
  }

  async fetchCatalogue() {
    await this.sendRequest('catalogue');
    return JSON.parse(JSON.stringify(this.catalogue));
  }

  getMediaUrl(audioKey: string) {
    return MEDIA_URL_PREFIX + audioKey;
  }

  findSentence(url: string) {
    return this.catalogue.sentences.find(({ audioKey }) => this.getMediaUrl(audioKey) === url)!;
  }

  async fetchMedia(url: string, signal: AbortSignal) {
    const { id, audioKey } = this.findSentence(url);
    await this.sendRequest(id, signal);
    const body = readFixtureMedia(audioKey);
    this.sentenceIdsByBody.set(body, id);
    return body;
  }

  dropConnections() {
    this.stalledRejections.splice(0).forEach((rejectRequest) => rejectRequest());
  }

  private async sendRequest(name: string, signal?: AbortSignal) {
    this.requests.push(name);
    if (!this.isReachable) throw new Error(`request for ${name} failed`);
    if (!this.stalledRequests.includes(name)) return;
    await new Promise((_resolve, reject) => {
      const rejectRequest = () => reject(new Error(`request for ${name} was interrupted`));
      this.stalledRejections.push(rejectRequest);
      signal?.addEventListener('abort', rejectRequest);
    });
  }
}
