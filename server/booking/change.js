import { isInLateWindow } from '#rules/cancellation.js';
import { hasEnded } from '#rules/tripStates.js';
import { inTransaction } from '../db/transaction.js';
import { fitsInDiary } from '../dispatch/diary.js';
import { findCard } from '../payments/cards.js';
import { readCover, withHold } from '../payments/holds.js';
import { Refusal } from '../base/refusal.js';
import { findTrip, lockTrip } from '../trips/access.js';
import { flightNumberFor, termsOf } from './book.js';
import { refusalFor, updateTrip } from '../trips/move.js';
import { redeemQuote } from './quotes.js';

const END_FIELDS = ['pickupLat', 'pickupLng', 'dropLat', 'dropLng'];

function changeable(trip) {
  if (trip.status === 'scheduled') return trip;
  throw hasEnded(trip.status) ? refusalFor(trip) : new Refusal('too_late_to_change');
}

async function applyChanges(tx, trip, changes) {
  const moved = changes.pickupAt && changes.pickupAt.getTime() !== trip.pickupAt.getTime();
  const keepsDriver =
    trip.driverId && (!moved || (await fitsInDiary(tx, trip.driverId, { ...trip, ...changes })));
  return updateTrip(tx, trip, 'changed', {
    ...changes,
    // Moving a trip at the last minute is no way round the late-cancellation fee.
    movedLate:
      trip.movedLate || Boolean(moved && isInLateWindow(trip.scheduledFor, tx.clock.now())),
    driverId: keepsDriver ? trip.driverId : null,
  });
}

/** Makes the changes once `amount` is held on the card, in place of the trip's earlier hold. */
export async function changeWithHold(service, trip, cardId, changes) {
  const card = await findCard(service, trip.riderId, cardId);
  const amount = changes.quotedFare ?? trip.quotedFare;
  return withHold(service, { tripId: trip.id, card, amount }, async (tx, adoptHold) => {
    const locked = changeable(await lockTrip(tx, trip.id));
    if (locked.quotedFare !== trip.quotedFare && locked.quotedFare !== amount)
      throw new Refusal('quote_expired');
    await adoptHold();
    return changes.quotedFare
      ? applyChanges(tx, locked, changes)
      : updateTrip(tx, locked, 'hold_renewed', { ...changes, needsCard: false });
  });
}

/** A new time, flight number or note, until the trip is released. The hold follows the fare. */
export async function changeTrip(service, user, id, { quoteId, ...changes }) {
  const trip = changeable(await findTrip(service, id, user));
  changes.by = user;
  if (changes.note === null) changes.note = '';
  if ('flightNumber' in changes)
    changes.flightNumber = flightNumberFor(service.region, trip, changes.flightNumber);

  if (quoteId) {
    const quote = await redeemQuote(service, user.id, quoteId);
    if (!quote.scheduledFor || END_FIELDS.some((field) => quote[field] !== trip[field]))
      throw new Refusal('quote_mismatch');
    Object.assign(changes, termsOf(quote, trip.vehicleClass, service.clock.now()), {
      pickupAt: quote.scheduledFor,
      // Either the present hold lasts until the new time, or a new one is made.
      needsCard: false,
    });
    const { covered, cardId } = await readCover(service, id, changes.pickupAt);
    if (!covered || changes.quotedFare !== trip.quotedFare)
      return changeWithHold(service, trip, cardId, changes);
  }
  return inTransaction(service, async (tx) => {
    const locked = changeable(await lockTrip(tx, id));
    if (quoteId && locked.quotedFare !== changes.quotedFare) throw new Refusal('quote_expired');
    return applyChanges(tx, locked, changes);
  });
}

export const changeCard = async (service, user, id, { cardId }) =>
  changeWithHold(service, changeable(await findTrip(service, id, user)), cardId, { by: user });
