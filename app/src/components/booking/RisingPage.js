import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, spacing } from '../../constants';
import { column, IconButton, KeyboardFrame, Row, Text } from '../common';

/** A rounded page that rises over the map of the screen beneath. */
export function RisingPage({ title, footer, onClose, children }) {
  const { t } = useTranslation();
  const marginTop = useSafeAreaInsets().top + spacing.md;
  return (
    <KeyboardFrame>
      <View style={[styles.page, { marginTop }]}>
        <Row spread style={styles.head}>
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
          <IconButton icon={X} variant="quiet" label={t('controls.close')} onPress={onClose} />
        </Row>
        {children}
        {footer}
      </View>
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  page: {
    ...column,
    flex: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
  },
  head: { padding: spacing.md, paddingLeft: spacing.xl },
});
