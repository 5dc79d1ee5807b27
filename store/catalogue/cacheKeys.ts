import type { CatalogueMeta } from '@/types/records';

export const META_KEY = 'catalogueMeta';
export const CACHE_KEY_PREFIX = 'catalogue:';

export type CacheVersion = Pick<CatalogueMeta, 'version' | 'revision'>;

export function createVersionPrefix({ version, revision }: CacheVersion): string {
  return `${CACHE_KEY_PREFIX}${version}:r${revision}:`;
}

export function createIndexKey(cacheVersion: CacheVersion, partIndex: number): string {
  return `${createVersionPrefix(cacheVersion)}index:${partIndex}`;
}

export function createShardKey(cacheVersion: CacheVersion, shardIndex: number): string {
  return `${createVersionPrefix(cacheVersion)}sentences:${shardIndex}`;
}
