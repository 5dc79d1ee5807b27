import { createSelector } from '@reduxjs/toolkit';
import meanBy from 'lodash/meanBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { findClipPath } from '@/domain/downloadPaths';
import { selectDialoguesById } from '@/store/catalogue/selectors';
import type { RootState } from '@/store/types';
import type { Sentence } from '@/types/catalogue';
import type { DialogueSummary } from '@/types/content';
import type { CompletedDownload, Download } from '@/types/records';

export type DownloadState = Download['state'] | 'none';

export interface DownloadItem {
  dialogue: DialogueSummary;
  download: CompletedDownload;
}

export const selectDownloadState = (state: RootState, dialogueId: string): DownloadState =>
  state.downloads.records[dialogueId]?.state ?? 'none';

/** The state of several dialogues as one download. */
export function selectCombinedDownloadState(
  state: RootState,
  dialogueIds: string[],
): DownloadState {
  const downloadStates = dialogueIds.map((dialogueId) => selectDownloadState(state, dialogueId));
  const statesByPriority = ['downloading', 'failed', 'none'] as const;
  return statesByPriority.find((downloadState) => downloadStates.includes(downloadState)) ?? 'done';
}

export const selectDownloadFraction = (state: RootState, dialogueIds: string[]): number =>
  meanBy(dialogueIds, (dialogueId) =>
    selectDownloadState(state, dialogueId) === 'done'
      ? 1
      : (state.downloads.progressFractions[dialogueId] ?? 0),
  );

export const selectClipPath = (state: RootState, sentence: Sentence): string | null =>
  findClipPath(state.downloads.records[sentence.dialogueId], sentence.audioKey);

export const selectIsAudioAvailable = (state: RootState, sentence: Sentence): boolean =>
  state.device.isOnline || selectClipPath(state, sentence) !== null;

export const selectCompletedDownloads = createSelector(
  [(state: RootState) => state.downloads.records],
  (records) => Object.values(records).filter((download) => download.state === 'done'),
);

/** Newest first, without dialogues that the catalogue no longer has. */
export const selectDownloadItems = createSelector(
  [selectCompletedDownloads, selectDialoguesById],
  (downloads, dialoguesById): DownloadItem[] =>
    orderBy(downloads, 'downloadedAt', 'desc').flatMap((download) => {
      const dialogue = dialoguesById.get(download.dialogueId);
      return dialogue ? [{ dialogue, download }] : [];
    }),
);

export const selectDownloadedBytes = createSelector([selectDownloadItems], (items) =>
  sumBy(items, (item) => item.download.bytes),
);
