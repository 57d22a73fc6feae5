import { and, eq, inArray, ne, sum } from 'drizzle-orm';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { found, Refusal } from '../base/refusal.js';
import { findTrip } from '../trips/access.js';
import { moneyText } from '../base/wording.js';
import { refundable, refundableCaptures } from './books.js';
import { addEntry, lockBooks, readEntries } from './ledger.js';
import { ledger, refunds } from './tables.js';

/** The refunds of these trips, each for the part that the bank has not refused. */
export const listRefunds = ({ db }, tripIds) =>
  db
    .select({
      id: refunds.id,
      tripId: refunds.tripId,
      amount: sum(ledger.amount).mapWith(Number),
      reason: refunds.reason,
      operatorId: refunds.operatorId,
      createdAt: refunds.createdAt,
    })
    .from(refunds)
    .innerJoin(
      ledger,
      and(
        eq(ledger.tripId, refunds.tripId),
        eq(ledger.refundId, refunds.id),
        ne(ledger.status, 'failed'),
      ),
    )
    .where(inArray(refunds.tripId, tripIds))
    .groupBy(refunds.id)
    .orderBy(refunds.createdAt);

async function orderRefund(tx, order) {
  const { id, tripId, amount } = order;
  const books = await lockBooks(tx, tripId);
  const [repeated] = await tx.db.select().from(refunds).where(eq(refunds.id, id));
  if (repeated) return repeated;
  if (amount > refundable(books)) {
    throw new Refusal('refund_too_large', (language) => ({
      left: moneyText(refundable(books), language),
    }));
  }

  const refund = found(
    await tx.db
      .insert(refunds)
      .values({ ...order, createdAt: tx.clock.now() })
      .returning(),
  );
  // A fare above its quote was two charges, and each gives back no more than it took.
  let left = amount;
  for (const capture of refundableCaptures(books)) {
    const part = Math.min(left, capture.amount);
    if (part > 0)
      await addEntry(tx, tripId, {
        kind: 'refund',
        amount: part,
        parentId: capture.id,
        refundId: refund.id,
      });
    left -= part;
  }
  await schedule(tx, 'settle', tripId);
  return refund;
}

export async function refundTrip(service, operator, tripId, { id, amount, reason }) {
  await findTrip(service, tripId, operator);
  await inTransaction(service, (tx) =>
    orderRefund(tx, { id, tripId, amount, reason, operatorId: operator.id }),
  );
  const refund = (await listRefunds(service, [tripId])).find((listed) => listed.id === id);
  if (refund) return refund;
  const refused = (await readEntries(service, tripId)).find(({ refundId }) => refundId === id);
  throw new Refusal('refund_refused', { reason: refused.reason });
}
