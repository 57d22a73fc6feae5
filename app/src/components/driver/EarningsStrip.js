import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../constants';
import { formatMoney } from '../../utils/format';
import { Stack, Text, Touchable } from '../common';

const Sum = ({ label, cents }) => (
  <Stack gap="none" grow>
    <Text variant="label" color="brandDark">
      {label}
    </Text>
    <Text variant="title">{cents === undefined ? '–' : formatMoney(cents)}</Text>
  </Stack>
);

export function EarningsStrip({ earned }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable style={styles.strip} onPress={() => navigation.navigate('Earnings')}>
      <Sum label={t('controls.today')} cents={earned?.today} />
      <Sum label={t('earnings.thisWeek')} cents={earned?.week} />
      <ChevronRight size={sizes.icon} color={colors.brand} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.brandTint,
  },
});
