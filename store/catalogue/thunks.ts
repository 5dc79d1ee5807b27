import compact from 'lodash/compact';

import { CatalogueSizeError } from '@/api/contentApi';
import { refreshConnectivity } from '@/store/device/thunks';
import type { AppThunk } from '@/store/types';
import type { DialogueContent } from '@/types/content';
import type { CatalogueMeta } from '@/types/records';

import { readCatalogueIndex, readCatalogueMeta, readDialogueContents } from './cacheReader';
import { CacheWriteError, deleteUnreferencedKeys, writeCatalogue } from './cacheWriter';
import { selectDialoguesById } from './selectors';
import {
  cacheDamageDetected,
  catalogueLoaded,
  syncFailed,
  syncProgressed,
  syncStarted,
  type SyncFailure,
} from './slice';

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof CatalogueSizeError) return 'tooLarge';
  return error instanceof CacheWriteError ? 'storageFull' : 'unavailable';
}

/** A cache whose index failed to load still counts: its read may succeed later. */
function getCurrentMeta(): AppThunk<Promise<CatalogueMeta | null>> {
  return async (_dispatch, getState, { storage }) =>
    getState().catalogue.index?.meta ?? readCatalogueMeta(storage);
}

function pruneCache(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    try {
      await deleteUnreferencedKeys(storage, await dispatch(getCurrentMeta()));
    } catch {
      // The next sync deletes the same keys.
    }
  };
}

function loadMissingIndex(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    if (getState().catalogue.index) return;
    const index = await readCatalogueIndex(storage);
    if (index) dispatch(catalogueLoaded(index));
  };
}

function updateCatalogue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, storage }) => {
    const { version } = await api.fetchManifest();
    const { index, isDamaged } = getState().catalogue;
    const isUpdateNeeded =
      !index || version > index.meta.version || (isDamaged && version === index.meta.version);
    if (!isUpdateNeeded) return;

    const catalogue = await api.fetchCatalogue(({ loadedBytes, totalBytes }) => {
      const fraction = totalBytes && loadedBytes <= totalBytes ? loadedBytes / totalBytes : null;
      dispatch(syncProgressed({ phase: 'downloading', fraction, loadedBytes }));
    });
    if (catalogue.version !== version) {
      throw new Error(
        `catalogue version must be the manifest's ${version}, received ${catalogue.version}`,
      );
    }
    try {
      const meta = await dispatch(getCurrentMeta()).catch(() => null);
      const revision = (meta?.revision ?? 0) + 1;
      const newIndex = await writeCatalogue(storage, catalogue, revision, (fraction) =>
        dispatch(syncProgressed({ phase: 'saving', fraction })),
      );
      dispatch(catalogueLoaded(newIndex));
    } finally {
      await dispatch(pruneCache());
    }
  };
}

/** Replaces the cache when the server has a newer version. Any failure leaves the cache as it is. */
export function syncCatalogue(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { enqueueSync }) =>
    enqueueSync(async () => {
      dispatch(syncStarted());
      await dispatch(refreshConnectivity());
      await dispatch(loadMissingIndex());
      await dispatch(pruneCache());
      try {
        await dispatch(updateCatalogue());
      } catch (error) {
        dispatch(syncFailed(classifyFailure(error)));
      }
    });
}

/** Returns contents by dialogue id, refetching a damaged cache. Unavailable ids are absent. */
export function loadDialogueContents(
  dialogueIds: string[],
): AppThunk<Promise<Map<string, DialogueContent>>> {
  return async (dispatch, getState, { storage }) => {
    async function readContents(): Promise<{
      contents: Map<string, DialogueContent>;
      isComplete: boolean;
    }> {
      const { index } = getState().catalogue;
      if (!index) return { contents: new Map(), isComplete: true };
      const dialoguesById = selectDialoguesById(getState());
      const dialogues = compact(dialogueIds.map((dialogueId) => dialoguesById.get(dialogueId)));
      const contents = await readDialogueContents(storage, index.meta, dialogues);
      const wasCatalogueReplaced = getState().catalogue.index !== index;
      return wasCatalogueReplaced
        ? readContents()
        : { contents, isComplete: contents.size === dialogues.length };
    }

    const { contents, isComplete } = await readContents();
    if (isComplete) return contents;
    dispatch(cacheDamageDetected());
    await dispatch(syncCatalogue());
    return (await readContents()).contents;
  };
}
