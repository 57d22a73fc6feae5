import { and, eq, gt, isNull } from 'drizzle-orm';
import { after, DAY, MINUTE } from '#rules/time.js';
import { Refusal } from '../base/refusal.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { openHolds, tripHold } from './books.js';
import { findCard } from './cards.js';
import { PAGE_EXPIRED, RIDER_NEEDED, visitRefusal } from './gateway.js';
import {
  addEntry,
  holdOn,
  lockBooks,
  performEntry,
  saveTotals,
  updateEntry,
  updatePayment,
} from './ledger.js';
import { ledger, payments } from './tables.js';

/** A hold that nothing has taken up by then is given back, for instance after a crash. */
const RESERVATION = 2 * MINUTE;
/** The same for one that waits for the rider, or for the bank's verdict. */
const LONG_RESERVATION = 15 * MINUTE;
/** A hold should outlast the pickup by the longest trip, with time to spare. */
const HOLD_MARGIN = DAY;

/** A booking's payment row comes before its hold, and so before the trip itself. */
export const openPayment = ({ db }, riderId, tripId) =>
  db.insert(payments).values({ tripId, riderId }).onConflictDoNothing();

/**
 * A booking that is repeated after the bank's page has a new trip id, unless it has the same
 * Idempotency-Key. The hold that its first try began, for a trip that never came about, moves to it.
 */
async function takeOverDeferredHold(tx, { tripId, card, amount }) {
  const [waiting] = await tx.db
    .select({ id: ledger.id, tripId: ledger.tripId })
    .from(ledger)
    .innerJoin(payments, eq(payments.tripId, ledger.tripId))
    .where(
      and(
        ledger.deferred,
        eq(ledger.cardId, card.id),
        eq(ledger.amount, amount),
        gt(ledger.reservedUntil, tx.clock.now()),
        isNull(payments.holdId),
      ),
    )
    .limit(1)
    .for('no key update');
  if (!waiting || waiting.tripId === tripId) return;
  await updateEntry(tx, waiting.id, { tripId });
  for (const id of [waiting.tripId, tripId]) await saveTotals(tx, await lockBooks(tx, id));
}

/** A repeated request picks up the hold that the first one began, or the verdict that it missed. */
async function reserveHold(tx, request) {
  const { tripId, card, amount, once, riderPresent } = request;
  if (once) await takeOverDeferredHold(tx, request);
  const books = await lockBooks(tx, tripId);
  if (once && books.payment.holdId) return null;
  const now = tx.clock.now();
  const begun = [
    ...books.entries.filter(({ status }) => status === 'pending'),
    ...openHolds(books),
    ...books.entries.filter((entry) => entry.status === 'failed' && entry.reservedUntil > now),
  ].find((entry) => entry.reservedUntil && entry.cardId === card.id && entry.amount === amount);
  const reservedUntil = after(now, RESERVATION);
  await schedule(tx, 'settle', tripId, reservedUntil);
  if (!begun) return addEntry(tx, tripId, { ...holdOn(card, amount), riderPresent, reservedUntil });
  await updateEntry(tx, begun.id, { reservedUntil });
  return begun;
}

function refusalFor(hold, riderPresent) {
  const { status, reason, actionUrl, deferred } = hold;
  const isChallenged = status === 'pending' && actionUrl;
  if (!riderPresent && (isChallenged || reason === RIDER_NEEDED))
    return new Refusal('rider_needed');
  if (isChallenged) return visitRefusal('authentication_required', hold);
  if (status === 'failed') return new Refusal('card_declined', { reason });
  return new Refusal(deferred ? 'payment_unavailable.deciding' : 'payment_unavailable');
}

async function obtainHold(service, request) {
  const entry = await inTransaction(service, (tx) => reserveHold(tx, request));
  const hold = entry?.status === 'pending' ? await performEntry(service, entry) : entry;
  if (!hold || hold.status === 'succeeded') return hold;
  if (hold.status === 'failed') {
    await updateEntry(service, hold.id, { reservedUntil: null });
    // A page that the rider left a while ago is no answer to what they ask now.
    if (entry.deferred && hold.reason === PAGE_EXPIRED) return obtainHold(service, request);
  } else if (hold.deferred || request.retryAfter) {
    const reservedUntil = after(service.clock.now(), LONG_RESERVATION + (request.retryAfter ?? 0));
    await updateEntry(service, hold.id, { reservedUntil });
  }
  throw refusalFor(hold, request.riderPresent);
}

async function adoptHold(tx, { id, tripId, cardId, lapsesAt }) {
  const books = await lockBooks(tx, tripId);
  if (!openHolds(books).some((open) => open.id === id)) throw new Refusal('payment_unavailable');
  await findCard(tx, books.payment.riderId, cardId);
  await updateEntry(tx, id, { reservedUntil: null });
  await updatePayment(tx, tripId, { holdId: id, cardId });
  // The hold that this one replaces goes back now.
  await schedule(tx, 'settle', tripId, books.payment.holdId ? undefined : lapsesAt);
}

/**
 * Holds `amount` on the `card` for `tripId`, then runs `work(tx, adopt)`, which calls `adopt()` to
 * make it the trip's hold. If `work` refuses, the hold goes back at once. With `once`, a trip that
 * already has a hold gets no second one. The bank may challenge only while `riderPresent`.
 * A caller who will ask again says when, as `retryAfter`, and a hold with no verdict is kept for them.
 */
export async function withHold(service, request, work) {
  const hold = await obtainHold(service, { riderPresent: true, ...request });
  try {
    return await inTransaction(service, (tx) => work(tx, () => adoptHold(tx, hold)));
  } catch (error) {
    if (hold && error instanceof Refusal) {
      await inTransaction(service, async (tx) => {
        await lockBooks(tx, hold.tripId);
        await updateEntry(tx, hold.id, { reservedUntil: null });
        await schedule(tx, 'settle', hold.tripId);
      });
    }
    throw error;
  }
}

/** Whether the trip's hold will still be good when a trip at `pickupAt` ends, and on which card. */
export const readCover = (service, tripId, pickupAt) =>
  inTransaction(service, async (tx) => {
    const books = await lockBooks(tx, tripId);
    const { cardId, holdProblem } = books.payment;
    const lapsesAt = tripHold(books)?.lapsesAt;
    return { covered: lapsesAt > after(pickupAt, HOLD_MARGIN), lapsesAt, cardId, holdProblem };
  });
