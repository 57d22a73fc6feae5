import { pickupOf } from '#rules/stops.js';
import { driverCard } from '../accounts/driverCard.js';

/** A passenger must know where to stand. Anybody else with a link is told no address. */
function meetingPointOf({ area }, trip) {
  if (trip.startedAt) return null;
  const airport = area.airportAt(pickupOf(trip));
  if (airport) return { name: airport.name, directions: airport.meetingPoint };
  return trip.passenger && { address: trip.pickupAddress };
}

/** What a link shows of a trip. `car` is null until the driver has set about it. */
export async function viewSharedTrip(service, trip, car) {
  const { status, scheduledFor, expectedAt, cutOff, awayAtArrival, awayAtStart } = trip;
  return {
    status,
    scheduledFor,
    expectedAt,
    cutOff,
    awayAtArrival,
    awayAtStart,
    meetingPoint: meetingPointOf(service.region, trip),
    driver: car ?? (trip.driverId && (await driverCard(service, trip.driverId))),
    position: car,
    goal: car?.goal ?? pickupOf(trip),
  };
}
