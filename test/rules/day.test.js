import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { walkDay, withTrip } from '#rules/day.js';

/** Places are minutes along one road. */
const travel = (from, to) => Math.abs(from - to);
const shift = { base: 0, from: 360, to: 900, maxDriving: 600 };
const up = { from: 20, to: 67, at: 425, busy: 57 };
const down = { from: 67, to: 20, at: 490, busy: 57 };

test('a day has the empty drive, time to leave and slack of each trip, and the way home', () => {
  assert.deepEqual(walkDay(shift, [up, down], travel), {
    legs: [
      { trip: up, empty: 20, leaveAt: 405, arriveAt: 380, slack: 45, late: 0, freeAt: 482 },
      { trip: down, empty: 0, leaveAt: 490, arriveAt: 482, slack: 8, late: 0, freeAt: 547 },
    ],
    home: { empty: 20, leaveAt: 880, arriveAt: 567, slack: 333, late: 0 },
    empty: 40,
    driving: 134,
    broken: null,
  });
});

test('a car out on the road carries its lateness forward, less the slack', () => {
  const { legs, broken } = walkDay({ ...shift, start: 105 }, [up, down], travel);
  assert.deepEqual([legs[0].late, legs[1].late], [20, 12]);
  assert.deepEqual(broken, { rule: 'late', trip: up, by: 20 });
});

test('each limit holds to the minute, and the one broken is named', () => {
  const broken = (changes, trips = [up]) => walkDay({ ...shift, ...changes }, trips, travel).broken;
  assert.equal(broken({ from: 405, to: 549, maxDriving: 134 }), null);
  assert.deepEqual(broken({ to: 548 }), { rule: 'shift_end', by: 1 });
  assert.deepEqual(broken({ maxDriving: 133 }), { rule: 'driving', by: 1 });
  assert.deepEqual(broken({ maxDriving: 134 }, [{ ...up, driving: 50 }]), {
    rule: 'driving',
    by: 3,
  });
});

test('a closed road is laid to the trip that needs it', () => {
  const without = (a, b) => (from, to) => (from === a && to === b ? Infinity : travel(from, to));
  const broken = (a, b) => walkDay(shift, [up, down], without(a, b)).broken;
  assert.deepEqual(broken(0, 20), { rule: 'no_road', trip: up, by: Infinity });
  assert.deepEqual(broken(67, 20), { rule: 'no_road', trip: down, by: Infinity });
  assert.deepEqual(broken(20, 0), { rule: 'no_road', by: Infinity });
});

test('a late start is absorbed by exactly the slack before each pickup', () => {
  const trip = fc.record({ from: fc.nat(90), to: fc.nat(90), at: fc.nat(1400), busy: fc.nat(120) });
  const property = fc.property(fc.array(trip, { maxLength: 6 }), fc.nat(600), (some, delay) => {
    const trips = some.reduce(withTrip, []);
    const delayed = walkDay({ ...shift, from: shift.from + delay }, trips, travel);
    let left = delay;
    walkDay(shift, trips, travel).legs.forEach(({ slack, late }, i) => {
      left = Math.max(0, left - slack);
      assert.equal(delayed.legs[i].late, late + left);
    });
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('nothing goes before the trip under way', () => {
  const underWay = { ...down, hold: 'underWay' };
  assert.deepEqual(withTrip([down], up), [up, down]);
  assert.deepEqual(withTrip([underWay], up), [underWay, up]);
});
