import { and, eq, gt } from 'drizzle-orm';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { planSettlement, totalsOf } from './books.js';
import { addEntry, holdOn, lockBooks, performEntry, updatePayment } from './ledger.js';
import { cards, payments } from './tables.js';

async function nextCall(tx, tripId) {
  const books = await lockBooks(tx, tripId);
  const { payment, entries } = books;
  const pending = entries.find(({ status }) => status === 'pending');
  if (pending) return { entry: pending, entries };

  const { entry, againAt } = planSettlement(books, tx.clock.now());
  if (!entry) return { againAt };
  if (entry.kind !== 'hold') return { entry: await addEntry(tx, tripId, entry), entries };

  const [card] = await tx.db.select().from(cards).where(eq(cards.id, payment.cardId));
  const hold = await addEntry(tx, tripId, holdOn(card, entry.amount));
  await updatePayment(tx, tripId, { holdId: hold.id, mayCharge: false });
  return { entry: hold, entries };
}

/** The `settle` job: captures, releases and refunds until the ledger matches what is due. */
export async function settle(service, tripId) {
  for (;;) {
    const { entry, entries, againAt } = await inTransaction(service, (tx) => nextCall(tx, tripId));
    if (!entry) return againAt;
    await performEntry(service, entry, entries);
  }
}

/** Says what an ended trip costs. Zero gives the hold back. */
export async function settleUp(tx, { id: tripId, finalFare, cancelFee }) {
  const due = finalFare ?? cancelFee;
  const { payment, entries } = await lockBooks(tx, tripId);
  const totals = totalsOf({ payment: { ...payment, due }, entries });
  await updatePayment(tx, tripId, { due, mayCharge: true, ...totals });
  await schedule(tx, 'settle', tripId);
}

const isDebtOf = (riderId) => and(eq(payments.riderId, riderId), gt(payments.owed, 0));

export async function amountOwedBy({ db }, riderId) {
  const debts = await db.select({ owed: payments.owed }).from(payments).where(isDebtOf(riderId));
  return debts.reduce((total, { owed }) => total + owed, 0);
}

/** Asks the card of a new booking for what earlier trips left unpaid. */
export async function collectDebts(tx, riderId, cardId) {
  const debts = await tx.db
    .update(payments)
    .set({ cardId, mayCharge: true })
    .where(isDebtOf(riderId))
    .returning();
  for (const { tripId } of debts) await schedule(tx, 'settle', tripId);
}
