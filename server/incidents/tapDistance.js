import { min } from 'd3-array';
import { metresBetween } from '#rules/geo.js';
import { decodePath } from '#rules/path.js';
import { NEAR_TAP_M, placeOfTap } from '#rules/taps.js';
import { SECOND } from '#rules/time.js';
import { CRUISING_SPEED } from '../tracking/cleanTrace.js';
import { readTrace } from '../tracking/traces.js';
import { readPresence } from '../tracking/watch.js';

/** Measures from the place where a tap belongs, or from the street that serves it if that is nearer. */
export function distanceFromPlace(trip, status) {
  const kerb = decodePath(trip.routePolyline).points.at(status === 'completed' ? -1 : 0);
  const places = [placeOfTap(trip, status), kerb];
  return (fix) => min(places, (place) => metresBetween(fix, place));
}

/** The car's trace on this trip, or else its last position, timed in epoch milliseconds. */
async function knownPositions(service, trip) {
  const trace = await readTrace(service, trip);
  if (trace.length > 0) return trace;
  const { lat, lng, updatedAt } = await readPresence(service, trip.driverId);
  return updatedAt ? [{ lat, lng, at: +updatedAt }] : [];
}

/**
 * How far the car was, `at` that time, from where the tap for `status` belongs. Null if it was there,
 * or may have got there while it was silent. With `since`, having been there since then is enough:
 * drivers forget the button.
 */
export async function metresAway(service, trip, status, { at, since }) {
  const metresTo = distanceFromPlace(trip, status);
  const fixes = await knownPositions(service, trip);
  if (since && fixes.some((fix) => fix.at >= since && metresTo(fix) <= NEAR_TAP_M)) return null;
  const isOutOfReach = (fix) =>
    fix && metresTo(fix) > NEAR_TAP_M + (CRUISING_SPEED * Math.abs(at - fix.at)) / SECOND;
  const around = [fixes.findLast((fix) => fix.at <= at), fixes.find((fix) => fix.at > at)];
  const far = around.find(isOutOfReach);
  return far ? Math.round(metresTo(far)) : null;
}
