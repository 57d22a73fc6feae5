import { bookedMinutes } from './stops.js';
import { MINUTE, msBetween } from './time.js';
import { hasEnded } from './tripStates.js';

/**
 * When, how far and how long, for lists and receipts: as booked until the trip ends, and then as it
 * happened. A trip that was never driven has no distance and no duration.
 */
export function tripFacts(trip) {
  const at = trip.startedAt ?? trip.pickupAt;
  if (!hasEnded(trip.status))
    return { at, distanceKm: trip.distanceKm, durationMin: bookedMinutes(trip) };
  if (trip.status !== 'completed') return { at, distanceKm: null, durationMin: null };
  return {
    at,
    distanceKm: trip.driven?.distanceKm ?? trip.drivenKm ?? trip.distanceKm,
    durationMin: Math.max(1, Math.round(msBetween(at, trip.completedAt) / MINUTE)),
  };
}
