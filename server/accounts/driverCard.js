import { inArray } from 'drizzle-orm';
import { users } from './tables.js';
import { selectUsers, withVehicle } from './users.js';

export function asDriverCard({ id, name, starsTotal, ratingCount, vehicle }) {
  if (!vehicle) return null;
  return {
    id,
    name,
    vehicle,
    rating: ratingCount ? Math.round((starsTotal * 10) / ratingCount) / 10 : null,
  };
}

export const readPeople = async (service, ids) =>
  (await selectUsers(service).where(inArray(users.id, ids))).map(withVehicle);

/** What a rider is shown of their driver. */
export const driverCard = async (service, driverId) =>
  asDriverCard((await readPeople(service, [driverId]))[0]);
