import { setAudioModeAsync } from 'expo-audio';

/** Always passes the whole mode, because the native side resets omitted fields. */
export function applyAudioMode(purpose: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    shouldRouteThroughEarpiece: false,
    interruptionMode: 'doNotMix',
    allowsRecording: purpose === 'recording',
  });
}
