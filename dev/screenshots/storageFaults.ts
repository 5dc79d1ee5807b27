import type { Page } from '@playwright/test';

interface StorageFault {
  /** `get` takes the key as its first argument, and `put` as its second. */
  method: 'get' | 'put';
  keyPart: string;
  kind: 'error' | 'hang';
}

function patchObjectStore({ method, keyPart, kind }: StorageFault): void {
  IDBObjectStore.prototype[method] = new Proxy(IDBObjectStore.prototype[method], {
    apply(target, store, parameters: unknown[]) {
      if (!String(parameters.at(-1)).includes(keyPart)) {
        return Reflect.apply(target, store, parameters);
      }
      if (kind === 'error') throw new Error(`injected ${method} fault for ${keyPart}`);
      return {};
    },
  });
}

/** Breaks the preview's IndexedDB for some keys, now and after a reload. */
export async function injectStorageFault(page: Page, fault: StorageFault): Promise<void> {
  await page.addInitScript(patchObjectStore, fault);
  await page.evaluate(patchObjectStore, fault);
}
