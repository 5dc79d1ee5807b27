import type { DeviceService } from '@/services/device';

type Listener = (value: boolean) => void;

export class FakeDevice implements DeviceService {
  /** A fixed zone keeps tests independent of the computer's; undefined selects the computer's. */
  timeZone: string | undefined = 'Asia/Seoul';
  isOnline = true;
  hasOpenedAppSettings = false;
  private readonly connectivityListeners = new Set<Listener>();
  private readonly foregroundListeners = new Set<Listener>();

  async openAppSettings(): Promise<void> {
    this.hasOpenedAppSettings = true;
  }

  getChangedTimeZone(): string | undefined {
    return this.timeZone;
  }

  async checkIsOnline(): Promise<boolean> {
    return this.isOnline;
  }

  subscribeToConnectivity(listener: Listener): () => void {
    this.connectivityListeners.add(listener);
    return () => this.connectivityListeners.delete(listener);
  }

  subscribeToForeground(listener: Listener): () => void {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.connectivityListeners.forEach((listener) => listener(isOnline));
  }

  setForeground(isForeground: boolean): void {
    this.foregroundListeners.forEach((listener) => listener(isForeground));
  }
}
