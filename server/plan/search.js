import { hash } from 'node:crypto';
import { sum } from 'd3-array';
import { ON_TIME_MIN } from '#rules/day.js';
import { independentSets } from './commit.js';
import { WATCHED_MIN } from './conditions.js';
import { mayTake } from './eligibility.js';
import { doubtAt, problemOf, rescueLateness, wasPromised } from './problem.js';
import { isAbandoned, isWaiting, ownLegs, ownUnplaced } from './troubles.js';

/** While a trip of the coming hours is in danger, the search tries again this often. */
export const RETRY_MIN = 10;
/** Trips that pass from one silent driver to the next are tidied up only this often. */
const POLISH_MIN = 6 * 60;

const inDanger = (plan) =>
  ownLegs(plan).filter((held) => {
    const isLate = held.leg.late > ON_TIME_MIN - doubtAt(plan, held.trip.at);
    return isWaiting(held) && (isLate || isAbandoned(held, plan.now));
  });

/** Changes when a search could find something that the last one did not. */
export function stateOf(plan) {
  const { days, now } = plan;
  const troubled = [...ownUnplaced(plan), ...inDanger(plan).map(({ trip }) => trip)];
  const movable = days.flatMap(({ trips }) => trips).filter(({ hold }) => hold !== 'confirmed');
  const isPressing = troubled.some(({ at }) => at - now <= WATCHED_MIN);
  // No search helps a day on which nobody has come to work.
  const isDeserted = days.some(({ isAbsent }) => isAbsent) && !days.some(({ isUp }) => isUp);
  const state = [
    days.map(({ hours, driver, isUp }) => [hours?.id, driver.approved, isPressing && isUp]),
    isPressing && !isDeserted
      ? [Math.floor(now / RETRY_MIN), plan.pace]
      : Math.floor(now / POLISH_MIN),
    !isDeserted && [troubled, movable].map((trips) => trips.map(({ id, at }) => id + at).sort()),
    !isPressing && troubled.length > 0 && sum(days, ({ trips }) => trips.length),
  ];
  return hash('sha1', JSON.stringify(state));
}

async function search(service, plan, unplaced, isRescue) {
  const { days, entries, problem } = await problemOf(plan, unplaced, isRescue);
  const { shiftOf } = await service.planner.solve(problem, { seed: plan.now });
  const moves = [];
  for (const [i, held] of entries.entries()) {
    const day = days[shiftOf[i]];
    const isAbsent = held.day && isAbandoned(held, plan.now);
    // An absent driver may yet turn up for a trip that nobody else can take.
    if (day === held.day || (!day && isAbsent)) continue;
    const ending = isAbsent ? 'absent' : 'moved';
    moves.push({ trip: held.trip, day, ending: day ? ending : 'unfit' });
  }
  // One promise is not broken to keep another.
  const keepsPromises = (set) => set.every(({ trip, day }) => day || trip.hold !== 'confirmed');
  return independentSets(moves).filter(keepsPromises).flat();
}

const placeable = (plan) =>
  ownUnplaced(plan).filter((trip) => plan.days.some((day) => mayTake(day, trip)));

const hasChoice = ({ days }) => days.filter(({ hours }) => hours).length > 1;

/** The moves to the best plan that the search finds within the rules. */
export async function improve(service, plan) {
  const unplaced = placeable(plan);
  const isOpen = (held) => isWaiting(held) && held.trip.hold !== 'confirmed';
  const mayMove = hasChoice(plan) && (ownLegs(plan).some(isOpen) || inDanger(plan).length > 0);
  return unplaced.length > 0 || mayMove ? search(service, plan, unplaced, false) : [];
}

/** The moves that save what can be saved of the promised trips which that left late or lost. */
export async function rescue(service, plan) {
  const mayBeLate = (trip) => rescueLateness(plan, trip) > 0;
  const lost = placeable(plan).filter((trip) => wasPromised(trip) && mayBeLate(trip));
  const mayMove = hasChoice(plan) && inDanger(plan).some(({ trip }) => mayBeLate(trip));
  return lost.length > 0 || mayMove ? search(service, plan, lost, true) : [];
}
