import { mean, sum } from 'd3-array';
import { measureForPricing } from '#rules/fares.js';
import { metresBetween } from '#rules/geo.js';
import { decodePath } from '#rules/path.js';
import { waypointsOf } from '#rules/stops.js';
import { closedStretchesAt } from '../roads/closures.js';
import { rideOf, thin } from './cleanTrace.js';
import { firstApproach } from './offPath.js';
import { retrace } from './retrace.js';
import { cutAtStops } from './stopVisits.js';
import { readTrace } from './traces.js';

/** How far a fix may lie from a route that it is on. The starter's roads are only sketched. */
const TOLERANCE_M = { streets: 200, starter: 1000 };
const ON_ROAD_M = 100;
/** A car that drives the quoted route has nearly all its fixes this near it. A wandering fix has not. */
const ON_ROUTE = { withinM: 40, share: 0.9 };
/** A trace that never goes this far says nothing: the phone may have been left behind. */
const LEAST_RIDE_M = { onRoute: 100, elsewhere: 500 };
/** Takes in the city and the motorway round it, which is longer by less than `choiceM`. */
const GENEVA = { lat: 46.19, lng: 6.13, cityM: 3000, radiusM: 11_000, choiceM: 20_000 };

const isInGeneva = (point) => metresBetween(point, GENEVA) <= GENEVA.radiusM;
const isInCity = (point) => metresBetween(point, GENEVA) <= GENEVA.cityM;

/** Whether the trip had to get past Geneva, and so could take the city or the bypass. */
function passesGeneva(area, trip, route, fixes) {
  const waypoints = waypointsOf(trip);
  if (waypoints.some((point) => area.airportAt(point)?.code === 'GVA')) return true;
  return (
    !waypoints.every(isInGeneva) && route.some(isInGeneva) && route.concat(fixes).some(isInCity)
  );
}

function routeKeeper(path) {
  const verdicts = new Map();
  function isOnRoute(fix) {
    if (!verdicts.has(fix))
      verdicts.set(fix, firstApproach(path, fix, 0, ON_ROUTE.withinM) !== null);
    return verdicts.get(fix);
  }
  return (fixes) => mean(fixes, isOnRoute) >= ON_ROUTE.share;
}

function hasMoved(fixes, keepsToRoute) {
  const goes = (metres) => fixes.some((fix) => metresBetween(fixes[0], fix) >= metres);
  return goes(LEAST_RIDE_M.elsewhere) || (goes(LEAST_RIDE_M.onRoute) && keepsToRoute(fixes));
}

/**
 * What a trace says was driven on a trip, or null when it cannot tell. `answer` is the driver's word
 * on a "Complete" far from the drop-off.
 */
export async function measureTrace({ roads, kind, area }, closed, trip, trace, until, answer) {
  if (answer === 'position_wrong' || trace.length === 0) return null;
  const path = decodePath(trip.routePolyline);
  const [pickup, drop] = [path.points[0], path.points.at(-1)];
  const times = { startedAt: +trip.startedAt, until: +until };
  const gotOutHere = answer === 'got_out_here';
  const ride = rideOf(trace, { pickup, drop, ...times, gotOutHere });
  const keepsToRoute = routeKeeper(path);
  if (!gotOutHere && !hasMoved(ride.fixes, keepsToRoute)) return null;

  const { legs, stays } = cutAtStops(ride, trip.stops ?? [], times);
  const isOnRoad = (fix) => kind === 'starter' || roads.nearestRoad(fix, { withinM: ON_ROAD_M });
  for (const leg of legs) leg.fixes = thin(leg.fixes, keepsToRoute).filter(isOnRoad);
  const startsAsQuoted = metresBetween(ride.from, pickup) === 0;
  const ends = [drop, ...legs.slice(startsAsQuoted ? 0 : 1).map(({ from }) => from)];
  const context = { roads, closed, ends, toleranceM: TOLERANCE_M[kind] };
  // The quoted route is tried first: a closure since then must not make it look like a detour.
  const quoted = {
    polyline: trip.routePolyline,
    distanceM: trip.distanceKm * 1000,
    durationS: trip.durationMin * 60,
  };
  const firstTry = startsAsQuoted && ride.to === drop && stays.length === 0 ? quoted : undefined;

  async function measure(counts) {
    const parts = [];
    for (const leg of legs)
      parts.push(await retrace(context, { ...leg, fixes: leg.fixes.filter(counts) }, firstTry));
    if (parts.includes(null)) return null;
    return {
      distanceM: sum(parts, (part) => part.distanceM),
      durationS: sum(parts, (part) => part.durationS),
    };
  }

  let driven = await measure(Boolean);
  if (driven && passesGeneva(area, trip, path.points, ride.fixes)) {
    // City or bypass is the driver's call on the day, so that part is measured as it was quoted.
    const asQuoted = await measure((fix) => !isInGeneva(fix));
    if (Math.abs(asQuoted?.distanceM - driven.distanceM) <= GENEVA.choiceM) driven = asQuoted;
  }
  return driven && { ...measureForPricing(driven), stays };
}

/** `{ distanceKm, durationMin, stays }` of a trip in progress up to `until`, or null: the quote stands. */
export async function measureDrive(service, trip, until, answer) {
  const closed = await closedStretchesAt(service, trip.startedAt);
  return measureTrace(service.region, closed, trip, await readTrace(service, trip), until, answer);
}
