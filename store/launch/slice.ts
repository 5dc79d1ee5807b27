import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';

import { recordsLoaded } from '@/store/persistence/records';
import type { RecordHealth, RecordName } from '@/store/persistence/recordStorage';

interface LaunchState {
  status: 'loading' | 'unreadable' | 'ready';
  /** Random for each installation. It seeds the daily picks and never leaves the phone. */
  salt: string | null;
  recordHealth: Partial<Record<RecordName, RecordHealth>>;
}

const initialState: LaunchState = { status: 'loading', salt: null, recordHealth: {} };

export const launchSlice = createSlice({
  name: 'launch',
  initialState,
  reducers: {
    saltCreated(state, { payload: salt }: PayloadAction<string>) {
      state.salt = salt;
    },
    recordBackedUp(state, { payload: name }: PayloadAction<RecordName>) {
      state.recordHealth[name] = 'intact';
    },
    launchCompleted(state) {
      state.status = 'ready';
    },
    launchBlocked(state) {
      state.status = 'unreadable';
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordsLoaded, (state, { payload: records }) => {
      state.salt = records.installation.rows[0]?.salt ?? null;
      state.recordHealth = mapValues(records, (record) => record.health);
    }),
});

export const { saltCreated, recordBackedUp, launchCompleted, launchBlocked } = launchSlice.actions;
