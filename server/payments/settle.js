import { min } from 'd3-array';
import { after, HOUR, msBetween, SECOND } from '#rules/time.js';
import { rowsWith } from '../db/rows.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { liveHolds, planSettlement, totalsOf } from './books.js';
import { listCards } from './cards.js';
import { addEntry, holdOn, lockBooks, performEntry, saveTotals, updatePayment } from './ledger.js';
import { reportOutcome, stuckTime } from './outcome.js';
import { cards } from './tables.js';

/** Writes the hold from which `amount` will be captured. The card is asked once. */
export async function beginCharge(tx, tripId, card, amount) {
  const hold = await addEntry(tx, tripId, holdOn(card, amount));
  await updatePayment(tx, tripId, { holdId: hold.id, mayCharge: false });
}

/** Each wait is as long as all those before it, up to an hour. */
function retryTime({ createdAt, reservedUntil }, now) {
  if (reservedUntil > now) return reservedUntil;
  return after(now, Math.min(Math.max(msBetween(createdAt, now), SECOND), HOUR));
}

function nextLook(books, now) {
  const pending = books.entries.filter(({ status }) => status === 'pending');
  const times = [
    ...pending.flatMap((entry) => [retryTime(entry, now), stuckTime(entry)]),
    ...liveHolds(books, now).map(({ lapsesAt }) => lapsesAt),
  ];
  return min(times.filter((time) => time > now));
}

/** The next entry that this round has not `tried`. With none left, the round is reported. */
async function nextCall(tx, tripId, tried) {
  const books = await lockBooks(tx, tripId);
  const now = tx.clock.now();
  // A hold that is still reserved is in the hands of the request that asked for it.
  const pending = books.entries.find(
    ({ id, status, reservedUntil }) =>
      status === 'pending' && !tried.has(id) && !(reservedUntil > now),
  );
  if (pending) {
    await saveTotals(tx, books);
    return { entry: pending, entries: books.entries };
  }

  const { entry, againAt } = planSettlement(books, now);
  if (!entry) {
    await reportOutcome(tx, books);
    return { againAt: min([againAt, nextLook(books, now)]) };
  }
  if (entry.kind === 'hold') {
    const [card] = await rowsWith(tx, cards.id, books.payment.cardId);
    await beginCharge(tx, tripId, card, entry.amount);
  } else {
    await addEntry(tx, tripId, entry);
  }
  return nextCall(tx, tripId, tried);
}

/**
 * The `settle` job: captures, releases and refunds until the ledger matches what is due. A call that
 * gets no verdict holds up no other, and is tried again in a later round.
 */
export async function settle(service, tripId) {
  const tried = new Set();
  for (;;) {
    const next = await inTransaction(service, (tx) => nextCall(tx, tripId, tried));
    if (!next.entry) return next.againAt;
    tried.add(next.entry.id);
    await performEntry(service, next.entry, next.entries);
  }
}

/**
 * Says what an ended trip costs. Zero gives the hold back. A trip that is later recorded as driven
 * comes here again, and by then its card may be gone.
 */
export async function settleUp(tx, { id: tripId, riderId, finalFare, cancelFee }) {
  const { payment, entries } = await lockBooks(tx, tripId);
  const due = Math.max(finalFare ?? cancelFee, payment.charged + payment.charging);
  const cardId = payment.cardId ?? (await listCards(tx, riderId))[0]?.id;
  const totals = totalsOf({ payment: { ...payment, due }, entries }, tx.clock.now());
  await updatePayment(tx, tripId, { due, cardId, mayCharge: true, ...totals });
  await schedule(tx, 'settle', tripId);
}
