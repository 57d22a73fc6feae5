import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants';
import { mapColors, mapText } from '../../constants/map';
import { Text } from '../common';

/** The credit that our base map's data asks for, kept just above the sheet. */
export function Credit({ insets }) {
  const { t } = useTranslation();
  return (
    <View
      pointerEvents="none"
      style={[styles.credit, { bottom: insets.bottom + spacing.xs, left: insets.side }]}
    >
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1} style={styles.text}>
        {t('map.credit')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sm,
    backgroundColor: mapColors.credit,
  },
  text: mapText.credit,
});
