/** A value that eases from 0 to 1 on mount. With reduced motion, Reanimated jumps straight to 1. */
import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_MS } from '../theme';

export function useEntrance(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return progress;
}
