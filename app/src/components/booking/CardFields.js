import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useService } from '../../hooks/account/useAccount';
import { groupCardNumber, groupExpiry } from '../../utils/cardInput';
import { Field, Row, Stack } from '../common';

export function CardFields({ form, autoFocus }) {
  const { t } = useTranslation();
  const testCards = useService().data?.testCards;
  const digits = (name, group = String) => ({
    name,
    control: form.control,
    inputMode: 'numeric',
    onChangeText: (typed) =>
      form.setValue(name, group(typed), { shouldValidate: form.getFieldState(name).invalid }),
  });
  return (
    <Stack>
      <Field
        {...digits('number', groupCardNumber)}
        icon={CreditCard}
        label={t('card.number')}
        hint={testCards && t('card.testHint')}
        placeholder="1234 5678 9012 3456"
        autoComplete="cc-number"
        autoFocus={autoFocus}
      />
      <Row top>
        <Field
          {...digits('expiry', groupExpiry)}
          label={t('card.expiry')}
          placeholder={t('card.expiryExample')}
          autoComplete="cc-exp"
          style={styles.half}
        />
        <Field
          {...digits('cvc')}
          label={t('card.cvc')}
          placeholder="123"
          autoComplete="cc-csc"
          style={styles.half}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
