import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, sizes, spacing, type } from '../../constants';
import { Stack } from './Layout';
import { MAX_TEXT_SCALE, Text } from './Text';

/** The pill round anything that takes a value. */
export const fieldFrame = ({ focused, invalid }) => [
  styles.box,
  focused && styles.focused,
  invalid && styles.invalid,
];

export function Input({
  label,
  hideLabel,
  error,
  hint,
  icon: Icon,
  right,
  multiline,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  return (
    <Stack gap="xs" style={style}>
      {!hideLabel && (
        <Text variant="smallStrong" color="textMuted" style={styles.aside} aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[fieldFrame({ focused, invalid: Boolean(error) }), multiline && styles.multilineBox]}
      >
        {Icon && <Icon size={sizes.icon} color={focused ? colors.brand : colors.textMuted} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          multiline={multiline}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.textFaint}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.control, multiline && styles.multiline, inputStyle]}
          {...props}
        />
        {right}
      </View>
      {error ? (
        <Text role="alert" variant="small" color="dangerText" style={styles.aside}>
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" color="textMuted" style={styles.aside}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** An `Input` bound to a field of a react-hook-form form. */
export function Field({ control, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.input / 2,
    borderWidth: sizes.outline,
    borderColor: colors.border,
    backgroundColor: colors.ground,
  },
  multilineBox: { borderRadius: radius.xl },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
  control: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2 * sizes.outline,
    color: colors.text,
    // The box's blue border is the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  aside: { paddingHorizontal: spacing.xs },
});
