import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bestInsertion, nearestTimes } from '#planner/insertion.js';
import { solve } from '#planner/solve.js';
import { suits, walkDay, withTrip } from '#rules/day.js';
import { randomProblem, ride, ROAD, travelIn, van } from './problems.js';

const onRoad = travelIn({ minutes: ROAD });

/** Planned days, each with one more trip to ask about. */
const CASES = Array.from({ length: 200 }, (_, seed) => {
  const problem = randomProblem(seed, { shiftCount: 5, tripCount: 12 });
  const [trip, ...trips] = problem.trips;
  const { routes } = solve({ ...problem, trips }, { iterations: 0 });
  const days = problem.shifts.map((shift, i) => ({ shift, trips: routes[i].map((j) => trips[j]) }));
  return { days, trip, travel: travelIn(problem) };
});

/** The empty minutes that a trip adds to each day, or Infinity. */
const addedEmpty = (days, trip, travel) =>
  days.map(({ shift, trips }) => {
    const { broken, empty } = walkDay(shift, withTrip(trips, trip), travel);
    return broken || !suits(shift, trip) ? Infinity : empty - walkDay(shift, trips, travel).empty;
  });

test('a trip goes where it adds least, or nowhere', () => {
  for (const { days, trip, travel } of CASES) {
    const added = addedEmpty(days, trip, travel);
    const found = bestInsertion(days, trip, travel, { buffer: 0 });
    assert.equal(found ? added[found.day] : Infinity, Math.min(...added));
  }
});

test('a chain of ejections leaves every day sound', () => {
  const lengths = new Set();
  for (const { days, trip, travel } of CASES) {
    const found = bestInsertion(days, trip, travel, { ejections: 2 });
    if (!found) continue;
    lengths.add(found.moves.length);
    const routes = days.map(({ trips }) => trips);
    for (const { trip: moved, from, to } of [{ trip, to: found.day }, ...found.moves]) {
      if (moved !== trip) routes[from] = routes[from].filter((other) => other !== moved);
      routes[to] = withTrip(routes[to], moved);
      assert.ok(suits(days[to].shift, moved));
    }
    assert.equal(routes.flat().length, days.flatMap(({ trips }) => trips).length + 1);
    days.forEach(({ shift }, i) => assert.equal(walkDay(shift, routes[i], travel).broken, null));
  }
  assert.deepEqual([...lengths].sort(), [0, 1, 2]);
});

test('the nearest times are those that trying every five minutes finds', () => {
  const times = Array.from({ length: 120 }, (_, i) => 5 * i);
  for (const { days, trip, travel } of CASES) {
    const free = times
      .filter((at) => at >= 100 && Math.abs(at - trip.at) <= 120)
      .filter((at) => Math.min(...addedEmpty(days, { ...trip, at }, travel)) < Infinity);
    assert.deepEqual(nearestTimes(days, trip, travel, { within: 120, notBefore: 100 }), {
      earlier: free.findLast((at) => at < trip.at) ?? null,
      later: free.find((at) => at > trip.at) ?? null,
    });
  }
});

test('a confirmed trip is not ejected, and an excluded day is not used', () => {
  const days = (more) => [
    { shift: van(0), trips: [ride(0, 5, 300, more)] },
    { shift: van(0, { seats: 6 }), trips: [] },
  ];
  const dayFor = (more) =>
    bestInsertion(days(more), ride(0, 5, 300, { passengers: 7 }), onRoad, { ejections: 1 })?.day;
  assert.equal(dayFor({ hold: 'proposed' }), 0);
  assert.equal(dayFor({ hold: 'confirmed' }), undefined);
  assert.equal(dayFor({ excluded: [1] }), undefined);
});

test('a day that is running late takes only a trip that makes nothing later', () => {
  const days = [{ shift: van(0), trips: [ride(9, 0, 80)] }];
  assert.equal(bestInsertion(days, ride(0, 1, 400), onRoad).day, 0);
  assert.equal(bestInsertion(days, ride(0, 1, 185), onRoad), null);
  assert.equal(bestInsertion(days, ride(0, 1, 0), onRoad), null);
});
