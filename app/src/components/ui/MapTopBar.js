import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants';
import { Row } from '../common';

export function MapTopBar({ style, ...props }) {
  const top = useSafeAreaInsets().top + spacing.md;
  return <Row pointerEvents="box-none" style={[styles.bar, { top }, style]} {...props} />;
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
