import AsyncStorage from '@react-native-async-storage/async-storage';

import { createContentApi, type ContentApi } from '@/api/contentApi';

import { createAudioService, type AudioService } from './audio';
import { cryptoService, type CryptoService } from './crypto';
import { deviceService, type DeviceService } from './device';
import { createFileService, deleteRecordingFiles, type FileService } from './files';
import { createNativeRecorder, createRecorderService, type RecorderService } from './recorder';
import type { KeyValueStorage } from './storage';

/** Everything outside JavaScript that the store uses. An entry point hands these to `App`. */
export interface Services {
  api: ContentApi;
  audio: AudioService;
  crypto: CryptoService;
  device: DeviceService;
  files: FileService;
  recorder: RecorderService;
  storage: KeyValueStorage;
}

export function createNativeServices(apiUrl: string | undefined): Services {
  return {
    api: createContentApi(apiUrl),
    audio: createAudioService(),
    crypto: cryptoService,
    device: deviceService,
    files: createFileService(),
    recorder: createRecorderService(createNativeRecorder, deleteRecordingFiles),
    storage: AsyncStorage,
  };
}
