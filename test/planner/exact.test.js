import assert from 'node:assert/strict';
import { test } from 'node:test';
import { punctualityCost, SNOW_BUFFER, WEIGHTS } from '#planner/costs.js';
import { solve } from '#planner/solve.js';
import { inDayOrder, suits, walkDay } from '#rules/day.js';
import { seededRandom } from '../support/random.js';
import { randomProblem, travelIn } from './problems.js';

const MOVE_COST = { proposed: WEIGHTS.proposedMove, confirmed: WEIGHTS.confirmedMove };

/** What is wrong with a plan, worst first, by walkDay alone. Null when it breaks a rule. */
function flawsOf(problem, shiftOf) {
  const { shifts, trips, buffer = SNOW_BUFFER } = problem;
  const travel = travelIn(problem);
  if (trips.some(({ hold, shift }, i) => hold === 'pinned' && shiftOf[i] !== shift)) return null;
  let cost = 0;
  for (const [index, shift] of shifts.entries()) {
    const own = trips.filter((_, i) => shiftOf[i] === index).sort(inDayOrder);
    const { legs, home, driving, empty } = walkDay(shift, own, travel);
    if (home.late > 0 || driving > shift.maxDriving) return null;
    let ride = 0;
    for (const { trip, late, slack, empty: approach } of legs) {
      if (late > (trip.maxLate ?? 0) || !suits(shift, trip)) return null;
      if (trip.excluded?.includes(index)) return null;
      cost += punctualityCost(WEIGHTS, slack - late, buffer * (ride + approach));
      if (trip.shift === index) cost -= MOVE_COST[trip.hold] ?? 0;
      ride = travel(trip.from, trip.to);
    }
    cost += empty;
  }
  const lost = trips.filter((_, i) => shiftOf[i] === null);
  return [
    lost.filter(({ shift }) => shift != null).length,
    lost.length,
    lost.filter(({ hold }) => hold === 'confirmed').length,
    lost.reduce((sum, { booked = 0 }) => sum - booked, 0),
    cost,
  ];
}

const compare = (a, b) => a.map((value, i) => value - b[i]).find(Boolean) ?? 0;

function fewestFlaws(problem, shiftOf = []) {
  if (shiftOf.length === problem.trips.length) return flawsOf(problem, shiftOf);
  return [null, ...problem.shifts.keys()]
    .map((shift) => fewestFlaws(problem, [...shiftOf, shift]))
    .filter(Boolean)
    .sort(compare)[0];
}

/** A planned day on which flights then run late, drivers decline and bookings arrive. */
function upset(problem, seed) {
  const random = seededRandom(seed);
  const { shiftOf } = solve(problem, { iterations: 0 });
  const trips = problem.trips.map((given, booked) => {
    const shift = shiftOf[booked];
    const trip = { ...given, booked, maxLate: random.pick([0, 60]) };
    if (shift === null) return trip;
    const holdsAlone = !walkDay(problem.shifts[shift], [trip], travelIn(problem)).broken;
    if (holdsAlone && random.chance(0.15)) return { ...trip, shift, hold: 'pinned' };
    const at = trip.at + random.pick([0, 0, 45, 90]);
    const excluded = random.chance(0.1) ? [shift] : [];
    return {
      ...trip,
      shift,
      at,
      excluded,
      hold: random.pick([undefined, 'proposed', 'confirmed']),
    };
  });
  return { ...problem, trips };
}

for (const [name, vary] of Object.entries({
  'trips and empty minutes': (problem) => ({ ...problem, buffer: 0 }),
  'slack for snow': (problem) => problem,
  'a day gone wrong': upset,
})) {
  test(`no plan of a tiny day is better: ${name}`, () => {
    for (let seed = 1; seed <= Number(process.env.SEEDS ?? 40); seed++) {
      const problem = vary(randomProblem(seed, { shiftCount: 3, tripCount: 6 }), seed);
      assert.deepEqual(
        flawsOf(problem, solve(problem).shiftOf),
        fewestFlaws(problem),
        `seed ${seed}`,
      );
    }
  });
}

test('a larger plan keeps every rule, and searching never makes it worse', () => {
  for (let seed = 1; seed <= 12; seed++) {
    const problem = upset(
      randomProblem(seed, { shiftCount: 3 * seed, tripCount: 10 * seed }),
      seed,
    );
    const [repaired, searched] = [0, 2000].map((iterations) =>
      flawsOf(problem, solve(problem, { seed, iterations }).shiftOf),
    );
    assert.ok(repaired && searched && compare(searched, repaired) <= 0, `seed ${seed}`);
  }
});

test('a confirmed plan that holds is left as it is', () => {
  const problem = randomProblem(1, { shiftCount: 20, tripCount: 40 });
  const { shiftOf } = solve({ ...problem, buffer: 0 }, { iterations: 0 });
  const trips = problem.trips
    .map((trip, i) => ({ ...trip, shift: shiftOf[i], hold: 'confirmed', maxLate: 60 }))
    .filter(({ shift }) => shift !== null);
  assert.deepEqual(solve({ ...problem, trips }).moved, []);
});
