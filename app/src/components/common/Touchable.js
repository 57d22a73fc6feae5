import { useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { NATIVE_DRIVER } from '../../hooks/common/useLoop';
import { useReduceMotion } from '../../hooks/common/useReduceMotion';
import { haptics } from '../../lib/haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of everything that can be tapped: it dims, springs and gives a haptic tick. */
export function Touchable({ label, role = 'button', haptic = 'light', onPress, style, ...props }) {
  const [scale] = useState(() => new Animated.Value(1));
  const [pressed, setPressed] = useState(false);
  const still = useReduceMotion();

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
      onPress={() => {
        if (haptic) haptics[haptic]();
        onPress?.();
      }}
      onPressIn={() => showPressed(true)}
      onPressOut={() => showPressed(false)}
      style={[style, { transform: [{ scale }] }, pressed && { opacity: 0.8 }]}
      {...props}
    />
  );
}
