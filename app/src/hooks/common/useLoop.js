import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReduceMotion } from './useReduceMotion';

export const NATIVE_DRIVER = Platform.OS !== 'web';

/** A value that runs from 0 to 1 again and again, and rests at 0 under "reduce motion". */
export function useLoop(duration) {
  const [progress] = useState(() => new Animated.Value(0));
  const still = useReduceMotion();
  useEffect(() => {
    if (still) return undefined;
    const loop = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration,
        easing: Easing.linear,
        useNativeDriver: NATIVE_DRIVER,
      }),
    );
    loop.start();
    return () => loop.reset();
  }, [duration, progress, still]);
  return progress;
}
