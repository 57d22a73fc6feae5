import { bestInsertion } from '#planner/insertion.js';
import { ON_TIME_MIN, withTrip } from '#rules/day.js';
import { bar, isSilent } from './dayTrip.js';
import { afterMoves, movesToReplace } from './insertion.js';
import {
  isAbandoned,
  isLate,
  isUnanswered,
  isWaiting,
  minutesStalled,
  ownLegs,
} from './troubles.js';

// The moves that a plan needs and that take no search. Each function answers a list of them.

/** A driver on the way is turned round only for a car that would be there this much sooner. */
const WORTH_TURNING_MIN = 15;
const LATEST_HANDOVER_MIN = 120;

function cannotStay({ day: { driver, hours, legs }, leg, trip }) {
  const { exemption } = trip.reservation;
  if (bar(driver, trip) || leg === legs.find(({ empty }) => empty === Infinity)) return true;
  if (exemption === 'chosen') return false;
  if (!hours || driver.vehicle.class !== trip.class) return true;
  return trip.at < hours.from || trip.at + (exemption ? 0 : trip.record.durationMin) > hours.to;
}

/** What must leave a day that no longer holds: the last booked first, and confirmed trips last. */
function overflowOf(day, travel) {
  const isExempt = day.trips.some(({ reservation }) => reservation.exemption);
  if (!day.broken || day.isLive || isExempt) return [];
  const isConfirmed = ({ hold }) => hold === 'confirmed';
  let trips = [];
  return day.trips
    .toSorted((a, b) => isConfirmed(b) - isConfirmed(a) || a.booked - b.booked)
    .filter((trip) => {
      const fits = bestInsertion([{ shift: day.shift, trips }], trip, travel);
      if (fits) trips = withTrip(trips, trip);
      return !fits;
    });
}

/** Takes out the trips that a change of shift, car, papers or roads has left in the wrong place. */
export function removeMisfits(plan) {
  const overflow = new Set(plan.days.flatMap((day) => overflowOf(day, plan.travel)));
  return ownLegs(plan)
    .filter((held) => isWaiting(held) && (overflow.has(held.trip) || cannotStay(held)))
    .map(({ trip }) => ({ trip, day: null, ending: 'unfit' }));
}

/** The times at which another car would be worth having for a trip that is under way, best first. */
function timesWorthTurningFor(held, now) {
  const { day, leg, trip } = held;
  const stalled = minutesStalled(held, now);
  if (!trip.record.scheduledFor || !isLate(held) || isSilent(day.driver.car, now)) return [];
  const first = Math.max(trip.at, now);
  const last = Math.min(leg.arriveAt + stalled - WORTH_TURNING_MIN, trip.at + LATEST_HANDOVER_MIN);
  const times = [];
  for (let at = first; at <= last; at += ON_TIME_MIN) times.push(at);
  return times;
}

/** Why a trip should have another driver, and the pickup times to try with them. */
function doubtAbout(held, now) {
  const { day, trip } = held;
  const because = (ending, times = [trip.at]) => ({ ending, times });
  if (!isWaiting(held))
    return because(
      minutesStalled(held, now) ? 'removed' : 'moved',
      timesWorthTurningFor(held, now),
    );
  if (isAbandoned(held, now)) return because('absent');
  if (isUnanswered(held, now)) return because('lapsed');
  const isOverworked =
    trip.reservation.exemption === 'rescue' &&
    ['shift_end', 'driving'].includes(day.broken?.rule) &&
    day.broken.by > ON_TIME_MIN;
  return because('moved', isOverworked ? [trip.at] : []);
}

/** Moves on the trips whose driver does not answer, is not up or is stuck, where another can come. */
export function replaceDrivers(plan) {
  let { days } = plan;
  const moves = new Map();
  for (const held of ownLegs(plan)) {
    const { trip } = held;
    const { ending, times } = doubtAbout(held, plan.now);
    for (const at of moves.has(trip.id) ? [] : times) {
      const found = movesToReplace(plan, { ...trip, at }, days);
      if (!found) continue;
      // Pinned, so that no later repair moves them a second time.
      const chain = found.map((move, i) => ({
        day: move.day,
        trip: { ...(i === 0 ? trip : move.trip), hold: 'pinned' },
        ending: i === 0 ? ending : 'moved',
      }));
      for (const move of chain) moves.set(move.trip.id, move);
      days = afterMoves(days, chain);
      break;
    }
  }
  return [...moves.values()];
}
