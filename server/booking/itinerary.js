import { sum } from 'd3-array';
import { scheduleRefusal } from '#rules/booking.js';
import { measureForPricing } from '#rules/fares.js';
import { metresBetween } from '#rules/geo.js';
import { latestOf } from '#rules/lateness.js';
import { MIN_SCHEDULE_LEAD } from '#rules/limits.js';
import { bookedMinutes, MAX_OUTING_MIN, totalStayMin } from '#rules/stops.js';
import { after, inAlps, MINUTE, PICKUP_STEP, roundedUp } from '#rules/time.js';
import { Refusal } from '../base/refusal.js';
import { timeText } from '../base/wording.js';
import { closureRefusal } from '../roads/wording.js';
import { isServed, journeyEnds } from '../trips/journey.js';

/** @typedef {{ pickup: object, stops: object[], drop: object }} Itinerary */

const SAME_SPOT_M = 30;
const SATURDAY = 6;
const SNOW_MONTHS = [11, 12, 1, 2, 3, 4];

export const pointsOf = ({ pickup, stops, drop }) => [pickup, ...stops, drop];

/** Says which point a refusal is about, so that the app can open that one. */
function pointAt({ stops }, index) {
  if (index === 0) return { end: 'pickup' };
  return index > stops.length ? { end: 'drop' } : { end: 'stop', stop: index - 1 };
}

function checkEnds({ area }, { pickup, stops, drop }) {
  const isDirect = stops.length === 0;
  if (!area.contains(pickup) && !area.contains(drop)) {
    const isSame = isDirect && area.airportAt(pickup).code === area.airportAt(drop).code;
    throw new Refusal(isSame ? 'same_place.airport' : 'outside_area.two_airports');
  }
  if (isDirect && metresBetween(pickup, drop) < SAME_SPOT_M) throw new Refusal('same_place');
}

/** The {@link Itinerary} with each point where the car stops, if we serve them all. */
export function readItinerary(region, asked) {
  const itinerary = {
    pickup: region.kerbside(asked.pickup),
    stops: (asked.stops ?? []).map(region.kerbside),
    drop: region.kerbside(asked.drop),
  };
  const number = pointsOf(itinerary).findIndex((point) => !isServed(region, point));
  if (number >= 0) {
    const point = pointAt(itinerary, number);
    throw new Refusal(
      point.end === 'stop' ? 'outside_area.stop' : 'outside_area',
      { number },
      point,
    );
  }
  checkEnds(region, itinerary);
  return itinerary;
}

function wayRefusal({ refusal, closure, index }, itinerary) {
  if (refusal !== 'far_from_road') return closureRefusal(closure);
  const point = pointAt(itinerary, index);
  return new Refusal(`no_route.far_${point.end}`, { number: index }, point);
}

/** The columns of a journey that follows `way`, measured as it is priced. */
export function journeyAlong(way, itinerary) {
  if (way.refusal) throw wayRefusal(way, itinerary);
  const { distanceM, legs, polyline, stretches } = way;
  const { stops } = itinerary;
  const journey = {
    ...journeyEnds(itinerary),
    ...measureForPricing(way),
    stops: stops.map((stop, index) => ({
      ...stop,
      legMin: measureForPricing(legs[index]).durationMin,
    })),
    stayMin: totalStayMin(stops),
    routePolyline: polyline,
    stretches,
  };
  const over = bookedMinutes(journey) - MAX_OUTING_MIN;
  if (stops.length > 0 && over > 0) throw new Refusal('outing_too_long', { over });
  if (stops.length === 0 && distanceM < SAME_SPOT_M) throw new Refusal('same_place');
  return journey;
}

/** Time to spare on a trip that must arrive by `arriveBy`. It is never charged. */
function marginsFor({ region, settings }, itinerary, way, arriveBy) {
  const { snowPercent, borderMin, saturdayMin } = settings.margins;
  const { month, weekday } = inAlps(arriveBy);
  const { durationMin } = measureForPricing(way);
  const isAtGeneva = (point) => region.area.airportAt(point)?.code === 'GVA';
  const minutes = {
    snow: SNOW_MONTHS.includes(month) ? Math.ceil((durationMin * snowPercent) / 100) : 0,
    border: pointsOf(itinerary).some(isAtGeneva) ? borderMin : 0,
    saturday: weekday === SATURDAY ? saturdayMin : 0,
  };
  return Object.keys(minutes)
    .map((kind) => ({ kind, minutes: minutes[kind] }))
    .filter((margin) => margin.minutes > 0);
}

const minutesIn = (margins) => sum(margins, ({ minutes }) => minutes);

function arrivalWithMargins(service, itinerary, { leaveAt, way }) {
  const exact = after(leaveAt, bookedMinutes(journeyAlong(way, itinerary)) * MINUTE);
  const withMargins = (day) =>
    roundedUp(after(exact, minutesIn(marginsFor(service, itinerary, way, day)) * MINUTE));
  // The margins may carry it over midnight, into a day with larger ones.
  const first = withMargins(exact);
  return latestOf(first, withMargins(first));
}

/** Refuses a start with the next arrival that can be met, leaving a few minutes in which to book it. */
function arrivalRefusal(service, ways, itinerary, refused) {
  const points = pointsOf(itinerary);
  const bookable = roundedUp(after(service.clock.now(), MIN_SCHEDULE_LEAD + PICKUP_STEP));
  const from = latestOf(refused.leaveAt, bookable);
  const { closure } = ways.through(points, from);
  const start = ways.soonestStart(points, from);
  if (!start) return wayRefusal({ ...refused.way, closure }, itinerary);
  const earliestArrival = arrivalWithMargins(service, itinerary, start);
  if (closure) return closureRefusal(closure, earliestArrival);
  const details = (language) => ({ when: timeText(earliestArrival, language) });
  return new Refusal('too_soon.arrival', details, { earliestArrival });
}

/** The pickup time to propose for an arrival, with its way and the margins in it. */
export function proposePickup(service, ways, itinerary, arriveBy) {
  const marginsOf = (way) => marginsFor(service, itinerary, way, arriveBy);
  const { leaveAt, way } = ways.latestStart(pointsOf(itinerary), arriveBy, (tried) =>
    minutesIn(marginsOf(tried)),
  );
  if (way.refusal || scheduleRefusal(leaveAt, service.clock.now()) === 'too_soon')
    throw arrivalRefusal(service, ways, itinerary, { leaveAt, way });
  return { scheduledFor: leaveAt, way, margins: marginsOf(way) };
}
