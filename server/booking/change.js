import { hasEnded } from '#rules/tripStates.js';
import { Refusal } from '../base/refusal.js';
import { inTransaction } from '../db/transaction.js';
import { findCard } from '../payments/cards.js';
import { readCover, withHold } from '../payments/holds.js';
import { findTrip, lockTrip } from '../trips/access.js';
import { refusalFor, updateTrip } from '../trips/move.js';
import { amendmentOf } from './amendment.js';
import { redeemQuote } from './quotes.js';

function changeable(trip) {
  if (trip.status === 'scheduled') return trip;
  throw hasEnded(trip.status) ? refusalFor(trip) : new Refusal('too_late_to_change');
}

/** Changes anything of a scheduled trip, until it is released. The hold follows the fare and the card. */
export async function changeTrip(service, user, id, { quoteId, cardId, ...request }) {
  if (request.free && user.role !== 'operator') throw new Refusal('forbidden');
  const seen = changeable(await findTrip(service, id, user));
  const quote = quoteId ? await redeemQuote(service, seen.riderId, quoteId, seen) : undefined;
  if (quote && !quote.scheduledFor) throw new Refusal('quote_mismatch');

  const { quotedFare, pickupAt } = { ...seen, ...amendmentOf(service, seen, request, quote) };
  const cover = await readCover(service, id, pickupAt);
  const changesCard = Boolean(cardId) && cardId !== cover.cardId;
  const needsHold =
    changesCard || quotedFare !== seen.quotedFare || (!cover.covered && Boolean(quote ?? cardId));

  async function amend(tx, adoptHold) {
    // Worked out again, since another change may have come first.
    const trip = changeable(await lockTrip(tx, id));
    const changes = amendmentOf(tx, trip, request, quote);
    const heldFare = adoptHold ? quotedFare : trip.quotedFare;
    if ((changes.quotedFare ?? trip.quotedFare) !== heldFare) throw new Refusal('quote_expired');
    await adoptHold?.();
    const fields = Object.keys(changes);
    if (fields.length === 0 && !adoptHold) return trip;
    return updateTrip(tx, trip, fields.length > 0 ? 'changed' : 'hold_renewed', {
      ...changes,
      by: user,
      data: { fields, fare: changes.quotedFare, free: request.free },
      needsCard: trip.needsCard && !adoptHold && !cover.covered,
    });
  }

  if (!needsHold) return inTransaction(service, (tx) => amend(tx));
  const card = await findCard(service, seen.riderId, cardId ?? cover.cardId);
  const riderPresent = user.role === 'rider';
  return withHold(service, { tripId: id, card, amount: quotedFare, riderPresent }, amend);
}

/** Holds the fare again, on the same card or another. */
export async function changeCard(service, by, id, { cardId }) {
  const trip = changeable(await findTrip(service, id, by));
  const card = await findCard(service, trip.riderId, cardId);
  const amount = trip.quotedFare;
  return withHold(service, { tripId: trip.id, card, amount }, async (tx, adoptHold) => {
    const locked = changeable(await lockTrip(tx, trip.id));
    if (locked.quotedFare !== amount) throw new Refusal('quote_expired');
    await adoptHold();
    return updateTrip(tx, locked, 'hold_renewed', { by, needsCard: false });
  });
}
