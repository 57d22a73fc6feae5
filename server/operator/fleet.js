import { and, eq, sql } from 'drizzle-orm';
import { users, vehicles } from '../accounts/tables.js';
import { presence } from '../tracking/tables.js';
import { tripHasDriver } from '../trips/open.js';
import { trips } from '../trips/tables.js';
import { tripSummary } from './tripSummary.js';

/** Every driver who may work. Where one went offline may be their home, so that is not shown. */
export async function readFleet({ db }) {
  const cars = await db
    .select({
      driverId: users.id,
      name: users.name,
      phone: users.phone,
      plate: vehicles.plate,
      vehicleClass: vehicles.class,
      online: sql`coalesce(${presence.online}, false)`,
      heardAt: presence.heardAt,
      position: {
        lat: presence.lat,
        lng: presence.lng,
        heading: presence.heading,
        at: presence.updatedAt,
      },
      trip: tripSummary,
    })
    .from(users)
    .innerJoin(vehicles, eq(vehicles.driverId, users.id))
    .leftJoin(presence, eq(presence.driverId, users.id))
    .leftJoin(trips, and(eq(trips.driverId, users.id), tripHasDriver))
    .where(eq(users.driverStatus, 'approved'))
    .orderBy(users.name, users.id);
  const isLocated = ({ online, trip, position }) => (online || trip) && position?.lat != null;
  return cars.map((car) => ({ ...car, position: isLocated(car) ? car.position : null }));
}
