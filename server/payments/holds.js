import { eq } from 'drizzle-orm';
import { after, DAY, MINUTE } from '#rules/time.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { Refusal } from '../base/refusal.js';
import { openHolds, tripHold } from './books.js';
import { findCard } from './cards.js';
import { addEntry, holdOn, lockBooks, performEntry, updatePayment } from './ledger.js';
import { ledger, payments } from './tables.js';

/** A hold that nothing has taken up by then is given back, for instance after a crash. */
const RESERVATION = 2 * MINUTE;
/** A hold must outlast the pickup by the longest trip. */
const HOLD_MARGIN = DAY;

/** A booking's payment row comes before its hold, and so before the trip itself. */
export const openPayment = ({ db }, riderId, tripId) =>
  db.insert(payments).values({ tripId, riderId }).onConflictDoNothing();

const setReservation = ({ db }, holdId, reservedUntil) =>
  db.update(ledger).set({ reservedUntil }).where(eq(ledger.id, holdId));

/** A repeated request picks up the hold that the first one began. */
async function reserveHold(tx, { tripId, card, amount, once }) {
  const books = await lockBooks(tx, tripId);
  if (once && books.payment.holdId) return null;
  const reservedUntil = after(tx.clock.now(), RESERVATION);
  const begun = [
    ...books.entries.filter(({ status }) => status === 'pending'),
    ...openHolds(books),
  ].find((entry) => entry.reservedUntil && entry.cardId === card.id && entry.amount === amount);
  await schedule(tx, 'settle', tripId, reservedUntil);
  if (!begun) return addEntry(tx, tripId, { ...holdOn(card, amount), reservedUntil });
  await setReservation(tx, begun.id, reservedUntil);
  return begun;
}

async function authorise(service, entry) {
  const attempt = () => performEntry(service, entry);
  const hold =
    entry.status === 'pending'
      ? await attempt()
          .catch(attempt)
          .catch((err) => {
            service.log.warn({ err }, 'the gateway did not answer');
            throw new Refusal('payment_unavailable');
          })
      : entry;
  if (hold.status === 'failed') throw new Refusal('card_declined', { reason: hold.reason });
  return hold;
}

async function adoptHold(tx, hold) {
  const books = await lockBooks(tx, hold.tripId);
  if (!openHolds(books).some(({ id }) => id === hold.id)) throw new Refusal('payment_unavailable');
  await findCard(tx, books.payment.riderId, hold.cardId);
  await setReservation(tx, hold.id, null);
  await updatePayment(tx, hold.tripId, { holdId: hold.id, cardId: hold.cardId });
  // The hold that this one replaces goes back now.
  await schedule(tx, 'settle', hold.tripId, books.payment.holdId ? undefined : hold.lapsesAt);
}

/**
 * Holds `amount` on the card, then runs `work(tx, adopt)`, which calls `adopt()` to make it the
 * trip's hold. If `work` refuses, the hold goes back at once. With `once`, a trip that already has
 * a hold gets no second one.
 */
export async function withHold(service, request, work) {
  const entry = await inTransaction(service, (tx) => reserveHold(tx, request));
  const hold = entry && (await authorise(service, entry));
  try {
    return await inTransaction(service, (tx) => work(tx, () => adoptHold(tx, hold)));
  } catch (error) {
    if (hold && error instanceof Refusal) {
      await inTransaction(service, async (tx) => {
        await lockBooks(tx, hold.tripId);
        await setReservation(tx, hold.id, null);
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
    const covered = tripHold(books)?.lapsesAt > after(pickupAt, HOLD_MARGIN);
    return { covered, cardId: books.payment.cardId };
  });
