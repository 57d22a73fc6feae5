import { median } from 'd3-array';
import { sql } from 'drizzle-orm';
import { metresBetween } from '#rules/geo.js';
import { toMinute } from './minutes.js';
import { fleetPace, sightings } from './tables.js';

// The fleet's pace is the time that drives take over the time that the router gives them: 1.25 in
// snow. Each car's own is measured in tracking/pace.js.

/**
 * @typedef {object} Sighting Where a trip's car last was. Times are in minutes.
 * @property {number} at
 * @property {number} movedAt
 */

const STANDING_M = 100;
/** A car has no say in the fleet's pace until it has driven this long. */
const TRUSTED_AFTER_S = 6 * 60;
const SLOWEST = 2;
const STEP = 0.05;

const bounded = (pace) => Math.min(Math.max(pace, 1), SLOWEST);

/** How long a car that should be driving has been seen to stand. Silence is not standing. */
export const minutesStanding = ({ sighting, statusAt }) =>
  sighting ? sighting.at - Math.max(sighting.movedAt, toMinute(statusAt)) : 0;

const sight = (last, { lat, lng, at }) =>
  last && metresBetween(last, { lat, lng }) < STANDING_M
    ? { ...last, at }
    : { lat, lng, at, movedAt: at };

/** Notes where each car on a trip is, and the fleet's pace. Answers whether any has reported. */
export async function measurePace({ db, clock }, plan) {
  const seen = plan.days
    .filter(({ current, driver }) => current && driver.car?.at)
    .map(({ current: { trip }, driver: { car, simulated } }) => {
      const isNew = car.at > (trip.record.sighting?.at ?? 0);
      const sighting = isNew ? sight(trip.record.sighting, car) : trip.record.sighting;
      return { tripId: trip.id, sighting, isNew, pace: !simulated && car.pace };
    });
  const fresh = seen.filter(({ isNew }) => isNew);
  if (fresh.length === 0) return false;
  await db
    .insert(sightings)
    .values(fresh)
    .onConflictDoUpdate({ target: sightings.tripId, set: { sighting: sql`excluded.sighting` } });

  const paces = seen
    .filter(({ pace }) => pace?.routedS >= TRUSTED_AFTER_S)
    .map(({ pace }) => pace.spentS / pace.routedS);
  if (paces.length === 0) return true;
  // The pace so far has a vote, so that one slow car is not a snow day.
  const middle = paces.length > 1 ? median([...paces, plan.pace]) : Math.min(...paces, plan.pace);
  const pace = Number((Math.round(bounded(middle) / STEP) * STEP).toFixed(2));
  const measured = { pace, measuredAt: clock.now() };
  await db
    .insert(fleetPace)
    .values(measured)
    .onConflictDoUpdate({ target: fleetPace.id, set: measured });
  return true;
}
