import { randomBytes } from 'node:crypto';
import { isTowards } from '#rules/arrival.js';
import { metresBetween } from '#rules/geo.js';
import { FIX_INTERVAL } from '#rules/limits.js';
import { pointAt } from '#rules/path.js';
import { waypointsOf } from '#rules/stops.js';
import { routeFromStop, routeOfCar } from './carRoute.js';
import { firstEta, withMove, withNextMarks } from './eta.js';
import { followLine, knowsHeading } from './follow.js';

/**
 * The route that a car is on, to the next goal of its trip. With no open road, it has no `routeId`
 * nor any of the fields after that.
 * @typedef {object} ActiveRoute
 * @property {string} tripId
 * @property {'pickup' | 'stop' | 'drop'} leg The kind of goal.
 * @property {number} [stopIndex]
 * @property {{ lat: number, lng: number }} from Where it was planned.
 * @property {number} drivenM On earlier routes to the same goal.
 * @property {number} [reachedAt] When the car first came to that goal.
 * @property {import('./pace.js').Pace} [pace]
 * @property {number} closedCount How many stretches were closed, so that an opening is noticed.
 * @property {string} routeId Names its line, which is stored apart.
 * @property {number} distanceM By road. The line's own `lengthM` may be less.
 * @property {string[]} stretches The roads on it that can close.
 * @property {import('./eta.js').Eta} eta
 * @property {import('./follow.js').Track} track
 * @property {boolean} [strayed] The latest fix was off the line.
 * @property {boolean} offLine The car is too far from any road to be drawn on the line.
 */

/** One fix this near its line may be a reflection off a cliff: the next one decides. */
const STRAY_M = 150;
/** A car that has moved less than this has no heading to speak of, and no new route to find. */
export const STANDING_M = 25;
const AT_GOAL_M = 200;

export const leadsTo = (route, trip, goal) => route?.tripId === trip.id && isTowards(route, goal);

export const remainingM = ({ distanceM, lengthM, track }) =>
  lengthM > 0 ? distanceM * (1 - track.alongM / lengthM) : 0;

const noteArrival = (route) =>
  !route.reachedAt && remainingM(route) <= AT_GOAL_M
    ? { ...route, reachedAt: route.track.at }
    : route;

const waypointBefore = (trip, goal) => waypointsOf(trip).at(goal.index ?? -2);

function plan(context, before, previous, fix) {
  const { closed, trip, goal } = context;
  const isMoving = previous && metresBetween(previous, fix) > STANDING_M;
  const heading = isMoving && knowsHeading(fix) ? fix.heading : null;
  const from = { lat: fix.lat, lng: fix.lng, heading };
  const justBefore = isMoving && fix.at - previous.at <= 2 * FIX_INTERVAL ? previous : null;
  const car = { ...from, at: fix.at };
  const setsOff = goal.kind !== 'pickup' && !before && !justBefore;
  const way =
    (setsOff && routeFromStop(context, car, waypointBefore(trip, goal), goal)) ||
    routeOfCar(context, car, justBefore, goal);
  const leg = {
    tripId: trip.id,
    leg: goal.kind,
    stopIndex: goal.index,
    from,
    drivenM: before?.routeId ? before.drivenM + before.distanceM - remainingM(before) : 0,
    reachedAt: before?.reachedAt,
    pace: before?.pace,
    closedCount: closed.length,
  };
  if (!way) return { activeRoute: leg, path: null };
  const { route, path, track } = way;
  const activeRoute = noteArrival({
    ...leg,
    routeId: randomBytes(9).toString('base64url'),
    distanceM: route.distanceM,
    lengthM: path.lengthM,
    stretches: route.stretches.filter((id) => !closed.includes(id)),
    eta: firstEta(route, leg.pace),
    track,
    offLine: metresBetween(fix, pointAt(path, track.alongM)) > STRAY_M,
  });
  return { activeRoute, path, polyline: route.polyline };
}

/** The route with its car moved on along the line, or null when the car has left it. */
function advance(route, path, fix) {
  const track = followLine(path, route.track, fix);
  if (track) {
    const eta = withMove(route.eta, route.track, track);
    return noteArrival({ ...route, track, eta, strayed: false, offLine: false });
  }
  if (metresBetween(fix, route.from) <= STANDING_M && route.track.alongM === 0) return route;
  const seconds = (fix.at - route.track.at) / 1000;
  const expected = pointAt(path, route.track.alongM + route.track.guesses[0].speed * seconds);
  const mayBeStray =
    !route.strayed &&
    seconds > 0 &&
    seconds * 1000 <= 2 * FIX_INTERVAL &&
    metresBetween(fix, expected) <= STRAY_M;
  return mayBeStray ? { ...route, strayed: true } : null;
}

/**
 * Moves a car along its route to `context.goal`, and reroutes it when it must. `known` is
 * `{ activeRoute, path, fix }` as they were, and `fixes` are those since. Answers
 * `{ activeRoute, path }`, and the `polyline` too when the route is a new one.
 */
export function updateRoute(context, known, fixes) {
  const { closed, trip, goal } = context;
  const latest = fixes.at(-1) ?? known.fix;
  const previous = fixes.at(-2) ?? known.fix;
  let route = known.activeRoute;
  if (!leadsTo(route, trip, goal)) return plan(context, null, previous, latest);
  const roadsChanged =
    closed.length < route.closedCount || route.stretches?.some((id) => closed.includes(id));
  if (!known.path || roadsChanged) return plan(context, route, previous, latest);

  let isOnLine = true;
  for (const fix of fixes) {
    const next = advance(route, known.path, fix);
    isOnLine = Boolean(next);
    route = next ?? route;
  }
  if (!isOnLine) return plan(context, route, previous, latest);
  return { activeRoute: withNextMarks(context, route, known.path), path: known.path };
}
