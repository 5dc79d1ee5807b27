import { combineSlices } from '@reduxjs/toolkit';

import { catalogueSlice } from './catalogue/slice';
import { dailyPlanSlice } from './dailyPlan/slice';
import { deviceSlice } from './device/slice';
import { dictationSlice } from './dictation/slice';
import { downloadsSlice } from './downloads/slice';
import { launchSlice } from './launch/slice';
import { noticesSlice } from './notices/slice';
import { playbackSlice } from './playback/slice';
import { playerSlice } from './player/slice';
import { progressSlice } from './progress/slice';
import { recordingSlice } from './recording/slice';
import { settingsSlice } from './settings/slice';
import { starredSlice } from './starred/slice';
import { starsSlice } from './stars/slice';

export const rootReducer = combineSlices(
  catalogueSlice,
  dailyPlanSlice,
  deviceSlice,
  dictationSlice,
  downloadsSlice,
  launchSlice,
  noticesSlice,
  playbackSlice,
  playerSlice,
  progressSlice,
  recordingSlice,
  settingsSlice,
  starredSlice,
  starsSlice,
);
