import { sum } from 'd3-array';
import { randomLcg } from 'd3-random';
import { Annealing } from './annealing.js';
import { WEIGHTS } from './costs.js';
import { Model } from './model.js';
import { isBetter, Schedule } from './schedule.js';
import { STAGES } from './stages.js';

/**
 * Shifts and trips are those of rules/day.js, in whole minutes, with indexes for places.
 *
 * @typedef {object} Problem
 * @property {ArrayLike<number>} minutes From place a to place b at `[a * placeCount + b]`.
 * @property {(Shift & { maxOvertime?: number })[]} shifts
 * @property {(DayTrip & Standing)[]} trips
 * @property {number} [buffer] The slack wanted before a pickup, as a share of the driving to it.
 */

/**
 * @typedef {object} Standing
 * @property {number} [shift] Its shift so far, whose class and seats it is taken to suit.
 * @property {number[]} [excluded] Shifts that may not serve it.
 * @property {boolean} [promised] Never dropped for trips that are not. By default, has a `shift`.
 * @property {number} [booked] Lower for an earlier booking.
 * @property {number} [maxLate] How late it may be picked up, rather than not at all.
 */

const ITERATIONS = { least: 3000, perPlacedTrip: 60, perUnplacedTrip: 300 };

const usualIterations = ({ trips }) =>
  ITERATIONS.least +
  sum(trips, ({ shift }) =>
    shift == null ? ITERATIONS.perUnplacedTrip : ITERATIONS.perPlacedTrip,
  );

/** Past this, a stage has nothing left to find in a small part. */
const enoughIterations = ({ trips }) => 20 * trips.length ** 2;

/** A small part gets more than its share of the trips: it goes first, on code not yet optimised. */
const effortFor = ({ trips }) => trips.length + 15;

/** `spent(more)` and `end` are in iterations or in milliseconds. Only the first is repeatable. */
function createBudget({ seconds, iterations }) {
  if (seconds !== undefined) {
    return { end: performance.now() + 1000 * seconds, spent: () => performance.now(), spend() {} };
  }
  let made = 0;
  return { end: iterations, spent: (more = 0) => made + more, spend: (more) => (made += more) };
}

function searchPart(annealing, part, budget, end) {
  const { schedule } = annealing;
  for (const { share, run } of STAGES) {
    const start = budget.spent();
    if (start >= end) return;
    const progress = (iterations) =>
      Math.max(
        (budget.spent(iterations) - start) / (share * (end - start)),
        iterations / enoughIterations(part),
      );
    const [score, shiftOf] = [schedule.score(part), schedule.shiftOf.slice()];
    budget.spend(run(annealing, part, progress));
    schedule.weigh(WEIGHTS, part);
    if (!isBetter(schedule.score(part), score)) schedule.restore(part.trips, shiftOf);
  }
}

function describe(schedule) {
  const { trips, minutes, row, column, tripCount, shiftCount } = schedule.model;
  const plan = { routes: [], shiftOf: trips.map(() => null), late: trips.map(() => 0), empty: 0 };
  for (let shift = 0; shift < shiftCount; shift++) {
    const route = [];
    schedule.readRoute(shift, route);
    plan.routes.push(route.map((trip) => trips[trip].index));
    for (const trip of route) {
      plan.shiftOf[trips[trip].index] = shift;
      plan.late[trips[trip].index] = schedule.lateness(trip);
    }
    for (const node of [tripCount + shift, ...route]) {
      plan.empty += minutes[row[node] + column[schedule.next[node]]];
    }
  }
  const indexesOf = (matches) =>
    trips
      .filter(matches)
      .map(({ index }) => index)
      .sort((a, b) => a - b);
  return {
    ...plan,
    unserved: indexesOf(({ index }) => plan.shiftOf[index] === null),
    moved: indexesOf(({ index, shift }) => shift != null && plan.shiftOf[index] !== shift),
  };
}

/**
 * Gives trips to shifts. The same problem, seed and iterations always give the same plan.
 *
 * @param {Problem} problem
 * @returns {{ routes: number[][], shiftOf: (number | null)[], late: number[], unserved: number[],
 *   moved: number[], empty: number }} `routes` by shift; `shiftOf` and `late` by trip.
 */
export function solve(problem, { seed = 1, seconds, iterations = usualIterations(problem) } = {}) {
  const budget = createBudget({ seconds, iterations });
  const model = new Model(problem);
  const schedule = new Schedule(model);
  const annealing = new Annealing(schedule, randomLcg(seed));
  annealing.recreate.adopt([...model.trips.keys()], model.givenShift);

  // Small parts go first, so that what they leave unspent goes to the large ones.
  const parts = model.independentParts().sort((a, b) => a.trips.length - b.trips.length);
  parts.forEach((part, i) => {
    const start = budget.spent();
    const share = effortFor(part) / sum(parts.slice(i), effortFor);
    searchPart(annealing, part, budget, start + share * (budget.end - start));
  });
  return describe(schedule);
}

/** What a worker of the pool runs. */
export const solveTask = ({ problem, options }) => solve(problem, options);
