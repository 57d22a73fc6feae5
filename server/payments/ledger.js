import { and, eq } from 'drizzle-orm';
import { inTransaction } from '../db/transaction.js';
import { recordEvent } from '../trips/events.js';
import { trips } from '../trips/tables.js';
import { totalsOf } from './books.js';
import { ledger, payments } from './tables.js';

export const readEntries = ({ db }, tripId) =>
  db.select().from(ledger).where(eq(ledger.tripId, tripId)).orderBy(ledger.number);

/** Every change to a trip's money is made under this lock. */
export async function lockBooks(tx, tripId) {
  const [payment] = await tx.db
    .select()
    .from(payments)
    .where(eq(payments.tripId, tripId))
    .for('no key update');
  return { payment, entries: await readEntries(tx, tripId) };
}

export const updatePayment = ({ db }, tripId, changes) =>
  db.update(payments).set(changes).where(eq(payments.tripId, tripId));

export async function addEntry({ db, clock }, tripId, entry) {
  const [added] = await db
    .insert(ledger)
    .values({ tripId, createdAt: clock.now(), ...entry })
    .returning();
  return added;
}

export const holdOn = (card, amount) => ({
  kind: 'hold',
  amount,
  cardId: card.id,
  cardToken: card.token,
});

function callGateway(gateway, { id: key, kind, amount, cardToken }, parentId) {
  if (kind === 'hold') return gateway.authorise({ key, amount, cardToken });
  if (kind === 'capture') return gateway.capture({ key, amount, holdId: parentId });
  if (kind === 'release') return gateway.release({ key, holdId: parentId });
  return gateway.refund({ key, amount, chargeId: parentId });
}

async function recordAnswer(tx, entry, answer) {
  await lockBooks(tx, entry.tripId);
  const [answered] = await tx.db
    .update(ledger)
    .set({
      status: answer.ok ? 'succeeded' : 'failed',
      gatewayId: answer.id,
      reason: answer.reason,
      lapsesAt: answer.lapsesAt && new Date(answer.lapsesAt),
      cardToken: null,
    })
    .where(and(eq(ledger.id, entry.id), eq(ledger.status, 'pending')))
    .returning({ kind: ledger.kind, status: ledger.status, amount: ledger.amount });
  const books = await lockBooks(tx, entry.tripId);
  await updatePayment(tx, entry.tripId, totalsOf(books));
  const [trip] = await tx.db.select().from(trips).where(eq(trips.id, entry.tripId));
  if (trip && answered) await recordEvent(tx, trip, 'bank_answered', { data: answered });
  return books.entries.find(({ id }) => id === entry.id);
}

/**
 * Makes the call that a pending entry stands for, outside any transaction, and answers the entry as
 * it ended. If this throws, the entry stays pending, and repeating it is harmless.
 */
export async function performEntry(service, entry, entries = []) {
  const parent = entries.find(({ id }) => id === entry.parentId);
  const answer = await callGateway(service.gateway, entry, parent?.gatewayId);
  return inTransaction(service, (tx) => recordAnswer(tx, entry, answer));
}
