import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

/** On Android, `impactAsync` would drive the vibrator regardless of the touch-feedback setting. */
export function triggerLightHaptic(): void {
  const feedback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
      : impactAsync(ImpactFeedbackStyle.Light);
  feedback.catch(noop);
}
