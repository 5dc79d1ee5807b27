import type { AudioMode, RecordingOptions } from 'expo-audio';

import { phone } from './fakePhone';

type Source = { uri: string };

function enqueueCall<Result>(call: () => Result) {
  return phone.audio.enqueueCall(call);
}

/** The mocked Expo modules, each backed by the current test's phone. */
export const expoModules = {
  audio: {
    RecordingPresets: { HIGH_QUALITY: {} },
    AudioModule: {
      AudioRecorder: jest.fn((options: RecordingOptions) =>
        phone.microphone.createRecorder(options),
      ),
    },
    createAudioPlayer: jest.fn(() => phone.player),
    setAudioModeAsync: (mode: AudioMode) => enqueueCall(() => (phone.audio.mode = mode)),
    setIsAudioActiveAsync: (isActive: boolean) =>
      enqueueCall(() => phone.audio.setEnabled(isActive)),
    preload: ({ uri }: Source) => enqueueCall(() => phone.audio.preloadUri(uri)),
    clearPreloadedSource: ({ uri }: Source) =>
      enqueueCall(() => phone.audio.preloadedItems.delete(uri)),
    clearAllPreloadedSources: () => enqueueCall(() => phone.audio.preloadedItems.clear()),
    getRecordingPermissionsAsync: () => enqueueCall(() => phone.microphone.getPermission()),
    requestRecordingPermissionsAsync: () => enqueueCall(() => phone.microphone.requestPermission()),
  },
  haptics: {
    impactAsync: async (style: string) => phone.haptics.push(`impact ${style}`),
    performAndroidHapticsAsync: async (type: string) => phone.haptics.push(`system ${type}`),
  },
  keepAwake: {
    activateKeepAwakeAsync: async (tag: string) => phone.keepAwakeTags.add(tag),
    deactivateKeepAwake: async (tag: string) => phone.keepAwakeTags.delete(tag),
  },
  localization: {
    getCalendars: jest.fn(() => [{ timeZone: 'Asia/Seoul' }]),
    useLocales: () => phone.languageCodes.map((languageCode) => ({ languageCode })),
  },
  network: {
    getNetworkStateAsync: jest.fn(async () => ({ isConnected: phone.isConnected })),
    addNetworkStateListener: (listener: () => void) => phone.subscribe('network', listener),
  },
};
