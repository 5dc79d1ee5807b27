import compact from 'lodash/compact';
import pLimit from 'p-limit';

import { recordBackedUp } from '@/store/launch/slice';
import { noticeShown } from '@/store/notices/slice';
import type { AppThunk, RootState, StartListening } from '@/store/types';

import { recordsLoaded, saveRetried } from './records';
import { backUpRecord, writeRecord, type RecordName } from './recordStorage';

function saveRecord(name: RecordName, rows: unknown[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const health = getState().launch.recordHealth[name];
    if (health === 'unreadable') {
      throw new Error(`record ${name} was not read and must not be overwritten`);
    }
    if (health === 'damaged') {
      await backUpRecord(storage, name);
      dispatch(recordBackedUp(name));
    }
    await writeRecord(storage, name, rows);
  };
}

/** Saves each record when its state changes. No timer delays a save: Android suspends timers. */
export function registerPersistenceListeners(startListening: StartListening): void {
  function persistRecord<Value>(
    name: RecordName,
    selectValue: (state: RootState) => Value,
    listRows: (value: Value) => unknown[],
  ): void {
    const enqueueWrite = pLimit(1);
    let isDirty = false;

    startListening({
      predicate: (action, state, previousState) =>
        saveRetried.match(action)
          ? isDirty
          : !recordsLoaded.match(action) && selectValue(state) !== selectValue(previousState),
      effect: (_action, { dispatch, getState }) => {
        isDirty = true;
        return enqueueWrite(async () => {
          // An earlier write in the queue may have saved this change already.
          if (!isDirty) return;
          isDirty = false;
          try {
            await dispatch(saveRecord(name, listRows(selectValue(getState()))));
          } catch {
            isDirty = true;
            dispatch(noticeShown({ kind: 'saveFailed' }));
          }
        });
      },
    });
  }

  persistRecord(
    'installation',
    (state) => state.launch.salt,
    (salt) => [{ salt }],
  );
  persistRecord(
    'settings',
    (state) => state.settings,
    (settings) => Object.entries(settings).map(([name, value]) => ({ [name]: value })),
  );
  persistRecord(
    'dailyPlan',
    (state) => state.dailyPlan.plan,
    (plan) => compact([plan]),
  );
  persistRecord('progress', (state) => state.progress, Object.values);
  persistRecord('stars', (state) => state.stars, Object.values);
  persistRecord('downloads', (state) => state.downloads.records, Object.values);
}
