import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants';
import { Touchable } from '../common';

/** The frame that the day and the time share, on phones and on the web. */
export function ClockPill({ mode, focused, invalid, children, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  const Icon = mode === 'date' ? CalendarDays : Clock;
  return (
    <Frame style={[styles.pill, focused && styles.focused, invalid && styles.invalid]} {...props}>
      <Icon size={sizes.icon} color={colors.brand} />
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    minWidth: '46%',
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.input / 2,
    borderWidth: sizes.outline,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
});
