import { index } from 'd3-array';
import { inArray } from 'drizzle-orm';
import { asDriverCard, readPeople } from '../accounts/driverCard.js';
import { readByTrip } from '../db/rows.js';
import { airportOf } from './journey.js';
import { tripRecordReply } from './replies.js';
import { ratings } from './tables.js';

export const fields = tripRecordReply.shape;

export async function read(service, user, trips) {
  const peopleIds = trips.flatMap(({ riderId, driverId }) => [riderId, driverId]).filter(Boolean);
  const people = index(await readPeople(service, peopleIds), ({ id }) => id);
  const rated = await readByTrip(
    trips.filter(({ completedAt }) => completedAt),
    (ids) => service.db.select().from(ratings).where(inArray(ratings.tripId, ids)),
  );
  return (trip) => {
    const { driverId } = trip;
    const mayContactRider = user.role !== 'driver' || (driverId === user.id && !trip.endedAt);
    return {
      ...trip,
      airport: airportOf(service.region, trip, user.language),
      fare: { total: trip.finalFare ?? trip.quotedFare, lines: trip.fareLines },
      driven:
        trip.drivenKm === null ? null : { distanceKm: trip.drivenKm, durationMin: trip.drivenMin },
      // A note may hold a name, a number or a door code.
      note: mayContactRider ? trip.note : '',
      rating: rated.get(trip.id) ?? null,
      driver: driverId && asDriverCard(people.get(driverId)),
      rider: mayContactRider ? people.get(trip.riderId) : null,
    };
  };
}
