import { measureForPricing } from '#rules/fares.js';
import { metresBetween } from '#rules/geo.js';
import { decodePath } from '#rules/path.js';
import { closedStretchesAt } from '../roads/closures.js';
import { rideOf, thin } from './cleanTrace.js';
import { endOf } from './course.js';
import { retrace } from './retrace.js';
import { readTrace } from './traces.js';

/** How far a fix may lie from a route that it is on. The starter's roads are only sketched. */
const TOLERANCE_M = { streets: 200, starter: 1000 };
const ON_ROAD_M = 100;
/** A trace that never goes this far says nothing: the phone may have been left behind. */
const LEAST_RIDE_M = 500;
/** Takes in the city and the motorway round it, which is longer by less than `choiceM`. */
const GENEVA = { lat: 46.19, lng: 6.13, radiusM: 11_000, choiceM: 20_000 };

const isInGeneva = (point) => metresBetween(point, GENEVA) <= GENEVA.radiusM;

/** What a trace says was driven on a trip, or null when it cannot tell. */
export async function measureTrace({ roads, kind, area }, closed, trip, trace, until) {
  const { points } = decodePath(trip.routePolyline);
  const [pickup, drop] = [points[0], points.at(-1)];
  const ride = rideOf(trace, { pickup, drop, startedAt: +trip.startedAt, until: +until });
  if (!ride.fixes.some((fix) => metresBetween(ride.fixes[0], fix) >= LEAST_RIDE_M)) return null;

  const fixes = thin(ride.fixes).filter(
    (fix) => kind === 'starter' || roads.nearestRoad(fix, { withinM: ON_ROAD_M }),
  );
  const startsAsQuoted = metresBetween(ride.from, pickup) === 0;
  const ends = [drop, ...(startsAsQuoted ? [ride.from] : [])];
  const context = { roads, closed, ends, toleranceM: TOLERANCE_M[kind] };
  // The quoted route is tried first: a closure since then must not make it look like a detour.
  const quoted = {
    polyline: trip.routePolyline,
    distanceM: trip.distanceKm * 1000,
    durationS: trip.durationMin * 60,
  };
  const firstTry = startsAsQuoted && ride.to === drop ? quoted : undefined;
  const measure = (some) => retrace(context, { ...ride, fixes: some }, firstTry);

  let driven = await measure(fixes);
  if (
    driven &&
    ['pickup', 'drop'].some((end) => area.airportAt(endOf(trip, end))?.code === 'GVA')
  ) {
    // City or bypass is the driver's call on the day, so that part is measured as it was quoted.
    const asQuoted = await measure(fixes.filter((fix) => !isInGeneva(fix)));
    if (Math.abs(asQuoted?.distanceM - driven.distanceM) <= GENEVA.choiceM) driven = asQuoted;
  }
  return driven && measureForPricing(driven);
}

/** `{ distanceKm, durationMin }` of a trip in progress up to `until`, or null: the quote stands. */
export async function measureDrive(service, trip, until) {
  const closed = await closedStretchesAt(service, trip.startedAt);
  return measureTrace(service.region, closed, trip, await readTrace(service, trip), until);
}
