import { getRecordingLimitMs } from '@/domain/recordingLimit';
import { selectCurrentSentence } from '@/store/playback/selectors';
import { dialogueClosed } from '@/store/player/actions';
import type { StartListening } from '@/store/types';

import { selectIsRecorderBusy } from './selectors';
import {
  inputMeasured,
  recordingPrevented,
  recordingSaved,
  recordingsDiscarded,
  recordingStarted,
  recordingStopRequested,
} from './slice';

const METER_INTERVAL_MS = 80;

export function registerRecordingListeners(startListening: StartListening): void {
  startListening({
    actionCreator: recordingStarted,
    effect: async (_action, { condition, dispatch, extra, getState }) => {
      const sentence = selectCurrentSentence(getState())!;
      const limitMs = getRecordingLimitMs(sentence.durationMs);
      const isStopping = (): boolean => getState().recording.status === 'stopping';
      try {
        const session = await extra.recorder.start();
        // `condition` resolves on the stop action, even when the background suspends its timeout.
        while (!isStopping() && !(await condition(isStopping, METER_INTERVAL_MS))) {
          const status = session.getStatus();
          dispatch(inputMeasured(status));
          if (!status.isRecording || status.durationMs >= limitMs) {
            dispatch(recordingStopRequested());
          }
        }
        dispatch(recordingSaved({ sentenceId: sentence.id, recording: await session.stop() }));
      } catch {
        dispatch(recordingPrevented('failed'));
      }
    },
  });

  startListening({
    actionCreator: dialogueClosed,
    effect: async (_action, { condition, dispatch, extra, getState }) => {
      const isRecorderIdle = (): boolean => !selectIsRecorderBusy(getState());
      if (!isRecorderIdle()) await condition(isRecorderIdle);
      dispatch(recordingsDiscarded());
      await extra.recorder.deleteRecordings();
    },
  });
}
