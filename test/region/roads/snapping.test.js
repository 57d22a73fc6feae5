import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { metresBetween } from '#rules/geo.js';
import { asciiMap, pointAt, pointsOf } from './asciiMap.js';

const assertNear = (actual, expected, within) =>
  assert.ok(Math.abs(actual - expected) <= within, `${actual} is not ${expected}`);

describe('the end of a trip', async () => {
  const motorway = { highway: 'motorway' };
  const { at, route, roads } = await asciiMap(
    `
    a--m-1-r---s--b
    |       q     |
    |             |
    c----2--3--4--d
    |          xy |
    t-------5-----u`,
    {
      amrsb: motorway,
      rqs: { highway: 'service', oneway: 'yes' },
      ac: {},
      bd: {},
      cd: {},
      ctud: { tunnel: 'yes' },
      xy: { highway: 'residential' },
    },
  );
  const snapsTo = (point, expected) =>
    assertNear(metresBetween(route('c', point).to, at[expected]), 0, 2);

  test('is not on a motorway', () => snapsTo('1', '2'));
  test("is not in a motorway's service area", () => snapsTo('q', '3'));
  test('is not in a tunnel', () => snapsTo('5', '3'));
  test('is not on a cut-off piece', () => snapsTo('x', '4'));

  test('is refused beyond a kilometre from a street', () => {
    assert.equal(route(pointAt(400 - 990, 400), 'd').refusal, undefined);
    const far = pointAt(400 - 1010, 400);
    assert.deepEqual(route(far, 'd'), { refusal: 'far_from_road', end: 'from' });
    assert.deepEqual(route('d', { lat: NaN, lng: 6 }), { refusal: 'far_from_road', end: 'to' });
    assert.deepEqual(roads.timesTo([at.c], far), [Infinity]);
  });

  test('may share a street with the other end, either way round', () => {
    assertNear(route('2', '4').distanceM, 600, 3);
    assertNear(route('4', '2').distanceM, 600, 3);
    assert.equal(route('2', '2').distanceM, 0);
    assert.equal(pointsOf(route('2', '2')).length, 2);
  });

  test('differs from a car, which may be on the motorway', () => {
    assertNear(metresBetween(route('1', 'd', { moving: true }).from, at[1]), 0, 2);
    assertNear(roads.nearestRoad(at[1]).offsetM, 0, 2);
    assert.equal(roads.nearestRoad(pointAt(300, 400), { withinM: 50 }), null);
  });
});

test('a stray fix between wide carriageways does not add a loop', async () => {
  const { route } = await asciiMap(
    `d${' '.repeat(100)}c\na${' '.repeat(100)}b`,
    { abcda: { oneway: 'yes' } },
    { cellM: 50 },
  );
  assertNear(route(pointAt(1000, 50), pointAt(1300, 5), { moving: 'both' }).distanceM, 300, 5);
});

describe('a moving car', async () => {
  // Carriageways 20 m apart: eastwards along the south, westwards along the north.
  const { route, roads } = await asciiMap(
    `d${' '.repeat(200)}c\na${' '.repeat(99)}m${' '.repeat(100)}b${' '.repeat(99)}e`,
    { am: { oneway: 'yes' }, mbcda: { oneway: 'yes' }, be: {} },
    { cellM: 20 },
  );
  const fix = (eastM, southM, heading) => ({ ...pointAt(eastM, southM), heading });
  const driven = (from, to) => route(from, to, { moving: 'both' }).distanceM;

  test('keeps to its carriageway when a fix strays on to the other', () => {
    for (const heading of [90, 75, null]) {
      assertNear(driven(fix(1800, 20, heading), fix(2100, -2, heading)), 300, 5);
      assertNear(driven(fix(1800, -2, heading), fix(2100, 20, heading)), 300, 5);
    }
    assertNear(driven(fix(1800, -25, 90), fix(2100, 20, 90)), 300, 5);
  });

  test('does not loop when a fix falls slightly behind the last', () => {
    assert.ok(driven(fix(1000, 20, 90), fix(990, 20, 90)) < 15);
    assert.ok(driven(fix(2005, 20, 90), fix(1995, 20, 90)) < 15);
  });

  test('must drive on to the next turning to go back', () => {
    const { distanceM } = route(fix(1000, 10, 90), pointAt(500, 0), { moving: true });
    assertNear(distanceM, 3020 + 20 + 3520, 25);
  });

  test('turns round on a two-way road, which takes time', () => {
    const [away, towards] = roads.timesTo(
      [fix(5000, 20, 90), fix(5000, 20, 270)],
      pointAt(4500, 20),
    );
    assertNear(away - towards, 30, 0.01);
  });

  test('is placed on the carriageway that runs its way', () => {
    assertNear(roads.nearestRoad(fix(1000, 5, 90)).offsetM, 15, 1);
    assertNear(roads.nearestRoad(fix(1000, 5, 270)).offsetM, 5, 1);
  });
});
