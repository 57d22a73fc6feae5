import { eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import { vatIncludedIn } from '#rules/fares.js';
import { idsOf, readByTrip } from '../db/rows.js';
import { listRefunds } from './refunds.js';
import { cardReply, paymentReply, refundReply, settlementReply } from './replies.js';
import { cards, HOLD_PROBLEMS, ledger, payments } from './tables.js';

export const fields = {
  payment: paymentReply,
  settlement: settlementReply,
  paymentIntentId: z.string().nullable(),
  card: cardReply.omit({ declined: true }).nullable(),
  needsCard: z.boolean(),
  holdProblem: z.enum(HOLD_PROBLEMS).nullable(),
  refunds: z.array(refundReply.omit({ operatorId: true }).partial({ reason: true })),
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

/** The reason is for staff, and a refund that failed on the spot was never promised to the rider. */
const asRiderSees = (refunds) =>
  refunds
    .filter(({ status, awaited }) => status !== 'failed' || awaited)
    .map(({ reason, ...refund }) => refund);

/** A driver learns nothing of the rider's card, nor of their troubles with it. */
const asDriverSees = ({ payment, vat }) => ({
  payment: { ...payment, owed: 0 },
  settlement: { charging: 0, releasing: 0, refunding: 0, writtenOff: 0 },
  paymentIntentId: null,
  card: null,
  needsCard: false,
  holdProblem: null,
  refunds: [],
  vat,
});

export async function read(service, user, trips) {
  const money = await readByTrip(trips, (ids) => selectPayments(service, ids));
  const charged = trips.filter(({ id }) => money.get(id).payment.charged > 0);
  const allRefunds = charged.length > 0 ? await listRefunds(service, idsOf(charged)) : [];
  return (trip) => {
    const { payment, card, paymentIntentId } = money.get(trip.id);
    const refunds = allRefunds.filter(({ tripId }) => tripId === trip.id);
    const view = {
      payment,
      settlement: payment,
      paymentIntentId,
      card,
      needsCard: trip.needsCard,
      holdProblem: trip.endedAt ? null : payment.holdProblem,
      refunds: user.role === 'operator' ? refunds : asRiderSees(refunds),
      vat: vatIncludedIn(payment.charged - payment.refunded, trip.vatPercent),
    };
    return user.role === 'driver' ? asDriverSees(view) : view;
  };
}
