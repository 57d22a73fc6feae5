import { and, eq, ne } from 'drizzle-orm';
import { rowsWith } from '../db/rows.js';
import { inTransaction } from '../db/transaction.js';
import { recordEvent } from '../trips/events.js';
import { trips } from '../trips/tables.js';
import { totalsOf } from './books.js';
import { askGateway, RIDER_NEEDED } from './gateway.js';
import { cards, ledger, payments } from './tables.js';

export const readEntries = (service, tripId) =>
  rowsWith(service, ledger.tripId, tripId).orderBy(ledger.number);

/** Every change to a trip's money is made under this lock. */
export async function lockBooks(tx, tripId) {
  const [payment] = await rowsWith(tx, payments.tripId, tripId).for('no key update');
  return { payment, entries: await readEntries(tx, tripId) };
}

export const updatePayment = ({ db }, tripId, changes) =>
  db.update(payments).set(changes).where(eq(payments.tripId, tripId));

export const updateEntry = ({ db }, id, changes) =>
  db.update(ledger).set(changes).where(eq(ledger.id, id));

/** Brings the payment's totals in line with its books, and answers whether any has changed. */
export async function saveTotals(tx, books) {
  const totals = totalsOf(books, tx.clock.now());
  const changed = Object.keys(totals).some((name) => totals[name] !== books.payment[name]);
  if (changed) await updatePayment(tx, books.payment.tripId, totals);
  return changed;
}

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

function changesFor(entry, { ok, pending, id, reason, lapsesAt, actionUrl }) {
  const gatewayId = id ?? entry.gatewayId;
  if (pending) return { deferred: true, gatewayId, actionUrl: actionUrl ?? null };
  return {
    status: ok ? 'succeeded' : 'failed',
    gatewayId,
    reason,
    lapsesAt: lapsesAt && new Date(lapsesAt),
    cardToken: null,
    unreported: true,
  };
}

/** A challenge that failed, or needs the rider, says nothing against the card itself. */
async function markCard({ db }, { cardId, status, actionUrl, reason }) {
  const declined = status === 'failed' && !actionUrl && reason !== RIDER_NEEDED;
  await db
    .update(cards)
    .set({ declined })
    .where(and(eq(cards.id, cardId), ne(cards.declined, declined)));
}

async function recordAnswer(tx, asked, answer) {
  const books = await lockBooks(tx, asked.tripId);
  const entry = books.entries.find(({ id }) => id === asked.id);
  // Another run has recorded it, or a repeated booking has taken the hold over.
  if (entry?.status !== 'pending') return entry ?? asked;
  const changes = changesFor(entry, answer);
  await updateEntry(tx, entry.id, changes);
  const { kind, status, amount } = Object.assign(entry, changes);
  if (status === 'pending') return entry;

  await saveTotals(tx, books);
  if (kind === 'hold') await markCard(tx, entry);
  const [trip] = await rowsWith(tx, trips.id, entry.tripId);
  if (trip) await recordEvent(tx, trip, 'bank_answered', { data: { kind, status, amount } });
  return entry;
}

/**
 * Makes the call that a pending entry stands for, outside any transaction, and answers the entry as
 * it then stands. With no verdict it stays pending, and performing it again is harmless.
 */
export async function performEntry(service, entry, entries = []) {
  const parent = entries.find(({ id }) => id === entry.parentId);
  const answer = await askGateway(service, entry, parent?.gatewayId).catch(
    (err) => void service.log.warn({ err, entryId: entry.id }, 'the gateway did not answer'),
  );
  return answer ? inTransaction(service, (tx) => recordAnswer(tx, entry, answer)) : entry;
}
