import { METRES_PER_DEGREE } from '#rules/geo.js';
import { carAt, decodePath, measurePath } from '#rules/path.js';

export const moved = ({ lat, lng, ...rest }, northM, eastM = 0) => ({
  ...rest,
  lat: lat + northM / METRES_PER_DEGREE,
  lng: lng + eastM / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
});

export const blurred = (fix, random, noiseM) =>
  moved(fix, random.gaussian() * noiseM, random.gaussian() * noiseM);

/** The router's way through some stops: `{ path, distanceM, durationS }`. */
export function wayThrough(roads, stops) {
  const routes = stops.slice(1).map((stop, i) => roads.route(stops[i], stop));
  const sum = (key) => routes.reduce((total, route) => total + route[key], 0);
  return {
    path: measurePath(routes.flatMap(({ polyline }) => decodePath(polyline).points)),
    distanceM: sum('distanceM'),
    durationS: sum('durationS'),
  };
}

/** The exact fixes of a steady drive along a path, each with the `seconds` since it set off. */
export function fixesAlong(path, { speed = 15, everyS = 5 } = {}) {
  const count = Math.ceil(path.lengthM / speed / everyS);
  return Array.from({ length: count }, (_, i) => ({
    ...carAt(path, (i + 1) * everyS * speed),
    seconds: (i + 1) * everyS,
  }));
}

/** A trip that its driver has taken as far as `status`. */
export async function tripUnderWay(world, { at, status = 'driver_en_route', ...booking }) {
  const [rider, driver] = [await world.rider(), await world.driver({ at })];
  await world.book(rider, booking);
  const accepted = await driver.accept();
  const trip = status === 'accepted' ? accepted : await driver.driveTo(accepted, status);
  return {
    rider,
    driver,
    trip,
    car: () => rider.get(`/trips/${trip.id}/driver`),
    report: ({ lat, lng, heading }, more) =>
      driver.post('/presence', { online: true, lat, lng, heading, ...more }),
  };
}
