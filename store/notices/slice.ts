import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Star } from '@/types/records';

export type Notice =
  | { kind: 'saveFailed' | 'lowStorage' | 'downloadFailed' | 'progressReset' }
  | { kind: 'starRemoved'; star: Star };

interface NoticesState {
  current: Notice | null;
}

const initialState: NoticesState = { current: null };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeShown: (_state, { payload: notice }: PayloadAction<Notice>) => ({ current: notice }),
    noticeDismissed: () => initialState,
  },
});

export const { noticeShown, noticeDismissed } = noticesSlice.actions;
