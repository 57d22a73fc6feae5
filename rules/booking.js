import { riderCancellationFee } from './cancellation.js';
import { MAX_PASSENGERS, MAX_SCHEDULE_LEAD, MIN_SCHEDULE_LEAD, SEDAN_BAGS } from './limits.js';
import { msBetween } from './time.js';

/** The refusal code for a pickup time that cannot be scheduled, or null. */
export function scheduleRefusal(scheduledFor, now) {
  const lead = msBetween(now, scheduledFor);
  if (lead < MIN_SCHEDULE_LEAD) return 'too_soon';
  return lead > MAX_SCHEDULE_LEAD ? 'too_far_ahead' : null;
}

/** Why this party should take the Van, or null. Only `passengers` rules the Sedan out. */
export function reasonForVan({ passengers, luggage, skis }) {
  if (passengers > MAX_PASSENGERS.sedan) return 'passengers';
  if (skis) return 'skis';
  return luggage > SEDAN_BAGS ? 'luggage' : null;
}

/** Moving a trip or making it cheaper at the last minute is no way round the fee that it had. */
export function feeKeptAfter(trip, { scheduledFor, quotedFare }, now) {
  const escapes = msBetween(trip.scheduledFor, scheduledFor) !== 0 || quotedFare < trip.quotedFare;
  return Math.max(trip.keptFee ?? 0, escapes ? riderCancellationFee(trip, now).amount : 0);
}
