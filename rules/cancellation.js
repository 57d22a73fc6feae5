import { isOverdue, latestOf, MAX_LATE_MIN, minutesLate } from './lateness.js';
import { after, HOUR, MINUTE, msBetween } from './time.js';

const EN_ROUTE_GRACE = 3 * MINUTE;
export const EN_ROUTE_FEE = 1000;
export const LATE_WINDOW = 2 * HOUR;
const MAX_DETOUR_PERCENT = 115;

export const lateFeeOn = (quotedFare) => Math.round(quotedFare / 2);

/** The last moment at which a scheduled trip cancels for free, whatever its driver is doing. */
export const freeUntil = ({ scheduledFor, keptFreeUntil }) =>
  latestOf(after(scheduledFor, -LATE_WINDOW), keptFreeUntil);

export const isInLateWindow = (trip, now) => msBetween(freeUntil(trip), now) > 0;

/** A flight or a closure that brings a pickup within 2 hours adds no fee, unless the car is left waiting. */
export const freeUntilKeptAfter = (trip, scheduledFor, now) =>
  trip.scheduledFor && isInLateWindow({ scheduledFor }, now) && !isInLateWindow(trip, now)
    ? new Date(Math.min(freeUntil(trip), scheduledFor))
    : null;

/** Whether a closure cuts the trip's way, or lengthens it by over 15 % in distance or in time. */
export function isSpoiltByClosure(trip) {
  if (!trip.closure) return false;
  const { detour } = trip.closure;
  const isLonger = (measure) => detour[measure] * 100 > trip[measure] * MAX_DETOUR_PERCENT;
  return !detour || isLonger('distanceKm') || isLonger('durationMin');
}

/** How we are failing the rider at `now`, as a code of reasons.js, or null. */
export function ourFailure(trip, now) {
  if (isSpoiltByClosure(trip)) return 'road_closed';
  return minutesLate(trip, now) > MAX_LATE_MIN || isOverdue(trip, now) ? 'late_car' : null;
}

/** A scheduled trip knows only the 50 % fee, which is always the larger of the two. */
function usualFee(trip, now) {
  const { scheduledFor, quotedFare, enRouteAt, keptFee } = trip;
  if (scheduledFor) {
    const due = isInLateWindow(trip, now) ? lateFeeOn(quotedFare) : 0;
    return { amount: Math.max(due, keptFee ?? 0), reason: 'late' };
  }
  const isDue = enRouteAt && msBetween(enRouteAt, now) >= EN_ROUTE_GRACE;
  return { amount: isDue ? EN_ROUTE_FEE : 0, reason: 'en_route' };
}

/** What the rider pays to cancel at `now`, and why. */
export function riderCancellationFee(trip, now) {
  const fee = usualFee(trip, now);
  return fee.amount > 0 && !ourFailure(trip, now) ? fee : { amount: 0, reason: null };
}
