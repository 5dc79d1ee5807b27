import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DayPeriod } from '@/domain/localTime';

interface Clock {
  /** YYYY-MM-DD; null until launch reads the clock. */
  localDate: string | null;
  dayPeriod: DayPeriod;
  /** Undefined while the phone is in the zone that it launched in. */
  timeZone: string | undefined;
}

interface DeviceState extends Clock {
  isOnline: boolean;
}

const initialState: DeviceState = {
  localDate: null,
  dayPeriod: 'morning',
  timeZone: undefined,
  isOnline: true,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    clockRead(state, { payload: clock }: PayloadAction<Clock>) {
      Object.assign(state, clock);
    },
    connectionLost(state) {
      state.isOnline = false;
    },
    connectionRestored(state) {
      state.isOnline = true;
    },
  },
});

export const { clockRead, connectionLost, connectionRestored } = deviceSlice.actions;
export const foregroundLost = createAction('device/foregroundLost');
