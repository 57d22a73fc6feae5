import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, tones } from '../../constants';
import { Touchable } from './Touchable';

const VARIANTS = {
  floating: { style: { backgroundColor: colors.ground, ...shadows.lg }, ink: colors.text },
  quiet: { style: { backgroundColor: colors.fill }, ink: colors.text },
  plain: { ink: colors.textMuted },
  brand: { style: { backgroundColor: colors.brand }, ink: colors.onBrand },
};

export function IconButton({ icon: Icon, variant = 'floating', dot, style, ...props }) {
  const look = VARIANTS[variant];
  return (
    <Touchable
      style={[styles.round, styles.button, look.style, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon size={sizes.icon} color={look.ink} />
      {dot ? <View testID="dot" style={styles.dot} /> : null}
    </Touchable>
  );
}

export function IconDisc({ icon: Icon, tone = 'brand', size = 40, dot }) {
  const { ground, text } = tones[tone] ?? tones.neutral;
  return (
    <View style={[styles.round, { width: size, height: size, backgroundColor: ground }]}>
      <Icon size={size / 2} color={colors[text]} />
      {dot ? <View style={styles.dot} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  button: { width: sizes.touch, height: sizes.touch },
  disabled: { opacity: 0.4 },
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.ground,
    backgroundColor: colors.danger,
  },
});
