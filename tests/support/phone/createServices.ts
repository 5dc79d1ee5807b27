import { nodeCrypto } from '@/dev/standIns/nodeCrypto';
import type { Services } from '@/services';
import { createAudioService } from '@/services/audio';
import { deviceService } from '@/services/device';
import { createNativeRecorder, createRecorderService } from '@/services/recorder';

import { phone } from './fakePhone';

let randomValueCount = 0;

beforeEach(() => {
  randomValueCount = 0;
});

/** The real audio, recorder and device services. The salt is fixed, and so are the daily picks. */
export function createServices(): Services {
  return {
    api: phone.backend,
    audio: createAudioService(),
    crypto: { ...nodeCrypto, createRandomHex: async () => (randomValueCount += 1).toString(16) },
    device: deviceService,
    files: phone.files,
    recorder: createRecorderService(createNativeRecorder, async () =>
      phone.microphone.recordingFiles.clear(),
    ),
    storage: phone.storage,
  };
}
