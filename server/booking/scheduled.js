import {
  HOLD_RENEWAL_LEAD,
  NEW_CARD_DEADLINE_LEAD,
  RELEASE_LEAD,
  REMINDER_LEAD,
} from '#rules/limits.js';
import { after, MINUTE } from '#rules/time.js';
import { inTransaction } from '../db/transaction.js';
import { giveTrip, isOnline, takeDriver } from '../dispatch/assign.js';
import { schedule } from '../jobs/queue.js';
import { readCover } from '../payments/holds.js';
import { Refusal } from '../base/refusal.js';
import { lockTrip } from '../trips/access.js';
import { changeWithHold } from './change.js';
import { moveTrip, updateTrip } from '../trips/move.js';

const LEADS = [HOLD_RENEWAL_LEAD, NEW_CARD_DEADLINE_LEAD, REMINDER_LEAD, RELEASE_LEAD];
const RENEWAL_RETRY = 10 * MINUTE;

const isWithin = (trip, lead, now) => after(trip.scheduledFor, -lead) <= now;

/** A driver assigned ahead keeps the trip if online and free. Otherwise it is dispatched as usual. */
async function release(tx, trip) {
  const { driverId } = trip;
  const keepsDriver =
    driverId && (await isOnline(tx, driverId)) && (await takeDriver(tx, driverId));
  if (keepsDriver) return giveTrip(tx, trip, driverId);
  return moveTrip(tx, trip, 'searching', { driverId: null });
}

async function actOnDeadlines(tx, tripId) {
  const trip = await lockTrip(tx, tripId);
  const now = tx.clock.now();
  if (trip.status !== 'scheduled') return trip;
  if (trip.needsCard && isWithin(trip, NEW_CARD_DEADLINE_LEAD, now)) {
    return moveTrip(tx, trip, 'cancelled', { cancelledBy: 'system' });
  }
  if (isWithin(trip, RELEASE_LEAD, now)) return release(tx, trip);
  return trip;
}

/** The reminder is still owed to a rider whose driver has set off early. */
async function remindIfDue(tx, tripId) {
  const trip = await actOnDeadlines(tx, tripId);
  if (trip.endedAt || trip.startedAt || trip.reminded) return trip;
  if (!isWithin(trip, REMINDER_LEAD, tx.clock.now())) return trip;
  return updateTrip(tx, trip, 'reminded', { reminded: true });
}

const askForAnotherCard = (service, tripId) =>
  inTransaction(service, async (tx) => {
    const trip = await lockTrip(tx, tripId);
    if (trip.status !== 'scheduled' || trip.needsCard) return;
    if ((await readCover(tx, tripId, trip.pickupAt)).covered) return;
    await updateTrip(tx, trip, 'card_needed', { needsCard: true });
  });

/** Holds lapse after about a week, so a far-off trip is authorised again. False if that must wait. */
async function renewHold(service, trip) {
  const { covered, cardId } = await readCover(service, trip.id, trip.pickupAt);
  try {
    if (!covered) await changeWithHold(service, trip, cardId, {});
    return true;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (error.code === 'card_declined') await askForAnotherCard(service, trip.id);
    return false;
  }
}

/** The `scheduled` job: the hold's renewal, the deadline for a new card, the reminder and the release. */
export async function scheduledStep(service, tripId) {
  const trip = await inTransaction(service, (tx) => remindIfDue(tx, tripId));
  if (trip.endedAt) return;
  const now = service.clock.now();
  const times = LEADS.map((lead) => after(trip.scheduledFor, -lead));
  const mayRenew =
    trip.status === 'scheduled' && !trip.needsCard && isWithin(trip, HOLD_RENEWAL_LEAD, now);
  if (mayRenew && !(await renewHold(service, trip))) times.push(after(now, RENEWAL_RETRY));
  return times.filter((time) => time > now).sort((a, b) => a - b)[0];
}

export const watchDeadlines = (tx, trip) => schedule(tx, 'scheduled', trip.id);
