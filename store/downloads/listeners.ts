import { isAnyOf } from '@reduxjs/toolkit';

import { catalogueLoaded } from '@/store/catalogue/slice';
import { dialogueClosed } from '@/store/player/actions';
import type { StartListening } from '@/store/types';

import { removeOutdatedDownloads } from './reconciliation';
import { downloadCompleted } from './slice';

export function registerDownloadListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(catalogueLoaded, dialogueClosed, downloadCompleted),
    effect: (_action, { dispatch }) => dispatch(removeOutdatedDownloads()),
  });
}
