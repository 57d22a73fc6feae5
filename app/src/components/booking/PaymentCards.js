import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { cardExpired } from '#rules/schemas/card.js';
import { sizes, spacing } from '../../constants';
import { useRemoveCard } from '../../hooks/payment/useCards';
import { serverNow } from '../../lib/serverClock';
import { cardExpiry } from '../../utils/cardInput';
import {
  Button,
  Card,
  ConfirmDialog,
  IconButton,
  ListRow,
  Notice,
  QueryState,
  Row,
  Skeleton,
  Stack,
} from '../common';
import { CardFields } from './CardFields';

export const cardName = ({ brand, last4 }, t) =>
  `${t(`card.brand.${brand}`, t('card.brand.other'))} ••••\u00A0${last4}`;

function SavedCard({ card, selected, onChoose, onRemove }) {
  const { t } = useTranslation();
  const expired = cardExpired(card, serverNow());
  const expiry = t(expired ? 'card.expired' : 'card.expires', { date: cardExpiry(card) });
  const usualTone = selected ? 'brand' : 'neutral';
  return (
    <Row gap="xs">
      <Card
        role="radio"
        aria-checked={selected}
        selected={selected}
        disabled={expired}
        onPress={onChoose}
        style={styles.card}
      >
        <ListRow
          icon={card.declined ? CircleAlert : CreditCard}
          tone={card.declined ? 'danger' : usualTone}
          title={cardName(card, t)}
          subtitle={card.declined && !expired ? t('card.declined') : expiry}
        />
      </Card>
      <IconButton
        icon={Trash2}
        variant="plain"
        label={t('card.remove', { card: cardName(card, t) })}
        onPress={onRemove}
      />
    </Row>
  );
}

function RemoveCardDialog({ card, onClose }) {
  const { t } = useTranslation();
  const remove = useRemoveCard();
  return (
    <ConfirmDialog
      visible
      danger
      title={t('card.remove', { card: cardName(card, t) })}
      confirmLabel={t('controls.delete')}
      loading={remove.isPending}
      error={remove.error}
      onConfirm={() => remove.mutate(card.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function NewCard({ payment: { cardPage, form }, autoFocus }) {
  const { t } = useTranslation();
  if (!cardPage) return <CardFields form={form} autoFocus={autoFocus} />;
  return (
    <Notice icon={Lock} title={t('card.new')}>
      {t('card.onBankPage')}
    </Notice>
  );
}

/** The saved cards and the form for a new one, for a `useCardChoice`. */
export function PaymentCards({ payment }) {
  const { t } = useTranslation();
  const [removing, setRemoving] = useState(null);
  return (
    <QueryState query={payment.cards} skeleton={<Skeleton height={sizes.button} />}>
      {(cards) => (
        <Stack gap="sm">
          {cards.length > 0 && (
            <Stack gap="sm" role="radiogroup" aria-label={t('card.saved')}>
              {cards.map((card) => (
                <SavedCard
                  key={card.id}
                  card={card}
                  selected={card.id === payment.card?.id}
                  onChoose={() => payment.choose(card)}
                  onRemove={() => setRemoving(card)}
                />
              ))}
            </Stack>
          )}
          {payment.card ? (
            <Button
              small
              variant="ghost"
              icon={Plus}
              label={t('card.add')}
              onPress={payment.typeNew}
            />
          ) : (
            <NewCard payment={payment} autoFocus={cards.length > 0} />
          )}
          {removing && <RemoveCardDialog card={removing} onClose={() => setRemoving(null)} />}
        </Stack>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingVertical: 0, paddingHorizontal: spacing.md },
});
