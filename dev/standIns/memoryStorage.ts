import appConfig from '@/app.json';
import type { KeyValueStorage } from '@/services/storage';

/** Android's CursorWindow cannot read a larger row. */
const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

function readConfiguredCapacityBytes(): number {
  const plugin = appConfig.expo.plugins.find(([name]) => name === './plugins/withAsyncStorageSize');
  const { sizeInMegabytes } = plugin?.[1] as { sizeInMegabytes: number };
  return sizeInMegabytes * 1024 * 1024;
}

/** AsyncStorage in memory, with Android's row limit and the total that app.json configures. */
export class MemoryStorage implements KeyValueStorage {
  capacityBytes = readConfiguredCapacityBytes();
  usedBytes = 0;
  // Buffers keep stored values out of the JavaScript heap, as native storage does.
  private readonly values = new Map<string, Buffer>();

  async getItem(key: string): Promise<string | null> {
    const value = this.values.get(key);
    if (value && value.length > ANDROID_ROW_LIMIT_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    }
    return value?.toString() ?? null;
  }

  async setItem(key: string, text: string): Promise<void> {
    const value = Buffer.from(text);
    const newUsedBytes = this.usedBytes - this.getValueSize(key) + value.length;
    if (newUsedBytes > this.capacityBytes) throw new Error(`database or disk is full: ${key}`);
    this.usedBytes = newUsedBytes;
    this.values.set(key, value);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.usedBytes -= this.getValueSize(key);
      this.values.delete(key);
    }
  }

  private getValueSize(key: string): number {
    return this.values.get(key)?.length ?? 0;
  }
}
