import { measureForPricing } from '#rules/fares.js';
import { metresBetween } from '#rules/geo.js';
import { after, inAlps, MINUTE } from '#rules/time.js';
import { Refusal } from '../base/refusal.js';
import { stretchName } from '../roads/closures.js';
import { isServed } from '../trips/journey.js';

const SAME_SPOT_M = 30;
const SATURDAY = 6;
const SNOW_MONTHS = [11, 12, 1, 2, 3, 4];
const PICKUP_STEP = 5 * MINUTE;

export function checkEnds(region, ends) {
  for (const [end, point] of Object.entries(ends)) {
    if (!isServed(region, point)) throw new Refusal('outside_area', {}, { end });
  }
  const { pickup, drop } = ends;
  if (metresBetween(pickup, drop) < SAME_SPOT_M) throw new Refusal('same_place');
  if (!region.area.contains(pickup) && !region.area.contains(drop))
    throw new Refusal('outside_area.two_airports');
}

function routeRefusal({ refusal, end, stretch }) {
  if (refusal === 'far_from_road')
    return new Refusal(end === 'from' ? 'no_route.far_pickup' : 'no_route.far_drop');
  return stretch
    ? new Refusal('no_route.closed', { name: stretchName(stretch) })
    : new Refusal('no_route');
}

/** The way over open roads, measured as it is priced. */
export function planRoute(region, { pickup, drop }, closed) {
  const route = region.roads.route(pickup, drop, { closed });
  if (route.refusal) throw routeRefusal(route);
  if (route.distanceM < SAME_SPOT_M) throw new Refusal('same_place');
  return { ...measureForPricing(route), routePolyline: route.polyline, stretches: route.stretches };
}

/** Time to spare on a trip that must arrive by `arriveBy`. It never changes the fare. */
function marginsFor({ region, settings }, { pickup, drop }, arriveBy, durationMin) {
  const { snowPercent, borderMin, saturdayMin } = settings.margins;
  const { month, weekday } = inAlps(arriveBy);
  const crossesBorder = [pickup, drop].some((end) => region.area.airportAt(end)?.code === 'GVA');
  const minutes = {
    snow: SNOW_MONTHS.includes(month) ? Math.ceil((durationMin * snowPercent) / 100) : 0,
    border: crossesBorder ? borderMin : 0,
    saturday: weekday === SATURDAY ? saturdayMin : 0,
  };
  return Object.keys(minutes)
    .map((kind) => ({ kind, minutes: minutes[kind] }))
    .filter((margin) => margin.minutes > 0);
}

/** The pickup time to propose, on a round five minutes, and the margins in it. */
export function proposePickup(service, ends, arriveBy, closedAt) {
  const leaveFor = (travelAt) => {
    const { durationMin } = planRoute(service.region, ends, closedAt(travelAt));
    const margins = marginsFor(service, ends, arriveBy, durationMin);
    const minutes = margins.reduce((total, margin) => total + margin.minutes, durationMin);
    const latest = after(arriveBy, -minutes * MINUTE);
    return { scheduledFor: new Date(Math.floor(latest / PICKUP_STEP) * PICKUP_STEP), margins };
  };
  // A pass may open or close between the pickup and the arrival: the earlier pickup is the safe one.
  const first = leaveFor(arriveBy);
  const second = leaveFor(first.scheduledFor);
  return second.scheduledFor < first.scheduledFor ? second : first;
}
