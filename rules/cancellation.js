import { HOUR, MINUTE, msBetween } from './time.js';

const EN_ROUTE_GRACE = 3 * MINUTE;
export const EN_ROUTE_FEE = 1000;
export const LATE_WINDOW = 2 * HOUR;

export const lateFeeOn = (quotedFare) => Math.round(quotedFare / 2);

export const isInLateWindow = (scheduledFor, now) =>
  Boolean(scheduledFor) && msBetween(now, scheduledFor) < LATE_WINDOW;

/**
 * What the rider pays to cancel at `now`. Where both fees apply, the larger alone is charged.
 * `movedLate` marks a trip moved within its last two hours, which keeps the late fee.
 */
export function riderCancellationFee({ scheduledFor, quotedFare, enRouteAt, movedLate }, now) {
  const late = movedLate || isInLateWindow(scheduledFor, now) ? lateFeeOn(quotedFare) : 0;
  const enRoute = enRouteAt && msBetween(enRouteAt, now) >= EN_ROUTE_GRACE ? EN_ROUTE_FEE : 0;
  if (late === 0 && enRoute === 0) return { amount: 0, reason: null };
  return late >= enRoute
    ? { amount: late, reason: 'late' }
    : { amount: enRoute, reason: 'en_route' };
}
