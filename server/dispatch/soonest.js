import { eq } from 'drizzle-orm';
import { metresBetween } from '#rules/geo.js';
import { users } from '../accounts/tables.js';
import { closedStretchesAt } from '../roads/closures.js';
import { pickupOf } from '../trips/journey.js';
import { didNotGiveUp, isFree, isListening, isWithinBox, selectCars, suitsTrip } from './fleet.js';
import { staysPunctual } from './punctuality.js';

/** No car closes the straight-line distance faster than this. */
const TOP_SPEED = 130 / 3.6;
const FIRST_RADIUS_M = 3000;
const BATCH = 16;

export const minutesOf = (seconds) => Math.max(1, Math.round(seconds / 60));

/**
 * The listening driver who can be at the pickup first by road, within `limitS`, as
 * `{ driverId, seconds }`, or null. It looks outwards only as far as a car could still beat the best
 * found, so the answer is exact and a larger fleet costs little more.
 */
export async function findSoonest(
  service,
  trip,
  { limitS, conditions = [], accepts = () => true },
) {
  const now = service.clock.now();
  const pickup = pickupOf(trip);
  const closed = await closedStretchesAt(service, now);
  const wanted = [suitsTrip(trip, now), didNotGiveUp(trip, now), isListening(now), ...conditions];
  const timed = new Set();
  let best = null;
  const reachM = () => (best?.seconds ?? limitS) * TOP_SPEED;

  for (let radiusM = FIRST_RADIUS_M; ; radiusM = Math.min(radiusM * 4, reachM())) {
    const cars = (await selectCars(service, ...wanted, isWithinBox(pickup, radiusM)))
      .filter(({ driverId }) => !timed.has(driverId))
      .map((car) => ({ ...car, metres: metresBetween(car, pickup) }))
      .sort((a, b) => a.metres - b.metres);

    while (cars.length > 0 && cars[0].metres <= reachM()) {
      const batch = cars.splice(0, BATCH);
      const times = service.region.roads.timesTo(batch, pickup, { closed });
      const ranked = batch
        .map(({ driverId }, index) => ({ driverId, seconds: times[index] }))
        .sort((a, b) => a.seconds - b.seconds);
      for (const car of ranked) {
        timed.add(car.driverId);
        const better = best ? car.seconds < best.seconds : car.seconds <= limitS;
        if (better && (await accepts(car))) best = car;
      }
    }
    if (radiusM >= reachM()) return best;
  }
}

/** The soonest driver who is free to take the trip. In local mode, people come before simulated drivers. */
export async function findFreeDriver(service, trip, ...conditions) {
  const among = (simulated) =>
    findSoonest(service, trip, {
      limitS: service.settings.dispatchReachMin * 60,
      conditions: [isFree(service.db), eq(users.simulated, simulated), ...conditions],
      accepts: ({ driverId }) => staysPunctual(service, driverId, trip),
    });
  return (await among(false)) ?? (service.settings.simulatedDrivers ? among(true) : null);
}

/** How long a rider who books this quote now would wait, or null when nobody is near. */
export async function expectedWaitMin(service, quote) {
  const car = await findFreeDriver(service, quote);
  return car && minutesOf(car.seconds);
}
