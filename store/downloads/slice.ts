import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import { createIdMap, indexRows } from '@/store/idMap';
import { recordsLoaded } from '@/store/persistence/records';
import type { CompletedDownload, Download } from '@/types/records';

/** Both maps are keyed by dialogue id. A dialogue without a record is not downloaded. */
interface DownloadsState {
  records: Record<string, Download>;
  progressFractions: Record<string, number>;
}

const initialState: DownloadsState = { records: createIdMap(), progressFractions: createIdMap() };

function failIfInterrupted(download: Download): Download {
  return download.state === 'downloading' ? { ...download, state: 'failed' } : download;
}

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    downloadStarted(state, { payload: dialogueId }: PayloadAction<string>) {
      state.records[dialogueId] = { dialogueId, state: 'downloading' };
      state.progressFractions[dialogueId] = 0;
    },
    downloadProgressed(
      state,
      { payload }: PayloadAction<{ dialogueId: string; fraction: number }>,
    ) {
      state.progressFractions[payload.dialogueId] = payload.fraction;
    },
    downloadCompleted(state, { payload: download }: PayloadAction<CompletedDownload>) {
      state.records[download.dialogueId] = download;
    },
    downloadFailed(state, { payload: dialogueId }: PayloadAction<string>) {
      state.records[dialogueId] = { dialogueId, state: 'failed' };
      delete state.progressFractions[dialogueId];
    },
    downloadsRemoved(state, { payload: dialogueIds }: PayloadAction<string[]>) {
      for (const dialogueId of dialogueIds) {
        delete state.records[dialogueId];
        delete state.progressFractions[dialogueId];
      }
    },
    downloadsVerified(
      state,
      { payload }: PayloadAction<{ dialogueIds: string[]; catalogueVersion: number }>,
    ) {
      for (const dialogueId of payload.dialogueIds) {
        const download = state.records[dialogueId];
        if (download?.state === 'done') download.catalogueVersion = payload.catalogueVersion;
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordsLoaded, (state, { payload: records }) => {
      const downloads = records.downloads.rows.map(failIfInterrupted);
      state.records = freeze(indexRows(downloads, (download) => download.dialogueId));
    }),
});

export const {
  downloadStarted,
  downloadProgressed,
  downloadCompleted,
  downloadFailed,
  downloadsRemoved,
  downloadsVerified,
} = downloadsSlice.actions;
