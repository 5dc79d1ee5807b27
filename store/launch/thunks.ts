import { readCatalogueIndex } from '@/store/catalogue/cacheReader';
import { catalogueLoaded } from '@/store/catalogue/slice';
import { syncCatalogue } from '@/store/catalogue/thunks';
import { refreshDailyPlan } from '@/store/dailyPlan/thunks';
import { refreshClock } from '@/store/device/thunks';
import { reconcileDownloadFiles } from '@/store/downloads/reconciliation';
import { readRecords, recordsLoaded } from '@/store/persistence/records';
import type { AppThunk } from '@/store/types';

import { launchBlocked, launchCompleted, saltCreated } from './slice';

/** Shows the first screen, then runs the work that it does not depend on. */
export function completeLaunch(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { crypto, recorder }) => {
    if (getState().launch.salt === null) dispatch(saltCreated(await crypto.createRandomHex()));
    dispatch(refreshClock());
    await dispatch(refreshDailyPlan());
    dispatch(launchCompleted());

    await Promise.allSettled([
      dispatch(syncCatalogue()),
      dispatch(reconcileDownloadFiles()),
      recorder.deleteRecordings(),
    ]);
  };
}

export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const [records, catalogueIndex] = await Promise.all([
      readRecords(storage),
      readCatalogueIndex(storage),
    ]);
    dispatch(recordsLoaded(records));
    if (catalogueIndex) dispatch(catalogueLoaded(catalogueIndex));

    if (Object.values(getState().launch.recordHealth).includes('unreadable')) {
      dispatch(launchBlocked());
    } else {
      await dispatch(completeLaunch());
    }
  };
}
