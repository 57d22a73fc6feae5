import { range } from 'd3-array';
import { bestInsertion } from '#planner/insertion.js';
import { ON_TIME_MIN, withTrip } from '#rules/day.js';
import { MAX_LATE_MIN } from '#rules/lateness.js';
import { bar, isSilent } from './dayTrip.js';
import { afterMoves, movesToPlace, movesToReplace } from './insertion.js';
import { RESCUE } from './problem.js';
import {
  isAbandoned,
  isLate,
  isUnanswered,
  isWaiting,
  minutesStalled,
  ownLegs,
  ownUnplaced,
} from './troubles.js';

// The moves that a plan needs and that take no search. Each function answers a list of them.

/** A driver on the way is turned round only for a car that would be there this much sooner. */
const WORTH_TURNING_MIN = 15;
const LATEST_HANDOVER_MIN = 120;
/** How long past the pickup a silent car is waited for, by the last step that its driver tapped. */
const PATIENCE_MIN = { accepted: 10, driver_en_route: 30 };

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

/** For a trip that is under way and late: the times at which another car would be worth having. */
function doubtAboutCar(held, now) {
  const { day, leg, trip } = held;
  if (!trip.record.scheduledFor || !isLate(held)) return { times: [] };
  const upTo = (last) =>
    range(Math.max(trip.at, now), Math.min(last, trip.at + LATEST_HANDOVER_MIN) + 1, ON_TIME_MIN);
  if (isSilent(day.driver.car, now)) {
    const isGivenUpOn = now - trip.at >= PATIENCE_MIN[trip.record.status];
    return { ending: 'absent', times: isGivenUpOn ? upTo(Infinity) : [] };
  }
  const stalled = minutesStalled(held, now);
  const times = upTo(leg.arriveAt + stalled - WORTH_TURNING_MIN);
  return { ending: stalled ? 'absent' : 'moved', times };
}

/** Why a trip should have another driver, and the pickup times to try with them. */
function doubtAbout(held, now) {
  const { day, trip } = held;
  const because = (ending, times = [trip.at]) => ({ ending, times });
  if (!isWaiting(held)) return doubtAboutCar(held, now);
  if (isAbandoned(held, now)) return because('absent');
  if (isUnanswered(held, now)) return because('lapsed');
  const isOverworked =
    trip.reservation.exemption === 'rescue' &&
    ['shift_end', 'driving'].includes(day.broken?.rule) &&
    day.broken.by > ON_TIME_MIN;
  return because('moved', isOverworked ? [trip.at] : []);
}

/** For each of `wishes` (`{ trip, times, ending? }`) in turn, the moves that `find` gives at its first time that works. */
function grant(plan, wishes, find) {
  let { days } = plan;
  const moves = new Map();
  for (const { trip, times, ending } of wishes) {
    for (const at of moves.has(trip.id) ? [] : times) {
      const found = find(plan, { ...trip, at }, days);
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

/** Moves on the trips whose driver does not answer, is not up or is stuck, where another can come. */
export function replaceDrivers(plan) {
  const doubts = ownLegs(plan).map((held) => ({ ...held, ...doubtAbout(held, plan.now) }));
  return grant(plan, doubts, movesToReplace);
}

/** Shortly before its time, a trip that never had a place takes a car that is a little late. */
export function placeLate(plan) {
  const wishes = ownUnplaced(plan)
    .filter(({ at }) => at - plan.now <= RESCUE.withinMin)
    .map((trip) => ({ trip, times: range(trip.at, trip.at + MAX_LATE_MIN + 1, ON_TIME_MIN) }));
  return grant(plan, wishes, movesToPlace);
}
