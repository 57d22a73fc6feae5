import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, Animated, StyleSheet } from 'react-native';
import { colors, gradients, radius, sizes, spacing } from '../../constants';
import { useLoop } from '../../hooks/common/useLoop';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { ground: colors.brand, text: 'onBrand' },
  outline: { ground: colors.ground, border: colors.brand, text: 'brand' },
  ghost: { text: 'brand' },
  danger: { ground: colors.dangerText, text: 'onBrand' },
  dangerOutline: { ground: colors.ground, border: colors.danger, text: 'dangerText' },
  dangerQuiet: { ground: colors.fill, text: 'dangerText' },
};
const SHEEN_WIDTH = 90;

function Sheen() {
  // It crosses the button in the first third of each round, then waits out of sight.
  const translateX = useLoop(4200).interpolate({
    inputRange: [0, 0.35, 1],
    outputRange: [-SHEEN_WIDTH, sizes.column, sizes.column],
  });
  return (
    <Animated.View style={[styles.sheen, { transform: [{ translateX }] }]}>
      <LinearGradient
        colors={gradients.sheen}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

export function Button({
  label,
  variant = 'filled',
  small,
  icon: Icon,
  loading,
  disabled,
  sheen,
  style,
  ...props
}) {
  const active = VARIANTS[variant];
  const look = disabled ? { ground: active.ground && colors.fill, text: 'textMuted' } : active;
  const ink = colors[look.text];
  return (
    <Touchable
      meaning={label}
      disabled={Boolean(disabled || loading)}
      aria-busy={Boolean(loading)}
      style={[
        styles.button,
        small && styles.small,
        { backgroundColor: look.ground },
        look.border && { borderWidth: sizes.outline, borderColor: look.border },
        style,
      ]}
      {...props}
    >
      {sheen && !disabled && !loading && <Sheen />}
      {loading ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        Icon && <Icon size={small ? sizes.iconSmall : sizes.icon} color={ink} />
      )}
      <Text variant={small ? 'buttonSmall' : 'button'} color={look.text} center>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  small: { minHeight: sizes.touch, paddingHorizontal: spacing.lg },
  sheen: { position: 'absolute', top: 0, bottom: 0, left: 0, width: SHEEN_WIDTH },
});
