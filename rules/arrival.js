import { ON_TIME_MIN } from './day.js';
import { minutesLate } from './lateness.js';
import { STALE_AFTER } from './limits.js';
import { goalsAhead } from './stops.js';
import { after, MINUTE, msBetween } from './time.js';
import { WITH_DRIVER } from './tripStates.js';

/** For this long, a silent car is taken to be driving on, as through a gorge. */
const LONGEST_DEAD_ZONE = 15 * MINUTE;
/** After this share of its first leg, a ride that began elsewhere is plainly under way. */
const WELL_UNDER_WAY = 0.1;

/** Whether a position's line and ETA lead to this goal of rules/stops.js. */
export const isTowards = (position, goal) =>
  position?.leg === goal.kind && position.stopIndex === goal.index;

export const isAtPickup = (trip) => trip.status === 'arrived' && !trip.awayAtArrival;

/**
 * The goal that a position leads to, which may lie beyond a stop that was not tapped. Trips and
 * positions are read apart, so there is none while one has reached the next leg before the other.
 */
export function goalOfPosition(trip, position) {
  const goals = goalsAhead(trip);
  const possible = goals[0].kind === 'pickup' ? goals.slice(0, 1) : goals;
  return possible.find((goal) => isTowards(position, goal));
}

export const isSilent = (position, now) =>
  Boolean(position?.updatedAt) && msBetween(position.updatedAt, now) > STALE_AFTER;

/** By the plan, which may know of snow that this car has yet to meet. */
export const isKnownLate = (trip, now) => minutesLate(trip, now) > ON_TIME_MIN;

/** When the car should reach its goal, by its last position. Null if that does not tell. */
export const arrivalOf = (position) =>
  Number.isFinite(position?.etaMin) && position.updatedAt
    ? after(position.updatedAt, position.etaMin * MINUTE)
    : null;

/**
 * What can truthfully be said of a trip's car.
 * @returns {'booked' | 'here' | 'staying' | 'unknown' | 'lost' | 'silent' | 'startedAway' | 'early' | 'coming'}
 */
export function outlookOf(trip, position, now) {
  if (!WITH_DRIVER.includes(trip.status)) return 'booked';
  if (isAtPickup(trip)) return 'here';
  if (position?.stayUntil) return 'staying';
  const arrivesAt = arrivalOf(position);
  if (isSilent(position, now)) {
    const isBrief = msBetween(position.updatedAt, now) <= LONGEST_DEAD_ZONE;
    return isBrief && arrivesAt > now ? 'silent' : 'lost';
  }
  if (!arrivesAt) return 'unknown';
  if (trip.awayAtStart && !position.stopIndex && position.progress < WELL_UNDER_WAY)
    return 'startedAway';
  const isEarly = trip.scheduledFor && msBetween(arrivesAt, trip.scheduledFor) >= 0;
  return position.leg === 'pickup' && isEarly && !isKnownLate(trip, now) ? 'early' : 'coming';
}
