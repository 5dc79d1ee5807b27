import { getDayPeriod, getLocalTime } from '@/domain/localTime';
import { saveRetried } from '@/store/persistence/records';
import type { AppThunk } from '@/store/types';

import { clockRead, connectionLost, connectionRestored, foregroundLost } from './slice';

const MINUTE_MS = 60_000;

export function refreshClock(): AppThunk {
  return (dispatch, _getState, { device }) => {
    const timeZone = device.getChangedTimeZone();
    const localTime = getLocalTime(new Date(), timeZone);
    dispatch(
      clockRead({
        localDate: localTime.format('YYYY-MM-DD'),
        dayPeriod: getDayPeriod(localTime.hour()),
        timeZone,
      }),
    );
  };
}

function updateConnectivity(isOnline: boolean): AppThunk {
  return (dispatch, getState) => {
    if (isOnline !== getState().device.isOnline) {
      dispatch(isOnline ? connectionRestored() : connectionLost());
    }
  };
}

export function refreshConnectivity(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    dispatch(updateConnectivity(await device.checkIsOnline()));
  };
}

/** Follows the clock, connectivity and foreground state. Returns a function that stops. */
export function watchDevice(): AppThunk<() => void> {
  return (dispatch, _getState, { device }) => {
    let clockTimer: ReturnType<typeof setTimeout>;

    // One timer set for midnight would be wrong after a time-zone or daylight-saving change.
    function scheduleClockRefresh(): void {
      clockTimer = setTimeout(
        () => {
          dispatch(refreshClock());
          scheduleClockRefresh();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }

    scheduleClockRefresh();
    const unsubscribeFromConnectivity = device.subscribeToConnectivity((isOnline) =>
      dispatch(updateConnectivity(isOnline)),
    );
    const unsubscribeFromForeground = device.subscribeToForeground((isForeground) => {
      if (!isForeground) {
        dispatch(foregroundLost());
        return;
      }
      dispatch(refreshClock());
      dispatch(saveRetried());
      void dispatch(refreshConnectivity());
    });

    return () => {
      clearTimeout(clockTimer);
      unsubscribeFromConnectivity();
      unsubscribeFromForeground();
    };
  };
}
