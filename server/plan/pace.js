import { median } from 'd3-array';
import { sql } from 'drizzle-orm';
import { metresBetween } from '#rules/geo.js';
import { toMinute } from './minutes.js';
import { fleetPace, sightings } from './tables.js';

// A pace is the time that a drive takes over the time that the router gives it: 1.25 in snow.

/**
 * @typedef {object} Sighting Where a trip's car last was, and how it has been going. In minutes.
 * @property {number} at
 * @property {number} movedAt
 * @property {number} spent On the move lately.
 * @property {number} routed What the router allows for the same ground.
 */

const STANDING_M = 100;
const MEMORY_MIN = 45;
/** Until a car has driven much more than this, its pace is mostly the fleet's. */
const TRUSTED_AFTER_MIN = 6;
const SLOWEST = 2;
const STEP = 0.05;

const bounded = (pace) => Math.min(Math.max(pace, 1), SLOWEST);

export function carPace(sighting, fleet) {
  const { spent = 0, routed = 0 } = sighting ?? {};
  return bounded((spent + fleet * TRUSTED_AFTER_MIN) / (Math.max(routed, 0) + TRUSTED_AFTER_MIN));
}

/** How long a car that should be driving has been seen to stand. Silence is not standing. */
export const minutesStanding = ({ sighting, statusAt }) =>
  sighting ? sighting.at - Math.max(sighting.movedAt, toMinute(statusAt)) : 0;

function sight({ record, from, to }, { lat, lng, heading, at }, { seconds, now }) {
  const { sighting: last, status, stops } = record;
  const seen = { spent: 0, routed: 0, movedAt: at, ...last, at, status };
  const here = { lat, lng, heading };
  if (last && metresBetween(last, here) < STANDING_M) return { ...seen, isMoving: false };
  const moved = { ...seen, ...here, movedAt: at, isMoving: last?.status === status };
  // Only a stretch that began on the move tells a pace, and a stop on the way would spoil it.
  if (!last?.isMoving || !moved.isMoving || (status === 'in_progress' && stops.length > 0))
    return moved;
  const goal = status === 'in_progress' ? to : from;
  const routed = (seconds(last, goal, now) - seconds(here, goal, now)) / 60;
  if (!Number.isFinite(routed) || metresBetween(here, goal) < STANDING_M) return moved;
  const kept = Math.exp((last.at - at) / MEMORY_MIN);
  return { ...moved, spent: last.spent * kept + at - last.at, routed: last.routed * kept + routed };
}

/** Notes how far each car on a trip has come since the last look. Answers whether any has reported. */
export async function measurePace({ db, clock }, plan) {
  const seen = plan.days
    .filter(({ current, driver }) => current && driver.car?.at)
    .map(({ current: { trip }, driver: { car, simulated } }) => {
      const isNew = car.at > (trip.record.sighting?.at ?? 0);
      const sighting = isNew ? sight(trip, car, plan) : trip.record.sighting;
      return { tripId: trip.id, sighting, simulated, isNew };
    });
  const fresh = seen.filter(({ isNew }) => isNew);
  if (fresh.length === 0) return false;
  await db
    .insert(sightings)
    .values(fresh)
    .onConflictDoUpdate({ target: sightings.tripId, set: { sighting: sql`excluded.sighting` } });

  const paces = seen
    .filter(({ sighting, simulated }) => !simulated && sighting.routed >= TRUSTED_AFTER_MIN)
    .map(({ sighting }) => sighting.spent / sighting.routed);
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
