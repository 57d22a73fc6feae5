import { and, eq, inArray, min, sum } from 'drizzle-orm';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { Refusal } from '../base/refusal.js';
import { lockTrip } from '../trips/access.js';
import { recordEvent } from '../trips/events.js';
import { moneyText } from '../base/wording.js';
import { refundable, refundableCaptures, sumOf } from './books.js';
import { addEntry, lockBooks, readEntries } from './ledger.js';
import { ledger, refunds } from './tables.js';

/** The refunds of these trips, oldest first. One whose parts fared differently has a row for each. */
export const listRefunds = ({ db }, tripIds) =>
  db
    .select({
      id: refunds.id,
      tripId: refunds.tripId,
      amount: sum(ledger.amount).mapWith(Number),
      status: ledger.status,
      awaited: refunds.awaited,
      reason: refunds.reason,
      operatorId: refunds.operatorId,
      createdAt: refunds.createdAt,
    })
    .from(refunds)
    .innerJoin(ledger, and(eq(ledger.tripId, refunds.tripId), eq(ledger.refundId, refunds.id)))
    .where(inArray(refunds.tripId, tripIds))
    .groupBy(refunds.id, ledger.status)
    .orderBy(min(ledger.number));

async function orderRefund(tx, operator, order) {
  const { id, tripId, amount } = order;
  const trip = await lockTrip(tx, tripId, operator);
  const books = await lockBooks(tx, tripId);
  // A repeat orders nothing more, unless the bank refused the whole of the first try.
  if (books.entries.some(({ refundId, status }) => refundId === id && status !== 'failed')) return;
  if (amount > refundable(books)) {
    throw new Refusal('refund_too_large', (language) => ({
      left: moneyText(refundable(books), language),
    }));
  }

  await tx.db
    .insert(refunds)
    .values({ ...order, createdAt: tx.clock.now() })
    .onConflictDoUpdate({ target: refunds.id, set: order });
  // A fare above its quote was two charges, and each gives back no more than it took.
  let left = amount;
  for (const capture of refundableCaptures(books)) {
    const part = Math.min(left, capture.amount);
    if (part > 0)
      await addEntry(tx, tripId, {
        kind: 'refund',
        amount: part,
        parentId: capture.id,
        refundId: id,
      });
    left -= part;
  }
  await recordEvent(tx, trip, 'refund_ordered', { by: operator, data: { amount } });
  await schedule(tx, 'settle', tripId);
}

/** Answers the refund as made or as pending, for the part that the bank has not refused. */
export async function refundTrip(service, operator, tripId, { id, amount, reason }) {
  await inTransaction(service, (tx) =>
    orderRefund(tx, operator, { id, tripId, amount, reason, operatorId: operator.id }),
  );
  const parts = (await listRefunds(service, [tripId])).filter(
    (part) => part.id === id && part.status !== 'failed',
  );
  if (parts.length === 0) {
    const refused = (await readEntries(service, tripId)).findLast(
      ({ refundId }) => refundId === id,
    );
    throw new Refusal('refund_refused', { reason: refused.reason });
  }
  const pending = parts.find(({ status }) => status === 'pending');
  if (pending) await service.db.update(refunds).set({ awaited: true }).where(eq(refunds.id, id));
  return { ...(pending ?? parts[0]), amount: sumOf(parts) };
}
