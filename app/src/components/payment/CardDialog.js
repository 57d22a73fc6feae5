import { useState } from 'react';
import { useCardChoice, useCards, useCardWrite } from '../../hooks/payment/useCards';
import { PaymentCards } from '../booking/PaymentCards';
import { ConfirmDialog } from '../common';

/** Asks for a card, and gives it to `send(tripId, cardId)`. */
export function CardDialog({ trip, send, onClose, ...dialog }) {
  const [cardId, setCardId] = useState(trip.card?.id);
  // The bank may have declined a card since the list was read.
  const { isFetchedAfterMount } = useCards({ refetchOnMount: 'always' });
  const payment = useCardChoice(cardId, setCardId);
  const write = useCardWrite((id) => send(trip.id, id), payment);
  return (
    <ConfirmDialog
      visible
      {...dialog}
      loading={write.isPending}
      disabled={!isFetchedAfterMount || !payment.cards.data}
      error={write.error}
      onConfirm={() => write.mutate(undefined, { onSuccess: (done) => done && onClose() })}
      onClose={onClose}
    >
      <PaymentCards payment={payment} />
    </ConfirmDialog>
  );
}
