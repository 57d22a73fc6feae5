import { bestInsertion } from '#planner/insertion.js';
import { withTrip } from '#rules/day.js';
import { excluding, isGoodHome, mayTake } from './eligibility.js';

/**
 * @typedef {object} Move
 * @property {object} trip
 * @property {?import('./days.js').Day} day Where it goes, or null to leave it without a place.
 * @property {string} [ending] How the reservation that it has ends. By default, as `moved`.
 * @property {string} [reservationId] For the one that it gets.
 */

/** With more shifts than this, making room is left to the search, which runs off the event loop. */
const FEW_SHIFTS = 40;

function movesAmong(plan, days, trip, allows) {
  const { travel, now, snowMargin: buffer } = plan;
  const wanted = excluding(trip, days, allows);
  if (wanted.excluded.length === days.length) return null;
  let found = bestInsertion(days, wanted, travel, { buffer });
  if (!found && days.length <= FEW_SHIFTS) {
    const mayHost = (day, other) => isGoodHome(day, other, now);
    const marked = days.map(({ shift, trips }) => ({
      shift,
      trips: trips.map((other) => excluding(other, days, mayHost)),
    }));
    found = bestInsertion(marked, wanted, travel, { buffer, ejections: 2 });
  }
  if (!found) return null;
  const moves = [{ trip, to: found.day }, ...found.moves];
  return moves.map((move) => ({ trip: move.trip, day: days[move.to] }));
}

/** @returns {?Move[]} The moves that give a place to a trip that has none, its own first. */
export function movesToPlace(plan, trip, days = plan.days) {
  const isGood = (day) => isGoodHome(day, trip, plan.now);
  return (
    movesAmong(plan, days, trip, isGood) ??
    movesAmong(plan, days, trip, (day) => mayTake(day, trip) && !isGood(day))
  );
}

/** @returns {?Move[]} Likewise, to take a trip from its driver for one who is likely to answer. */
export const movesToReplace = (plan, trip, days = plan.days) =>
  movesAmong(plan, days, trip, (day) => {
    if (day.driver.id === trip.record.holderId) return false;
    return day.driver.simulated ? mayTake(day, trip) : isGoodHome(day, trip, plan.now);
  });

export const isSameDay = (a, b) => Boolean(a?.hours) && a.hours.id === b?.hours?.id;

/** The days with the trips that they would have after some moves. Their legs are not timed again. */
export function afterMoves(days, moves) {
  const moved = new Set(moves.map(({ trip }) => trip.id));
  return days.map((day) => {
    const gained = moves.filter((move) => isSameDay(day, move.day)).map(({ trip }) => trip);
    const kept = day.trips.filter(({ id }) => !moved.has(id));
    if (gained.length === 0 && kept.length === day.trips.length) return day;
    return { ...day, trips: gained.reduce(withTrip, kept) };
  });
}
