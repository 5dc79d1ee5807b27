import type { Services } from '@/services';

import type { TestApp } from './TestApp';

/** `kill`: no operation settles again. `full`: every write rejects, and deletions still work. */
export type WriteFault = 'kill' | 'full';

/** Wraps the storage and files of `app`. The fault starts at write `faultIndex` after `armFault`. */
export function injectWriteFault(
  { files, storage }: TestApp,
  fault: WriteFault,
  faultIndex: number,
) {
  const operationNames: string[] = [];
  let isArmed = false;

  function runWrite(operationName: string, write: () => Promise<void>): Promise<void> {
    if (!isArmed) return write();
    operationNames.push(operationName);
    if (operationNames.length <= faultIndex) return write();
    if (fault === 'kill') return new Promise(() => {});
    return operationName.startsWith('delete') ? write() : Promise.reject(new Error('disk is full'));
  }

  const services: Pick<Services, 'files' | 'storage'> = {
    storage: {
      getItem: (key) => storage.getItem(key),
      getAllKeys: () => storage.getAllKeys(),
      setItem: (key, value) => runWrite(key, () => storage.setItem(key, value)),
      multiRemove: (keys) => runWrite('deleteKeys', () => storage.multiRemove(keys)),
    },
    files: {
      getAvailableBytes: () => files.getAvailableBytes(),
      getFileUri: (path) => files.getFileUri(path),
      listDirectories: () => files.listDirectories(),
      readFile: (path) => files.readFile(path),
      createDirectory: (name) => runWrite('createDirectory', () => files.createDirectory(name)),
      deleteDirectory: (name) => runWrite('deleteDirectory', () => files.deleteDirectory(name)),
      downloadFile: (...parameters) =>
        runWrite('downloadFile', () => files.downloadFile(...parameters)),
    },
  };
  return {
    services,
    operationNames,
    armFault: () => {
      isArmed = true;
    },
  };
}
