import { useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useGuardedPress } from '../../hooks/common/useGuardedPress';
import { NATIVE_DRIVER } from '../../hooks/common/useLoop';
import { useReduceMotion } from '../../hooks/common/useReduceMotion';
import { haptics } from '../../lib/haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/**
 * The base of everything that can be tapped: it dims, springs, gives a haptic tick, and ignores a
 * second tap meant for what stood here before. A new `meaning` makes it a new control.
 */
export function Touchable({
  label,
  role = 'button',
  meaning = label,
  haptic = 'light',
  onPress,
  style,
  ...props
}) {
  const [scale] = useState(() => new Animated.Value(1));
  const [pressed, setPressed] = useState(false);
  const still = useReduceMotion();
  const press = useGuardedPress(
    () => {
      if (haptic) haptics[haptic]();
      onPress?.();
    },
    { meaning: role === 'switch' ? props['aria-checked'] : meaning, weighty: haptic === 'strong' },
  );

  function showPressed(down) {
    setPressed(down);
    if (still) return;
    const toValue = down ? 0.97 : 1;
    Animated.spring(scale, { toValue, speed: 40, useNativeDriver: NATIVE_DRIVER }).start();
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPress={press}
      onPressIn={() => showPressed(true)}
      onPressOut={() => showPressed(false)}
      style={[style, { transform: [{ scale }] }, pressed && { opacity: 0.8 }]}
      {...props}
    />
  );
}
