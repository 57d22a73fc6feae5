import { randomUUID } from 'node:crypto';
import { sum } from 'd3-array';
import { RELEASE_LEAD } from '#rules/limits.js';
import { ASK_LEAD_MIN } from '#rules/shifts.js';
import { after } from '#rules/time.js';
import { rowsWith } from '../db/rows.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { QUICK_DAY_TRIPS, reviewNow, reviewSoon } from './agenda.js';
import { askDrivers } from './asking.js';
import { commitMoves } from './commit.js';
import { WATCHED_MIN } from './conditions.js';
import { dayTripOf } from './dayTrip.js';
import { movesToPlace } from './insertion.js';
import { dateOf, toMinute } from './minutes.js';
import { takeBack } from './reservations.js';
import { cachedPlan, readPlanAround, rememberPlace } from './snapshot.js';
import { reservations } from './tables.js';

/** Gives a trip the best place that there is without a search. The review of its date does the rest. */
async function placeAtOnce(service, record, isNew) {
  const ended = isNew ? [] : await rowsWith(service, reservations.tripId, record.id);
  if (ended.some(({ endedAt }) => !endedAt)) return;
  const date = dateOf(record.pickupAt);
  const plan = await cachedPlan(service, date);
  const trip = dayTripOf({ ...record, ended }, plan);
  const moves =
    !record.cutOff &&
    movesToPlace(plan, trip)?.map((move) => ({ ...move, reservationId: randomUUID() }));
  const isPlaced = moves && (await commitMoves(service, plan, moves));
  if (isPlaced && moves.length === 1) rememberPlace(service, date, plan, moves[0]);
  const leadMin = trip.at - toMinute(service.clock.now());
  if (leadMin > ASK_LEAD_MIN && (isPlaced || plan.days.length === 0)) return;
  if (sum(plan.days, ({ trips }) => trips.length) <= QUICK_DAY_TRIPS)
    return inTransaction(service, (tx) => reviewNow(tx, date));
  if (!isPlaced || leadMin > WATCHED_MIN) return;
  const driverIds = moves.map(({ day }) => day.driver.id);
  await askDrivers(service, await readPlanAround(service, driverIds, [record.pickupAt]));
}

/** Has the plan find a place for a scheduled trip, before the call that caused it answers. */
export async function findPlace(tx, trip, { isNew = false } = {}) {
  await reviewSoon(tx, dateOf(trip.pickupAt));
  // A one-off command has no roads, and leaves it to the review.
  if (!tx.region) return;
  tx.afterCommit(async (service) => {
    await placeAtOnce(service, trip, isNew);
    if (trip.pickupAt <= after(service.clock.now(), RELEASE_LEAD))
      await inTransaction(service, (tx) => schedule(tx, 'dispatch', trip.id));
  }, `place ${trip.id}`);
}

/** Takes a locked trip from its driver, gives it back to the plan, and answers it. */
export async function returnToPlan(tx, held, ending, options) {
  const trip = await takeBack(tx, held, ending, options);
  await findPlace(tx, trip);
  return trip;
}
