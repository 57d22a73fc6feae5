import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../constants';
import { Row, Text, Touchable } from '../common';
import { useCancellationTerms } from './CancellationTerms';
import { cardName } from './PaymentCards';

/** The card and the terms in one line beside Book, since the page may have them out of view. */
export function BookingRecap({ card, trip, onPress }) {
  const { t } = useTranslation();
  const { due, title } = useCancellationTerms(trip);
  return (
    <Touchable onPress={onPress} style={styles.recap}>
      <Row gap="sm">
        <CreditCard size={sizes.icon} color={colors.brand} />
        <Text variant="buttonSmall">{card ? cardName(card, t) : t('confirm.payment')}</Text>
      </Row>
      <Text variant="captionStrong" color={due ? 'warningText' : 'successText'}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  recap: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginVertical: -spacing.sm,
  },
});
