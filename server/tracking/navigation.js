import { carAt, decodePath } from '#rules/path.js';
import { nextGoal, pickupOf } from '#rules/stops.js';
import { closedStretchesAt } from '../roads/closures.js';
import { indexOfMost, metresOffPath } from './offPath.js';
import { readPresence } from './watch.js';

/** Google Maps takes nine in a link, so this halving stops at seven. */
const MAX_DEPTH = 3;
const CANDIDATES = 60;

/**
 * Points of our `path` between two distances that leave an app which knows of no closure nothing to
 * gain from a closed road. Our own router, told of none, plays that app.
 */
function waypointsBetween(context, fromM, toM, depth) {
  const { roads, closed, path } = context;
  const unaware = roads.route(carAt(path, fromM), carAt(path, toM), { moving: 'both' });
  if (depth === MAX_DEPTH || !unaware.stretches?.some((id) => closed.includes(id))) return [];
  const shortcut = decodePath(unaware.polyline);
  const candidates = Array.from(
    { length: CANDIDATES },
    (_, i) => fromM + ((toM - fromM) * (i + 1)) / (CANDIDATES + 1),
  );
  const viaM =
    candidates[indexOfMost(candidates.map((m) => metresOffPath(shortcut, carAt(path, m))))];
  return [
    ...waypointsBetween(context, fromM, viaM, depth + 1),
    carAt(path, viaM),
    ...waypointsBetween(context, viaM, toM, depth + 1),
  ];
}

function waypointsAround(roads, closed, from, to) {
  const route = roads.route(from, to, { closed, moving: true });
  if (route.refusal) return [];
  const path = decodePath(route.polyline);
  return waypointsBetween({ roads, closed, path }, 0, path.lengthM, 0);
}

/** What to hand to the driver's navigation app for the leg that their taps say they are on. */
export async function navigationFor(service, trip) {
  const { roads, places } = service.region;
  const closed = await closedStretchesAt(service, service.clock.now());
  const { lat, lng } = await readPresence(service, trip.driverId);
  const from = lat === null ? pickupOf(trip) : { lat, lng };
  const destination = nextGoal(trip);
  return {
    destination,
    waypoints: waypointsAround(roads, closed, from, destination).map((point) => ({
      address: places.communeAt(point).name,
      lat: point.lat,
      lng: point.lng,
    })),
  };
}
