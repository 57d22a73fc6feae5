import { eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import { vatIncludedIn } from '#rules/fares.js';
import { idsOf, readByTrip } from '../db/rows.js';
import { listRefunds } from './refunds.js';
import { cardReply, paymentReply, refundReply } from './replies.js';
import { cards, ledger, payments } from './tables.js';

export const fields = {
  payment: paymentReply,
  paymentIntentId: z.string().nullable(),
  card: cardReply.nullable(),
  needsCard: z.boolean(),
  refunds: z.array(refundReply.omit({ operatorId: true })),
  vat: z.number(),
};

const selectPayments = ({ db }, ids) =>
  db
    .select({
      tripId: payments.tripId,
      payment: payments,
      card: cards,
      paymentIntentId: ledger.gatewayId,
    })
    .from(payments)
    .leftJoin(cards, eq(cards.id, payments.cardId))
    .leftJoin(ledger, eq(ledger.id, payments.holdId))
    .where(inArray(payments.tripId, ids));

export async function read(service, user, trips) {
  const money = await readByTrip(trips, (ids) => selectPayments(service, ids));
  const charged = trips.filter(({ id }) => money.get(id).payment.charged > 0);
  const refunds = charged.length > 0 ? await listRefunds(service, idsOf(charged)) : [];
  return (trip) => {
    const { payment, card, paymentIntentId } = money.get(trip.id);
    const isDriver = user.role === 'driver';
    return {
      payment: isDriver ? { ...payment, owed: 0 } : payment,
      needsCard: !isDriver && trip.needsCard,
      vat: vatIncludedIn(payment.charged - payment.refunded),
      card: isDriver ? null : card,
      paymentIntentId: isDriver ? null : paymentIntentId,
      refunds: isDriver ? [] : refunds.filter(({ tripId }) => tripId === trip.id),
    };
  };
}
