import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { createPlannerPool } from '#planner/pool.js';
import { solve } from '#planner/solve.js';
import { randomProblem, ride, ROAD, van } from './problems.js';

const plan = (shifts, trips, more) => solve({ minutes: ROAD, shifts, trips, ...more });
const shiftsOf = (...args) => plan(...args).shiftOf;

test('with no shifts or no trips, the plan is empty', () => {
  assert.deepEqual(plan([], [ride(0, 1, 100)]).unserved, [0]);
  assert.deepEqual(plan([van(0)], []).routes, [[]]);
});

test('slack comes before empty minutes, and never before a trip', () => {
  const trips = [ride(0, 9, 200), ride(9, 0, 301)];
  assert.equal(new Set(shiftsOf([van(0), van(0)], trips)).size, 2);
  assert.equal(plan([van(0), van(0)], trips, { buffer: 0 }).empty, 0);
  assert.deepEqual(shiftsOf([van(0)], trips), [0, 0]);
});

test('a placed trip is not dropped for two new ones, nor an earlier booking for a later', () => {
  const short = [ride(0, 1, 200), ride(1, 0, 250)];
  assert.deepEqual(shiftsOf([van(0)], [ride(0, 12, 200), ...short]), [null, 0, 0]);
  assert.deepEqual(shiftsOf([van(0)], [ride(0, 12, 200, { shift: 0 }), ...short]), [0, null, null]);
  const rivals = [ride(0, 1, 200, { booked: 2 }), ride(9, 12, 200, { booked: 1 })];
  assert.deepEqual(shiftsOf([van(0)], rivals), [null, 0]);
});

test('a proposed trip moves for a real gain only, and a confirmed one not even then', () => {
  const held = (base, hold) => shiftsOf([van(base), van(0)], [ride(0, 0, 300, { shift: 0, hold })]);
  assert.deepEqual([held(1), held(1, 'proposed')], [[1], [0]]);
  assert.deepEqual([held(9, 'proposed'), held(9, 'confirmed')], [[1], [0]]);
});

test('a confirmed trip moves to save another, and a pinned one does not', () => {
  const shifts = [van(0), van(0, { seats: 6 })];
  const trips = (hold) => [ride(0, 5, 300, { shift: 0, hold }), ride(0, 5, 300, { passengers: 7 })];
  assert.deepEqual(shiftsOf(shifts, trips('confirmed')), [1, 0]);
  assert.deepEqual(plan(shifts, trips('confirmed')).moved, [0]);
  assert.deepEqual(shiftsOf(shifts, trips('pinned')), [0, null]);
});

test('a pinned trip stays in a day that it breaks, whatever its class', () => {
  const pinned = ride(9, 0, 60, { shift: 0, hold: 'pinned', class: 'sedan' });
  const { shiftOf, late } = plan([van(0), van(9, { class: 'sedan' })], [pinned, ride(0, 1, 400)]);
  assert.deepEqual(
    [shiftOf, late],
    [
      [0, 0],
      [30, 0],
    ],
  );
});

test('nothing is put before a trip under way', () => {
  const trips = (hold) => [ride(1, 2, 300, { shift: 0, hold }), ride(0, 1, 100)];
  assert.deepEqual(shiftsOf([van(0)], trips('pinned')), [0, 0]);
  assert.deepEqual(shiftsOf([van(0)], trips('underWay')), [0, null]);
});

test('a trip leaves a shift that is excluded, and is not served without a road', () => {
  const declined = ride(0, 5, 300, { shift: 0, excluded: [0] });
  assert.deepEqual(shiftsOf([van(0), van(9)], [declined]), [1]);
  assert.deepEqual(shiftsOf([van(0), van(9)], [declined], { minutes: ROAD.with(5, Infinity) }), [
    null,
  ]);
});

test('a late car beats none, and keeps its trip unless another is clearly sooner', () => {
  const trip = ride(0, 5, 100, { shift: 0, hold: 'confirmed', maxLate: 120 });
  const lateWith = (...froms) =>
    plan(
      froms.map((from) => van(0, { from })),
      [trip],
    ).late[0];
  assert.equal(lateWith(160), 60);
  assert.equal(lateWith(104, 0), 4);
  assert.equal(lateWith(106, 0), 0);
  assert.equal(lateWith(160, 155), 60);
  assert.equal(lateWith(160, 110), 10);
});

test('overtime is used only when no other shift can serve', () => {
  const tired = van(0, { to: 380, maxOvertime: 60 });
  assert.deepEqual(shiftsOf([tired], [ride(0, 5, 300)]), [0]);
  assert.deepEqual(shiftsOf([tired, van(12)], [ride(0, 5, 300)]), [1]);
});

test('shifts over several days, in minutes since 1970, each take their own day', () => {
  const days = [0, 1, 2, 3].map((day) => 30_000_000 + 1440 * day);
  const shifts = days.map((from) => van(0, { from, to: from + 780 }));
  assert.deepEqual(
    shiftsOf(shifts, days.map((from) => ride(3, 5, from + 30)).reverse()),
    [3, 2, 1, 0],
  );
});

test('a worker gives the same plan, and leaves the caller its table', async () => {
  const problem = randomProblem(1, { shiftCount: 8, tripCount: 30 });
  problem.minutes = Float32Array.from(problem.minutes);
  const pool = createPlannerPool();
  const options = { seed: 7, iterations: 1000 };
  assert.deepEqual(await pool.solve(problem, options), solve(problem, options));
  const cutShort = assert.rejects(pool.solve(problem, { seconds: 60 }));
  await pool.close();
  await cutShort;
});

test('a pool that is left open lets its process end', () => {
  const script = `const { createPlannerPool } = await import('${import.meta.resolve('#planner/pool.js')}');
    console.log((await createPlannerPool().solve({ minutes: [], shifts: [], trips: [] })).empty);`;
  const args = ['--input-type=module', '--eval', script];
  assert.match(String(execFileSync(process.execPath, args, { timeout: 120_000 })), /0/);
});
