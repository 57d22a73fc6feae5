import { SECOND } from '#rules/time.js';
import { metresAway } from '../incidents/tapDistance.js';
import { TOP_SPEED } from '../tracking/filters.js';
import { measureDrive } from '../tracking/measureDrive.js';

/** A trace that cannot be measured must not keep the trip from ending: the quote stands. */
export const measureOrGiveUp = (service, trip, { at, answer }) =>
  measureDrive(service, trip, at, answer).catch((err) => {
    service.log.error({ err, tripId: trip.id }, 'a drive could not be measured');
    return null;
  });

/** What the trace has against a ride that is completed `at` that time, or null. */
export async function contradictionOf(service, trip, { at, answer }) {
  const { acceptedAt, startedAt } = trip;
  const fromPickupM = await metresAway(service, trip, 'in_progress', {
    at: startedAt,
    since: acceptedAt,
  });
  if (fromPickupM) return { status: 'in_progress', distanceM: fromPickupM };
  if (answer === 'got_out_here') return null;
  const fromDropM = await metresAway(service, trip, 'completed', { at, since: startedAt });
  if (fromDropM) return { status: 'completed', distanceM: fromDropM };
  // A day out may end where it began, so both its ends can be right for a car that never moved.
  const isTooQuick = (TOP_SPEED * (at - startedAt)) / SECOND < trip.distanceKm * 1000;
  return trip.stops.length > 0 && isTooQuick ? { status: 'completed' } : null;
}
