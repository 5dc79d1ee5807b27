import { readFixtureCatalogue } from '@/dev/fixture/readFixture';

const { sentences } = readFixtureCatalogue();

/** Runs in the page. Observes real audio elements and changes nothing about their playback. */
function observeAudioElements() {
  const responseUrlsByBlob = new WeakMap();
  const responseUrlsByObjectUrl = new Map();
  window.audioLog = { sounds: [], elements: [], maxConcurrentCount: 0 };

  const readBlob = Response.prototype.blob;
  Response.prototype.blob = async function () {
    const blob = await readBlob.call(this);
    responseUrlsByBlob.set(blob, this.url);
    return blob;
  };
  const { createObjectURL } = URL;
  URL.createObjectURL = (blob) => {
    const objectUrl = createObjectURL(blob);
    responseUrlsByObjectUrl.set(objectUrl, responseUrlsByBlob.get(blob));
    return objectUrl;
  };

  function logSound(element) {
    const log = window.audioLog;
    const sound = {
      url: responseUrlsByObjectUrl.get(element.src) ?? element.src,
      rate: element.playbackRate,
      preservesPitch: element.preservesPitch,
      hasEnded: false,
    };
    // Capturing runs first, before the app's own handler unloads the element.
    element.addEventListener('timeupdate', () => (sound.hasEnded ||= element.ended), true);
    log.sounds.push(sound);
    log.elements.push(element);
    log.maxConcurrentCount = Math.max(
      log.maxConcurrentCount,
      log.elements.filter(({ paused }) => !paused).length,
    );
  }

  window.Audio = new Proxy(window.Audio, {
    construct(NativeAudio, parameters) {
      const element = new NativeAudio(...parameters);
      element.addEventListener('playing', () => logSound(element), { once: true });
      return element;
    },
  });
}

/** A sentence is named by its index; `local` is a recording or a file read back from storage. */
function getSoundName(url) {
  if (url.includes('silence')) return 'silence';
  return sentences.find(({ audioKey }) => url.endsWith(audioKey))?.index ?? 'local';
}

export async function installAudioLog(page) {
  await page.addInitScript(observeAudioElements);

  async function listSounds() {
    const sounds = await page.evaluate(() => window.audioLog.sounds);
    return sounds.map(({ url, ...sound }) => ({ name: getSoundName(url), ...sound }));
  }

  return {
    listSounds,
    /** Waits until `count` sounds have started, and returns their names. */
    async waitForNames(count) {
      await page.waitForFunction((minCount) => window.audioLog.sounds.length >= minCount, count, {
        timeout: 60_000,
      });
      return (await listSounds()).slice(0, count).map(({ name }) => name);
    },
    countPlaying: () =>
      page.evaluate(() => window.audioLog.elements.filter(({ paused }) => !paused).length),
    getMaxConcurrentCount: () => page.evaluate(() => window.audioLog.maxConcurrentCount),
  };
}
