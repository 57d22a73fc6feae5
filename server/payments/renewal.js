import { HOLD_RENEWAL_LEAD, NEW_CARD_DEADLINE_LEAD } from '#rules/limits.js';
import { after, HOUR, MINUTE } from '#rules/time.js';
import { clearAlerts, raiseAlert } from '../alerts/alerts.js';
import { Refusal } from '../base/refusal.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { markTripNewsSeen } from '../notifications/seen.js';
import { lockTrip } from '../trips/access.js';
import { announceTrip } from '../trips/announce.js';
import { moveTrip, updateTrip } from '../trips/move.js';
import { findCard } from './cards.js';
import { readCover, withHold } from './holds.js';
import { updatePayment } from './ledger.js';

const RETRY_AFTER = 30 * MINUTE;
const LONGEST_TRIP = 12 * HOUR;

/** What a renewal that is refused with each code means for the trip. */
const PROBLEMS = {
  card_declined: { name: 'declined', event: 'card_needed', alert: 'needs_card' },
  rider_needed: { name: 'challenged', event: 'confirmation_needed', alert: 'needs_card' },
  payment_unavailable: { name: 'unanswered', event: 'renewal_unanswered', alert: 'renewal_stuck' },
};
const ALERTS = ['needs_card', 'renewal_stuck'];

const renewalTime = (trip) => after(trip.pickupAt, -HOLD_RENEWAL_LEAD);
const cardDeadline = (trip) => after(trip.pickupAt, -NEW_CARD_DEADLINE_LEAD);

/** A reaction to whatever books, moves or ends a trip, or gives it another hold. */
export async function watchHold(tx, trip, { before }) {
  if (!trip.scheduledFor) return;
  const mayHaveProblem = renewalTime(before) <= tx.clock.now();
  await schedule(tx, 'hold', trip.id, mayHaveProblem ? undefined : renewalTime(trip));
}

async function clearProblem(tx, trip) {
  await updatePayment(tx, trip.id, { holdProblem: null });
  await clearAlerts(tx, ALERTS, { tripId: trip.id });
  await markTripNewsSeen(tx, trip.id, ['renewal_declined', 'renewal_challenged']);
  announceTrip(tx, trip);
}

async function noteProblem(tx, tripId, { name, event, alert }) {
  const trip = await lockTrip(tx, tripId);
  const { covered, holdProblem } = await readCover(tx, tripId, trip.pickupAt);
  if (trip.endedAt || covered || holdProblem === name) return;
  const data = { amount: trip.quotedFare };
  await updatePayment(tx, tripId, { holdProblem: name });
  await clearAlerts(tx, ALERTS, { tripId });
  await raiseAlert(tx, alert, { tripId, dueAt: trip.pickupAt, data });
  // A silent gateway is not the rider's fault: the trip stands, and is charged afresh at its end.
  await updateTrip(tx, trip, event, { needsCard: alert === 'needs_card', data });
}

/** Answers the `trip` and its cover if the hold must be renewed now, else when to look `againAt`. */
async function reviewHold(tx, tripId) {
  const trip = await lockTrip(tx, tripId);
  const now = tx.clock.now();
  const { covered, lapsesAt, cardId, holdProblem } = await readCover(tx, tripId, trip.pickupAt);
  const isSettled = trip.endedAt || covered;
  if (isSettled || (renewalTime(trip) > now && !trip.needsCard)) {
    if (holdProblem) await clearProblem(tx, trip);
    return isSettled ? {} : { againAt: renewalTime(trip) };
  }
  if (!trip.needsCard) return { trip, cardId, lapsesAt };
  if (cardDeadline(trip) > now) return { againAt: cardDeadline(trip) };
  if (trip.status === 'scheduled')
    await moveTrip(tx, trip, 'cancelled', { cancelledBy: 'system', cancelReason: 'no_card' });
  return {};
}

async function renew(service, { id: tripId, riderId, quotedFare: amount }, cardId) {
  const card = await findCard(service, riderId, cardId);
  const request = { tripId, card, amount, riderPresent: false, retryAfter: RETRY_AFTER };
  await withHold(service, request, async (tx, adoptHold) => {
    const trip = await lockTrip(tx, tripId);
    const { covered } = await readCover(tx, tripId, trip.pickupAt);
    // The trip has ended or changed while the bank was asked.
    if (trip.endedAt || covered || trip.quotedFare !== amount) throw new Refusal('wrong_step');
    await adoptHold();
    await updateTrip(tx, trip, 'hold_renewed', { needsCard: false });
  });
}

/**
 * The `hold` job. Holds lapse after about a week, so a far-off trip is authorised again. If the bank
 * will not, the rider is asked, and with no good card by the deadline the trip is cancelled for free.
 */
export async function keepHold(service, tripId) {
  const { trip, cardId, lapsesAt, againAt } = await inTransaction(service, (tx) =>
    reviewHold(tx, tripId),
  );
  if (!trip) return againAt;
  try {
    await renew(service, trip, cardId);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // A late flight has only eaten into the margin, which is no reason to put its trip at stake.
    if (lapsesAt > after(trip.pickupAt, LONGEST_TRIP)) return;
    const problem = PROBLEMS[error.code];
    if (problem) await inTransaction(service, (tx) => noteProblem(tx, tripId, problem));
    return after(service.clock.now(), RETRY_AFTER);
  }
}
