// The stages of the search of one part. Each takes a share of the budget that is left, changes the
// schedule and returns the iterations that it made. Its plan is kept only if it is better.
import { WEIGHTS } from './costs.js';
import { planByPrices } from './lagrangian.js';

/** The real weights are too far apart for annealing to cross, so serving is tried on these. */
const SERVING_WEIGHTS = {
  ...WEIGHTS,
  latePickup: 400,
  lateMinute: 1,
  toleratedMinute: 1,
  missingSlackMinute: 0,
  // Of two trips that cannot both be served, the shorter leaves more room for others.
  loadedMinute: 1,
};
const UNSERVED_PENALTY = 1200;
/** Puts the smallest difference in loss above any difference in cost, and keeps the sums exact. */
const LOSS_SCALE = 2 ** 30;

const isAllOnTime = (schedule, { trips }) => trips.every((trip) => schedule.isOnTime(trip));

/** Plans afresh the shifts that hold nothing firm. */
function replan({ schedule, model, recreate }, part, progress) {
  // Prices know nothing of slack, so where it is wanted they can only help by serving more.
  if (model.buffer > 0 && isAllOnTime(schedule, part)) return 0;
  const shifts = part.shifts.filter((shift) => !model.firmShifts.has(shift));
  const trips = part.trips.filter((trip) => !model.firmShifts.has(schedule.shiftOf[trip]));
  const { shiftOf, iterations } = planByPrices(model, { trips, shifts }, progress);
  recreate.adopt(trips, shiftOf);
  return iterations;
}

function serveWith(weights, annealing, part, progress) {
  const penalty = (trip) => UNSERVED_PENALTY * (annealing.model.promised[trip] ? 3 : 1);
  const isDone = () => isAllOnTime(annealing.schedule, part);
  return annealing.run(part, { weights, penalty, hot: 100, cold: 20, isDone }, progress);
}

/** Serves more in the ways that prices do not see: round firm trips, late, or in overtime. */
function serve(annealing, part, progress) {
  const { firmShifts, allowsLateness } = annealing.model;
  const isNeeded = allowsLateness || part.shifts.some((shift) => firmShifts.has(shift));
  return isNeeded ? serveWith(SERVING_WEIGHTS, annealing, part, progress) : 0;
}

/** The same, with confirmed trips free to move. */
function rescue(annealing, part, progress) {
  const isNeeded = part.trips.some((trip) => annealing.model.trips[trip].hold === 'confirmed');
  const weights = { ...SERVING_WEIGHTS, confirmedMove: 100 };
  return isNeeded ? serveWith(weights, annealing, part, progress) : 0;
}

function improveFrom(hot, annealing, part, progress) {
  const penalty = (trip) => LOSS_SCALE * annealing.model.loss[trip];
  return annealing.run(part, { weights: WEIGHTS, penalty, hot, cold: 1 }, progress);
}

/** Anneals on the real weights. Slack makes their steps far larger. */
const polish = (annealing, ...rest) =>
  improveFrom(annealing.model.buffer > 0 ? 150 : 10, annealing, ...rest);

/** Mends the best plan in small ways, which matters when a good given plan outlived the heat. */
const descend = (...args) => improveFrom(2, ...args);

export const STAGES = [
  { share: 0.75, run: replan },
  { share: 0.35, run: serve },
  { share: 0.45, run: rescue },
  { share: 0.85, run: polish },
  { share: 1, run: descend },
];
