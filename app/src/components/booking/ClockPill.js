import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../constants';
import { fieldFrame, Touchable } from '../common';

/** The frame that the day and the time share, on phones and on the web. */
export function ClockPill({ mode, focused, invalid, children, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  const Icon = mode === 'date' ? CalendarDays : Clock;
  return (
    <Frame style={[fieldFrame({ focused, invalid }), styles.half]} {...props}>
      <Icon size={sizes.icon} color={colors.brand} />
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '46%' } });
