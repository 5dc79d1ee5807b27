import intersection from 'lodash/intersection';

import { selectDialoguesById } from '@/store/catalogue/selectors';
import { loadDialogueContents } from '@/store/catalogue/thunks';
import type { AppThunk } from '@/store/types';

import { selectCompletedDownloads } from './selectors';
import { downloadsVerified } from './slice';
import { deleteDirectories, removeDownloads } from './thunks';

/** Removes records whose files are incomplete, and directories that no record names. */
export function reconcileDownloadFiles(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { activeDownloads, files }) => {
    // Without the records, every directory would appear unreferenced.
    if (getState().launch.recordHealth.downloads === 'unreadable') return;
    const downloads = selectCompletedDownloads(getState());
    const directories = await files.listDirectories();
    const byteCounts = new Map(directories.map(({ name, byteCount }) => [name, byteCount]));
    // A download that completed or was replaced during the listing is not described by it.
    const listedDownloads = intersection(downloads, selectCompletedDownloads(getState()));
    const incompleteDownloads = listedDownloads.filter(
      ({ directoryName, bytes }) => (byteCounts.get(directoryName) ?? 0) < bytes,
    );
    await dispatch(removeDownloads(incompleteDownloads.map((download) => download.dialogueId)));

    const owners = [...selectCompletedDownloads(getState()), ...activeDownloads.values()];
    const referencedNames = new Set(owners.map((owner) => owner.directoryName));
    await dispatch(
      deleteDirectories([...byteCounts.keys()].filter((name) => !referencedNames.has(name))),
    );
  };
}

/** Removes downloads whose dialogue is gone or has new audio. The open dialogue's is deferred. */
export function removeOutdatedDownloads(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const catalogueVersion = getState().catalogue.index?.meta.version;
    const downloads = selectCompletedDownloads(getState()).filter(
      (download) => download.catalogueVersion !== catalogueVersion,
    );
    if (catalogueVersion === undefined || downloads.length === 0) return;
    const contents = await dispatch(
      loadDialogueContents(downloads.map((download) => download.dialogueId)),
    );

    const state = getState();
    const verifiedIds: string[] = [];
    const outdatedIds: string[] = [];
    for (const download of downloads) {
      const { dialogueId, audioKeys } = download;
      const sentences = contents.get(dialogueId)?.sentences;
      const isUnreadable = !sentences && selectDialoguesById(state).has(dialogueId);
      const isReplaced = state.downloads.records[dialogueId] !== download;
      if (isUnreadable || isReplaced || dialogueId === state.player.dialogue?.id) continue;
      const isCurrent = sentences?.every((sentence) => audioKeys.includes(sentence.audioKey));
      (isCurrent ? verifiedIds : outdatedIds).push(dialogueId);
    }
    dispatch(downloadsVerified({ dialogueIds: verifiedIds, catalogueVersion }));
    await dispatch(removeDownloads(outdatedIds));
  };
}
