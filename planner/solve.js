import { randomLcg } from 'd3-random';
import { Annealing, isBetter } from './annealing.js';
import { WEIGHTS } from './costs.js';
import { Model, NONE } from './model.js';
import { Schedule } from './schedule.js';
import { STAGES } from './stages.js';

const ITERATIONS_PER_TRIP = 300;

/** Past this, a part's search has nothing left to find: a lone trip needs none. */
const enoughIterations = ({ trips }) => 40 * (trips.length ** 3 - 1);

/** The given plan as far as it holds, the trips that matter most first, then all else that fits. */
function startFromGivenPlan(schedule, recreate) {
  const { model } = schedule;
  const trips = [...model.trips.keys()].sort((a, b) => model.loss[b] - model.loss[a]);
  schedule.weigh(WEIGHTS, { trips, shifts: schedule.costOf.keys() });
  schedule.restore(
    trips.filter(
      (trip) => model.givenShift[trip] !== NONE && model.isCandidate(trip, model.givenShift[trip]),
    ),
    model.givenShift,
  );
  const inBrokenDays = trips.filter(
    (trip) => !model.pinned[trip] && schedule.costOf[schedule.shiftOf[trip]] === Infinity,
  );
  for (const trip of inBrokenDays) schedule.move(trip, NONE);
  schedule.updateChanged();
  for (const trip of inBrokenDays) {
    const shift = model.givenShift[trip];
    if (schedule.insertionCost(trip, shift) === Infinity) continue;
    schedule.move(trip, shift);
    schedule.update(shift);
  }
  for (const trip of trips) {
    if (schedule.shiftOf[trip] === NONE) recreate.insert(trip, Infinity, false, 0);
  }
  schedule.commit();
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

export function solve(problem, { seed = 1, seconds, iterations } = {}) {
  let iterated = 0;
  const spent = seconds === undefined ? (more = 0) => iterated + more : () => performance.now();
  const budgetEnd =
    seconds === undefined
      ? (iterations ?? ITERATIONS_PER_TRIP * problem.trips.length)
      : spent() + 1000 * seconds;

  const schedule = new Schedule(new Model(problem));
  const annealing = new Annealing(schedule, randomLcg(seed));
  startFromGivenPlan(schedule, annealing.recreate);

  const parts = schedule.model.independentParts().sort((a, b) => a.trips.length - b.trips.length);
  const sizeOf = ({ trips }) => trips.length ** 1.5;
  let sizeLeft = parts.reduce((sum, part) => sum + sizeOf(part), 0);
  for (const part of parts) {
    const partEnd = spent() + ((budgetEnd - spent()) * sizeOf(part)) / sizeLeft;
    sizeLeft -= sizeOf(part);
    for (const stage of STAGES) {
      const before = { ...schedule.score(part), shiftOf: schedule.shiftOf.slice() };
      const start = spent();
      const allowed = stage.share * (partEnd - start);
      if (allowed <= 0) break;
      iterated += annealing.run(part, stage, (done) =>
        Math.max((spent(done) - start) / allowed, (done + 1) / enoughIterations(part)),
      );
      schedule.weigh(WEIGHTS, part);
      if (!isBetter(schedule.score(part), before)) schedule.restore(part.trips, before.shiftOf);
    }
  }
  return describe(schedule);
}

/** What a worker of the pool runs. */
export const solveTask = ({ problem, options }) => solve(problem, options);
