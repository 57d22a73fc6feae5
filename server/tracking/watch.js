import { eq } from 'drizzle-orm';
import { WITH_DRIVER } from '#rules/tripStates.js';
import { driverCard } from '../accounts/driverCard.js';
import { leadsTo } from './activeRoute.js';
import { goalOf } from './goal.js';
import { positionOf } from './position.js';
import { presence } from './tables.js';

export const canBeFollowed = ({ status }) => WITH_DRIVER.includes(status);

export async function readPresence({ db }, driverId) {
  const [row] = await db.select().from(presence).where(eq(presence.driverId, driverId));
  return row ?? { online: false, lat: null, lng: null, updatedAt: null };
}

/**
 * Where a trip's car is, with its goal and its driver's card. The line is left out for a caller who
 * holds it already, as `knownRoute`.
 */
export async function watchCar(service, tracker, trip, knownRoute) {
  let row = await readPresence(service, trip.driverId);
  const isRouted = ({ carState }) => leadsTo(carState?.activeRoute, trip, goalOf(trip, carState));
  if (row.carState?.latest && !isRouted(row)) {
    await tracker.replan(trip.driverId);
    row = await readPresence(service, trip.driverId);
  }
  // The trip may have moved on since it was read.
  const activeRoute = isRouted(row) ? row.carState.activeRoute : null;
  const goal = goalOf(trip, row.carState);
  const position = positionOf(trip, goal, { ...row.carState, activeRoute }, service.clock.now());
  const { name, rating, vehicle } = await driverCard(service, trip.driverId);
  const { routeId } = position;
  const routePolyline = routeId === knownRoute ? undefined : routeId && row.routePolyline;
  return { ...position, goal, name, rating, vehicle, routePolyline };
}
