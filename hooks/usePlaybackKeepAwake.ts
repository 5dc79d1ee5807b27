import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';
import { useEffect } from 'react';

import { selectIsPlaying } from '@/store/playback/selectors';

import { useAppSelector } from './useAppStore';

const KEEP_AWAKE_TAG = 'playback';

export function usePlaybackKeepAwake(): void {
  const isPlaying = useAppSelector(selectIsPlaying);

  useEffect(() => {
    if (!isPlaying) return;
    // Android rejects both calls while no activity is in the foreground.
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(noop);
    return () => {
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(noop);
    };
  }, [isPlaying]);
}
