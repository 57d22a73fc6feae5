import { waitingOf } from '#rules/waiting.js';
import { useNow } from '../common/useNow';

/** The wait at the pickup, or null. It is worked out on the phone, so that it runs without signal too. */
export function useWaiting(trip) {
  const now = useNow();
  const waiting = waitingOf(trip, trip.airport?.end === 'pickup');
  return waiting && { ...waiting, now, over: now >= waiting.until };
}
