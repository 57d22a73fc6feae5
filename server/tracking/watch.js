import { eq } from 'drizzle-orm';
import { WITH_DRIVER } from '#rules/tripStates.js';
import { driverCard } from '../accounts/driverCard.js';
import { isCourseOf, positionOf } from './course.js';
import { presence } from './tables.js';

export const canBeFollowed = ({ status }) => WITH_DRIVER.includes(status);

export async function readPresence({ db }, driverId) {
  const [row] = await db.select().from(presence).where(eq(presence.driverId, driverId));
  return row ?? { online: false, lat: null, lng: null, updatedAt: null };
}

/** Where a trip's car is, with its route and its driver's card. */
export async function watchCar(service, tracker, trip) {
  let row = await readPresence(service, trip.driverId);
  if (row.memory?.latest && !isCourseOf(row.memory.course, trip)) {
    await tracker.replan(trip.driverId);
    row = await readPresence(service, trip.driverId);
  }
  // The trip may have moved on since it was read.
  const course = isCourseOf(row.memory?.course, trip) ? row.memory.course : null;
  const { name, rating, vehicle } = await driverCard(service, trip.driverId);
  return {
    ...positionOf(trip, { latest: row.memory?.latest, course }, service.clock.now()),
    name,
    rating,
    vehicle,
    routePolyline: course?.routeId ? row.routePolyline : null,
  };
}
