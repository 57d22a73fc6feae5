import { VEHICLE_CLASSES } from '#rules/limits.js';
import { expectedWaitMin } from '../dispatch/soonest.js';
import { carsFree } from '../plan/availability.js';

/** For each class: the wait for a trip now, or whether the plan has room for a scheduled one. */
export async function carsFor(service, quote, { passengers, tripId }) {
  const free = await carsFree(service, quote, { passengers, exceptTripId: tripId });
  const ofClass = async (vehicleClass) => ({
    ...free[vehicleClass],
    waitMin: quote.scheduledFor ? null : await expectedWaitMin(service, { ...quote, vehicleClass }),
  });
  return Object.fromEntries(
    await Promise.all(VEHICLE_CLASSES.map(async (name) => [name, await ofClass(name)])),
  );
}
