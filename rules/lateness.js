import { MINUTE, msBetween } from './time.js';

/** A car that is later than this has failed the rider. */
export const MAX_LATE_MIN = 15;

const COMING = ['accepted', 'driver_en_route', 'arrived'];

export const latestOf = (...instants) =>
  new Date(Math.max(...instants.filter(Boolean).map((instant) => new Date(instant))));

/** When the car is owed: the booked time or, for a trip for now, the one first promised. */
export const dueAt = (trip) => trip.scheduledFor ?? trip.promisedAt ?? null;

/** When the car really came to the pickup, whatever its driver tapped. Null until it has. */
export const carArrivedAt = (trip) =>
  trip.status === 'arrived' && !trip.awayAtArrival ? (trip.reachedAt ?? trip.arrivedAt) : null;

/** When the car came or will come, and never before it is due. Null while the trip has no car. */
export function carExpectedAt(trip, now) {
  const hasCar =
    COMING.includes(trip.status) ||
    (trip.status === 'scheduled' && (trip.driverId || trip.expectedAt));
  if (!hasCar || !dueAt(trip)) return null;
  const arrivedAt = carArrivedAt(trip);
  return arrivedAt ? latestOf(dueAt(trip), arrivedAt) : latestOf(dueAt(trip), trip.expectedAt, now);
}

/** A minute begun counts whole, so that "over 15 minutes" means the same here as on a clock. */
export function minutesLate(trip, now) {
  const expectedAt = carExpectedAt(trip, now);
  return expectedAt ? Math.ceil(msBetween(dueAt(trip), expectedAt) / MINUTE) : 0;
}

/** Having no car yet is not failing, until whichever comes can only be too late. */
export const isOverdue = ({ status, scheduledFor }, now) =>
  ['scheduled', 'searching'].includes(status) &&
  Boolean(scheduledFor) &&
  msBetween(scheduledFor, now) > MAX_LATE_MIN * MINUTE;
