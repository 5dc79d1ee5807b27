import { clearAllPreloadedSources, clearPreloadedSource, preload } from 'expo-audio';
import { Platform } from 'react-native';

interface AudioPreloader {
  /**
   * Returns true when playing `uri` consumes a preloaded item, which iOS does even if the item
   * failed. Android stores only complete files, and keeps them until they are cleared.
   */
  consumeItem: (uri: string) => boolean;
  /** Preloads `upcomingUris` and frees every other entry but `playingUri`. */
  update: (upcomingUris: string[], playingUri: string | null) => void;
  clear: () => void;
}

/** Failures are ignored: a clip that failed to preload is streamed, and reports its error then. */
export function createAudioPreloader(): AudioPreloader {
  const preloadedUris = new Set<string>();

  return {
    consumeItem: (uri) => Platform.OS === 'ios' && preloadedUris.delete(uri),

    update(upcomingUris, playingUri) {
      const unusedUris = [...preloadedUris].filter(
        (uri) => uri !== playingUri && !upcomingUris.includes(uri),
      );
      const newUris = upcomingUris.filter((uri) => !preloadedUris.has(uri));
      unusedUris.forEach((uri) => preloadedUris.delete(uri));
      newUris.forEach((uri) => preloadedUris.add(uri));
      void Promise.allSettled([
        ...unusedUris.map((uri) => clearPreloadedSource({ uri })),
        ...newUris.map((uri) => preload({ uri })),
      ]);
    },

    clear() {
      preloadedUris.clear();
      void Promise.allSettled([clearAllPreloadedSources()]);
    },
  };
}
