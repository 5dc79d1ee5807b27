import type { MicrophonePermission } from '@/services/recorder';
import { playbackStopped } from '@/store/playback/slice';
import type { AppThunk } from '@/store/types';

import { selectIsRecorderBusy } from './selectors';
import { recordingPrevented, recordingStarted, recordingStopRequested } from './slice';

function recordIfPermitted(permission: MicrophonePermission): AppThunk {
  return (dispatch, getState) => {
    if (getState().player.status !== 'ready' || selectIsRecorderBusy(getState())) return;
    dispatch(playbackStopped());
    if (permission === 'granted') {
      dispatch(recordingStarted());
    } else {
      dispatch(
        recordingPrevented(permission === 'denied' ? 'permissionDenied' : 'permissionNeeded'),
      );
    }
  };
}

/** Records the current sentence. On first use it shows the reason before the system's prompt. */
export function startRecording(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { recorder }) =>
    dispatch(recordIfPermitted(await recorder.getPermission()));
}

export function requestMicrophone(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { recorder }) =>
    dispatch(recordIfPermitted(await recorder.requestPermission()));
}

export function openMicrophoneSettings(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { device }) => {
    dispatch(recordingStopRequested());
    return device.openAppSettings();
  };
}
