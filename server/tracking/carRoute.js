import { greatest } from 'd3-array';
import { metresBetween } from '#rules/geo.js';
import { findOnLine, passesThrough, startTrack } from './follow.js';
import { packPath } from './packedPath.js';

const NEAR_ROAD_M = 50;
const SAME_SPOT_M = 10;
/** Two hairpins, at their longest. */
const LONGEST_LEAD_IN_M = 1000;

const metresLeft = ({ path, track }) => path.lengthM - track.alongM;

const fromItsStart = (route, { at }) => ({
  route,
  path: packPath(route.polyline),
  track: startTrack(at),
});

/** The way of a car that stands by a `stop`, which tells its road better than a fix can, or null. */
export function routeFromStop({ roads, closed }, car, stop, goal) {
  if (metresBetween(car, stop) > NEAR_ROAD_M) return null;
  const route = roads.route(stop, goal, { closed });
  return route.refusal ? null : fromItsStart(route, car);
}

/** The way from the road nearest to `start`, if it leads past the car and into the `quickest` way. */
function leadingInto(quickest, start, { roads, closed, car, goal }) {
  const nearest = roads.nearestRoad(start, { withinM: NEAR_ROAD_M });
  if (!nearest || metresBetween(nearest, quickest.route.from) <= SAME_SPOT_M) return null;
  const route = roads.route(nearest, goal, { closed });
  if (route.refusal || metresBetween(nearest, route.from) > SAME_SPOT_M) return null;
  const path = packPath(route.polyline);
  if (!passesThrough(path, quickest.route.from, LONGEST_LEAD_IN_M)) return null;
  const track = findOnLine(path, car, LONGEST_LEAD_IN_M);
  return track && { route, path, track };
}

/**
 * A car's way to a goal as `{ route, path, track }`, or null. Of the roads near a car, the router
 * starts from the one that saves most time, which on a climb is the hairpin above. So the line is
 * begun further back when the car's fix, or the one `justBefore`, lies nearer to a road that leads
 * there, and the next fixes tell which the car is on.
 */
export function routeOfCar({ roads, closed }, car, justBefore, goal) {
  let route = roads.route(car, goal, { closed, moving: true });
  // A car that is on a closed road all the same has to leave it somehow.
  if (route.end === 'from') route = roads.route(car, goal, { moving: true });
  if (route.refusal) return null;
  const quickest = fromItsStart(route, car);
  const longer = (justBefore ? [car, justBefore] : [car])
    .map((start) => leadingInto(quickest, start, { roads, closed, car, goal }))
    .filter((way) => way && metresLeft(way) > metresLeft(quickest) + 2 * SAME_SPOT_M);
  return greatest(longer, metresLeft) ?? quickest;
}
