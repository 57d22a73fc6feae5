import { scheduleRefusal } from '#rules/booking.js';
import { measureForPricing, repriceFare } from '#rules/fares.js';
import { latestOf } from '#rules/lateness.js';
import { dropOf, pickupOf, waypointsOf } from '#rules/stops.js';
import { MINUTE, roundedDown } from '#rules/time.js';
import { closureOn, MOST_BROUGHT_FORWARD } from '../roads/ways.js';

/**
 * @typedef {object} Impact What a closure means for a booked trip.
 * @property {string} stretchId
 * @property {Date | null} from
 * @property {Date | null} until
 * @property {{ distanceKm: number, durationMin: number, fare: number } | null} detour Null when cut off.
 * @property {Date | null} laterPickup The first that finds the road open again.
 * @property {Date | null} earlierPickup One that passes before it shuts, or still makes the flight.
 */

/** Time for the queue to clear, and for a car to come up to a pickup behind the gate. */
const AFTER_REOPENING = 30 * MINUTE;
const BEFORE_CLOSING = 15 * MINUTE;

function pickupAfter(closure, closureAt, now) {
  while (closure.until) {
    const time = roundedDown(+closure.until + AFTER_REOPENING);
    if (scheduleRefusal(time, now) === 'too_far_ahead') break;
    closure = closureAt(time);
    if (!closure) return time;
  }
  return null;
}

function pickupBefore({ leaveBy }, closureAt, { pickupAt }, now) {
  const time = leaveBy && roundedDown(leaveBy - BEFORE_CLOSING);
  const isNear = time && time < pickupAt && pickupAt - time <= MOST_BROUGHT_FORWARD;
  return isNear && !scheduleRefusal(time, now) && !closureAt(time) ? time : null;
}

function pickupForFlight({ area }, trip, detour) {
  const lostMin = detour ? detour.durationMin - trip.durationMin : 0;
  if (lostMin <= 0 || trip.closure?.broughtForward || !area.airportAt(dropOf(trip))) return null;
  return roundedDown(trip.pickupAt - lostMin * MINUTE);
}

function detourOf(trip, way) {
  if (way.refusal) return null;
  const measured = measureForPricing(way);
  return { ...measured, fare: repriceFare(trip, measured)?.total ?? trip.quotedFare };
}

/** @returns {Impact | null} Null when the trip's own route is open as the car would drive it. */
export function impactOn({ region, clock }, ways, trip) {
  const now = clock.now();
  const wayAt = (time) => ways.through(waypointsOf(trip), time);
  const closureAt = (time) => closureOn(wayAt(time), trip.stretches);
  const way = wayAt(trip.startedAt ?? latestOf(trip.pickupAt, trip.expectedAt, now));
  const closure = closureOn(way, trip.stretches);
  if (!closure) return null;

  const { stretchId, from, until } = closure;
  const impact = { stretchId, from, until, detour: detourOf(trip, way) };
  if (trip.startedAt) return { ...impact, laterPickup: null, earlierPickup: null };
  const laterPickup = pickupAfter(closure, closureAt, now);
  // Nobody can leave before their flight has landed.
  if (region.area.airportAt(pickupOf(trip))) return { ...impact, laterPickup, earlierPickup: null };
  return {
    ...impact,
    laterPickup,
    earlierPickup:
      pickupBefore(closure, closureAt, trip, now) ?? pickupForFlight(region, trip, impact.detour),
  };
}

/** Whether a rider who was told the one need not hear of the other. Either may be null, or stored. */
export function isSameNews(a, b) {
  const newsOf = (impact) =>
    JSON.stringify([impact?.stretchId, impact?.until, impact?.detour?.fare]);
  return newsOf(a) === newsOf(b);
}
