import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants';

export const EndDot = ({ end }) => <View style={[styles.dot, styles[end]]} />;

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  pickup: { backgroundColor: colors.brand },
  stop: { backgroundColor: colors.ink },
  drop: { backgroundColor: colors.danger },
});
