import { getCalendars } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, Linking } from 'react-native';

type Unsubscribe = () => void;

/** The phone's own state and settings. None of these calls sends a request. */
export interface DeviceService {
  openAppSettings: () => Promise<void>;
  /** The time zone if it differs from the one at launch. Otherwise `Date` is right, and faster. */
  getChangedTimeZone: () => string | undefined;
  checkIsOnline: () => Promise<boolean>;
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
  subscribeToForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

/** An undefined `isConnected` means unknown, which must not disable playback. */
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

function readTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}

const launchTimeZone = readTimeZone();

export const deviceService: DeviceService = {
  openAppSettings: () => Linking.openSettings(),

  getChangedTimeZone() {
    const timeZone = readTimeZone();
    return timeZone === launchTimeZone ? undefined : timeZone;
  },

  checkIsOnline: () => getNetworkStateAsync().then(isOnline, () => true),

  subscribeToConnectivity(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
