import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH } from '#rules/limits.js';
import { colors, radius, sizes, spacing, type } from '../../constants';
import { Text } from '../common';

/** One real field lies over the boxes, so that pasting and the keyboard's suggestion both work. */
export function CodeBoxes({ label, value, onChange, invalid }) {
  return (
    <View style={styles.row}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[styles.box, index === value.length && styles.next, invalid && styles.invalid]}
        >
          <Text variant="title">{value[index]}</Text>
        </View>
      ))}
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        aria-invalid={invalid}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={onChange}
        style={[StyleSheet.absoluteFill, styles.field]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: sizes.outline,
    borderColor: colors.border,
    backgroundColor: colors.groundQuiet,
  },
  next: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view that is fully transparent.
  field: { ...type.input, color: 'transparent', opacity: 0.02 },
});
