import { VEHICLE_CLASSES } from '#rules/limits.js';
import { expectedWaitMin } from '../dispatch/soonest.js';

/** For each class: the wait for a trip now, or whether the plan has room for a scheduled one. */
export async function carsFor(service, quote) {
  const ofClass = async (vehicleClass) => ({
    available: null,
    freeAt: null,
    waitMin: quote.scheduledFor ? null : await expectedWaitMin(service, { ...quote, vehicleClass }),
  });
  return Object.fromEntries(
    await Promise.all(VEHICLE_CLASSES.map(async (name) => [name, await ofClass(name)])),
  );
}
