import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants';
import { deskSizes } from '../../constants/desk';
import { useWide } from '../../hooks/common/useWide';
import { KeyboardFrame, MenuButton, Row, Text } from '../common';

/**
 * A screen that takes the whole width of a desktop. `tools` stand beside the title, or under it on a
 * phone. A `panel` opens at the side, and only in a wide window.
 */
export function DeskFrame({ title, right, tools, panel, children }) {
  const wide = useWide();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  return (
    <KeyboardFrame style={styles.frame}>
      <View style={[styles.header, { paddingTop }]}>
        <Row wrap={wide}>
          <MenuButton variant="quiet" />
          <Text role="heading" variant="screenTitle" style={styles.title}>
            {title}
          </Text>
          {right}
          {wide && tools}
        </Row>
        {!wide && tools}
      </View>
      <View style={styles.body}>
        <View style={styles.main}>{children}</View>
        {wide && panel ? <View style={styles.panel}>{panel}</View> : null}
      </View>
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.ground },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  title: { flexGrow: 1 },
  body: { flex: 1, flexDirection: 'row' },
  main: { flex: 1, minWidth: 0 },
  panel: { width: deskSizes.panel, borderLeftWidth: 1, borderLeftColor: colors.hairline },
});
