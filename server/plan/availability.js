import { bestInsertion, nearestTimes } from '#planner/insertion.js';
import { MAX_PASSENGERS, MIN_SCHEDULE_LEAD, VEHICLE_CLASSES } from '#rules/limits.js';
import { after, MINUTE } from '#rules/time.js';
import { dayTripOf } from './dayTrip.js';
import { excluding, mayTake } from './eligibility.js';
import { afterMoves, movesToPlace } from './insertion.js';
import { dateOf, toInstant, toMinute } from './minutes.js';
import { cachedPlan } from './snapshot.js';

const UNKNOWN = { available: null, freeAt: null };
/** A time that is offered can still be booked a few minutes later. */
const TIME_TO_BOOK = 5 * MINUTE;

const perClass = (answer) =>
  Object.fromEntries(VEHICLE_CLASSES.map((vehicleClass) => [vehicleClass, answer(vehicleClass)]));

function hasRoom(plan, days, trip, cars) {
  const fitsIn = (day) => mayTake(day, trip) && bestInsertion([day], trip, plan.travel);
  if (cars === 1 && days.some(fitsIn)) return true;
  const moves = movesToPlace(plan, { ...trip, id: `car ${cars}` }, days);
  return Boolean(moves) && (cars === 1 || hasRoom(plan, afterMoves(days, moves), trip, cars - 1));
}

function nearestFree(plan, days, trip, cars, notBefore) {
  const mayTakeSometime = (day) => day.hours && mayTake(day, { ...trip, at: day.hours.from });
  const times = nearestTimes(days, excluding(trip, days, mayTakeSometime), plan.travel, {
    notBefore,
  });
  const checked = (at) => (at && hasRoom(plan, days, { ...trip, at }, cars) ? toInstant(at) : null);
  return { earlier: checked(times.earlier), later: checked(times.later) };
}

/**
 * For each class, whether the plan has room for a quoted journey, and if not the nearest times when
 * it has. `available` is null for a trip for now, and on a date whose shifts are not known yet. A
 * party too large for one Van asks for two. `exceptTripId` is a trip that the journey would replace.
 */
export async function carsFree(service, journey, { passengers, exceptTripId } = {}) {
  if (!journey.scheduledFor) return perClass(() => UNKNOWN);
  const plan = await cachedPlan(service, dateOf(journey.scheduledFor));
  if (!plan.days.some(({ hours }) => hours && hours.from < plan.to && hours.to > plan.from))
    return perClass(() => UNKNOWN);
  const days = exceptTripId ? afterMoves(plan.days, [{ trip: { id: exceptTripId } }]) : plan.days;
  const notBefore = toMinute(after(service.clock.now(), MIN_SCHEDULE_LEAD + TIME_TO_BOOK));
  const party = passengers ?? 1;
  const cars = Math.ceil(party / MAX_PASSENGERS.van);
  const quoted = dayTripOf(journey, plan);
  return perClass((vehicleClass) => {
    const seats = Math.min(Math.ceil(party / cars), MAX_PASSENGERS[vehicleClass]);
    const trip = { ...quoted, class: vehicleClass, passengers: seats };
    const ofClass = days.filter(({ shift }) => shift.class === vehicleClass);
    const available = hasRoom(plan, ofClass, trip, cars);
    return {
      available,
      freeAt: available ? null : nearestFree(plan, ofClass, trip, cars, notBefore),
    };
  });
}
