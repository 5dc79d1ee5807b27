import type { Download } from '@/types/records';

/** Returns a path relative to the downloads directory, whose absolute path changes on iOS. */
export function createClipPath(directoryName: string, clipIndex: number): string {
  return `${directoryName}/${clipIndex}.mp3`;
}

export function findClipPath(download: Download | undefined, audioKey: string): string | null {
  if (download?.state !== 'done') return null;
  const clipIndex = download.audioKeys.indexOf(audioKey);
  return clipIndex < 0 ? null : createClipPath(download.directoryName, clipIndex);
}
