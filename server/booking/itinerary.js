import { sum } from 'd3-array';
import { scheduleRefusal } from '#rules/booking.js';
import { measureForPricing } from '#rules/fares.js';
import { metresBetween } from '#rules/geo.js';
import { MIN_SCHEDULE_LEAD } from '#rules/limits.js';
import { bookedMinutes, MAX_OUTING_MIN, totalStayMin } from '#rules/stops.js';
import { after, inAlps, MINUTE } from '#rules/time.js';
import { Refusal } from '../base/refusal.js';
import { timeText } from '../base/wording.js';
import { PICKUP_STEP } from '../roads/ways.js';
import { closureRefusal } from '../roads/wording.js';
import { isServed, journeyEnds } from '../trips/journey.js';

/** @typedef {{ pickup: object, stops: object[], drop: object }} Itinerary */

const SAME_SPOT_M = 30;
const SATURDAY = 6;
const SNOW_MONTHS = [11, 12, 1, 2, 3, 4];

export const pointsOf = ({ pickup, stops, drop }) => [pickup, ...stops, drop];

const roundedUp = (instant) => new Date(Math.ceil(instant / PICKUP_STEP) * PICKUP_STEP);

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

function drivable(way, itinerary) {
  if (!way.refusal) return way;
  if (way.refusal !== 'far_from_road') throw closureRefusal(way.closure);
  const point = pointAt(itinerary, way.index);
  throw new Refusal(`no_route.far_${point.end}`, { number: way.index }, point);
}

/** The columns of a journey that follows `way`, measured as it is priced. */
export function journeyAlong(way, itinerary) {
  const { distanceM, legs, polyline, stretches } = drivable(way, itinerary);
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

/** Refuses with the first arrival that can be met, leaving a few minutes in which to book it. */
function arrivalRefusal(service, ways, itinerary) {
  const leaveAt = roundedUp(after(service.clock.now(), MIN_SCHEDULE_LEAD + PICKUP_STEP));
  const way = ways.through(pointsOf(itinerary), leaveAt);
  const exact = after(leaveAt, bookedMinutes(journeyAlong(way, itinerary)) * MINUTE);
  const withMargins = (day) =>
    roundedUp(after(exact, minutesIn(marginsFor(service, itinerary, way, day)) * MINUTE));
  // The margins may carry it over midnight, into a day with larger ones.
  const first = withMargins(exact);
  const earliestArrival = new Date(Math.max(first, withMargins(first)));
  const details = (language) => ({ when: timeText(earliestArrival, language) });
  return new Refusal('too_soon.arrival', details, { earliestArrival });
}

/** The pickup time to propose for an arrival, with its way and the margins in it. */
export function proposePickup(service, ways, itinerary, arriveBy) {
  const marginsOf = (way) => marginsFor(service, itinerary, way, arriveBy);
  const { leaveAt, way } = ways.latestStart(pointsOf(itinerary), arriveBy, (tried) =>
    minutesIn(marginsOf(tried)),
  );
  if (scheduleRefusal(leaveAt, service.clock.now()) === 'too_soon')
    throw arrivalRefusal(service, ways, itinerary);
  return { scheduledFor: leaveAt, way, margins: marginsOf(drivable(way, itinerary)) };
}
