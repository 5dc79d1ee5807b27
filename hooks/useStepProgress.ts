import { useEffect, useRef } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { selectIsPlaying, selectStepRate } from '@/store/playback/selectors';

import { useAppSelector } from './useAppStore';

/** Returns the current step's progress from 0 to 1. It advances on the UI thread, without renders. */
export function useStepProgress(): SharedValue<number> {
  const step = useAppSelector((state) => state.playback.step);
  const durationMs = useAppSelector((state) => state.playback.stepDurationMs);
  const rate = useAppSelector(selectStepRate);
  const isPlaying = useAppSelector(selectIsPlaying);
  const progress = useSharedValue(0);
  const animatedStepRef = useRef(step);

  useEffect(() => {
    const startFraction = animatedStepRef.current === step ? progress.get() : 0;
    animatedStepRef.current = step;
    progress.set(startFraction);
    if (!isPlaying || durationMs === null) return;
    progress.set(
      withTiming(1, {
        duration: ((1 - startFraction) * durationMs) / rate,
        easing: Easing.linear,
        // The bar tells the time left to speak, so reduced motion must not skip to its end.
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => cancelAnimation(progress);
  }, [durationMs, isPlaying, progress, rate, step]);

  return progress;
}
