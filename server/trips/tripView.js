import { index } from 'd3-array';
import { inArray } from 'drizzle-orm';
import { VAT_PERCENT } from '#rules/fares.js';
import { asDriverCard, readPeople } from '../accounts/driverCard.js';
import { readByTrip } from '../db/rows.js';
import { airportOf } from './journey.js';
import { withoutWhereabouts } from './privacy.js';
import { tripRecordReply } from './replies.js';
import { ratings } from './tables.js';

export const fields = tripRecordReply.shape;

function driverOf({ endedAt, driverName, vehicle }, driver) {
  if (!driver) return null;
  return asDriverCard(endedAt ? { ...driver, name: driverName ?? '', vehicle } : driver);
}

const passengerOf = ({ passenger }, { role }) =>
  passenger && role === 'driver' ? { name: passenger.name, phone: passenger.phone } : passenger;

export async function read(service, user, trips) {
  const peopleIds = trips.flatMap(({ riderId, driverId }) => [riderId, driverId]).filter(Boolean);
  const people = index(await readPeople(service, peopleIds), ({ id }) => id);
  const rated = await readByTrip(
    trips.filter(({ completedAt }) => completedAt),
    (ids) => service.db.select().from(ratings).where(inArray(ratings.tripId, ids)),
  );
  return (trip) => {
    const isDriver = user.role === 'driver';
    const isForgotten = isDriver && Boolean(trip.endedAt);
    const mayContactRider = !isDriver || (trip.driverId === user.id && !trip.endedAt);
    const rating = rated.get(trip.id) ?? null;
    return {
      ...(isForgotten ? withoutWhereabouts(service.region, trip) : trip),
      airport: airportOf(service.region, trip, user.language),
      fare: { total: trip.finalFare ?? trip.quotedFare, lines: trip.fareLines },
      driven:
        trip.drivenKm === null ? null : { distanceKm: trip.drivenKm, durationMin: trip.drivenMin },
      movedLate: trip.keptFee > 0,
      vatPercent: trip.vatPercent ?? VAT_PERCENT,
      company: trip.company ?? service.settings.company,
      rating: rating && isDriver ? { ...rating, comment: '' } : rating,
      driver: driverOf(trip, people.get(trip.driverId)),
      rider: mayContactRider ? people.get(trip.riderId) : null,
      passenger: mayContactRider ? passengerOf(trip, user) : null,
    };
  };
}
