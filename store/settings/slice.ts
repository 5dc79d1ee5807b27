import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { recordsLoaded } from '@/store/persistence/records';
import type { PracticeMode } from '@/types/practice';
import type { Settings } from '@/types/records';

const DEFAULT_SETTINGS: Settings = {
  level: 'A1',
  dailyCount: 3,
  continueStudy: true,
  defaultSpeed: 1,
  showEnglish: true,
  showTranslation: true,
  onboarded: false,
  shadowRepetitionCount: 2,
  pauseLength: 'normal',
  explainedModes: [],
  language: 'system',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, { payload: changes }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, changes);
    },
    modeExplained(state, { payload: mode }: PayloadAction<PracticeMode>) {
      if (!state.explainedModes.includes(mode)) state.explainedModes.push(mode);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordsLoaded, (state, { payload: records }) => {
      Object.assign(state, ...records.settings.rows);
    }),
});

export const { settingsChanged, modeExplained } = settingsSlice.actions;
