import { loadDialogueContents } from '@/store/catalogue/thunks';
import { noticeShown } from '@/store/notices/slice';
import type { AppThunk } from '@/store/types';

import { selectDownloadState } from './selectors';
import {
  downloadCompleted,
  downloadFailed,
  downloadProgressed,
  downloadsRemoved,
  downloadStarted,
} from './slice';
import { transferClips } from './transfer';

const MIN_FREE_BYTES = 50 * 1024 * 1024;

/** A directory that cannot be deleted now has no record, so the next launch deletes it. */
export function deleteDirectories(directoryNames: string[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { files }) => {
    await Promise.allSettled(directoryNames.map((name) => files.deleteDirectory(name)));
  };
}

/** Each attempt fills a new directory, which counts only once a `done` record names it. */
function downloadDialogue(dialogueId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const { activeDownloads, crypto } = context;
    const attempt = {
      directoryName: await crypto.createRandomHex(),
      controller: new AbortController(),
    };
    const catalogueVersion = getState().catalogue.index?.meta.version;
    const downloadState = selectDownloadState(getState(), dialogueId);
    if (
      catalogueVersion === undefined ||
      downloadState === 'downloading' ||
      downloadState === 'done'
    ) {
      return;
    }

    const isCancelled = (): boolean => activeDownloads.get(dialogueId) !== attempt;
    activeDownloads.set(dialogueId, attempt);
    dispatch(downloadStarted(dialogueId));
    try {
      const content = (await dispatch(loadDialogueContents([dialogueId]))).get(dialogueId);
      if (!content) throw new Error(`dialogue ${dialogueId} is not in the catalogue cache`);
      const audioKeys = content.sentences.map((sentence) => sentence.audioKey);
      const bytes = await transferClips(context, {
        ...attempt,
        audioKeys,
        onProgress: (fraction) => dispatch(downloadProgressed({ dialogueId, fraction })),
      });
      if (isCancelled()) throw new Error(`download of ${dialogueId} was cancelled`);
      const { directoryName } = attempt;
      dispatch(
        downloadCompleted({
          dialogueId,
          state: 'done',
          downloadedAt: new Date().toISOString(),
          bytes,
          directoryName,
          audioKeys,
          catalogueVersion,
        }),
      );
    } catch {
      await dispatch(deleteDirectories([attempt.directoryName]));
      if (isCancelled()) return;
      dispatch(downloadFailed(dialogueId));
      dispatch(noticeShown({ kind: 'downloadFailed' }));
    }
    activeDownloads.delete(dialogueId);
  };
}

export function downloadDialogues(dialogueIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { files }) => {
    if ((await files.getAvailableBytes()) < MIN_FREE_BYTES) {
      dispatch(noticeShown({ kind: 'lowStorage' }));
      return;
    }
    await Promise.all(dialogueIds.map((dialogueId) => dispatch(downloadDialogue(dialogueId))));
  };
}

/** Cancels the running downloads among `dialogueIds` and deletes the completed ones. */
export function removeDownloads(dialogueIds: string[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { activeDownloads }) => {
    const { records } = getState().downloads;
    const directoryNames: string[] = [];
    for (const dialogueId of dialogueIds) {
      activeDownloads.get(dialogueId)?.controller.abort();
      activeDownloads.delete(dialogueId);
      const download = records[dialogueId];
      if (download?.state === 'done') directoryNames.push(download.directoryName);
    }
    dispatch(downloadsRemoved(dialogueIds));
    return dispatch(deleteDirectories(directoryNames));
  };
}

export function cancelDownloads(dialogueIds: string[]): AppThunk<Promise<void>> {
  return (dispatch, _getState, { activeDownloads }) =>
    dispatch(removeDownloads(dialogueIds.filter((dialogueId) => activeDownloads.has(dialogueId))));
}

export function removeAllDownloads(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(removeDownloads(Object.keys(getState().downloads.records)));
}
