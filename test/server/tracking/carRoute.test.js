import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { metresBetween } from '#rules/geo.js';
import { pointAt } from '#rules/path.js';
import { routeFromStop, routeOfCar } from '#server/tracking/carRoute.js';
import { asciiMap } from '../../region/roads/asciiMap.js';

describe('a route planned below a hairpin', async () => {
  const { at, roads, route } = await asciiMap(
    `
    d-------3-------------------c
    a--1----2-------------------b`,
    { abcd: { highway: 'tertiary' } },
    { cellM: 20 },
  );
  const drawnAt = (car, justBefore) => {
    const { path, track } = routeOfCar({ roads, closed: [] }, { ...car, at: 0 }, justBefore, at.d);
    return pointAt(path, track.alongM);
  };
  const assertAt = (point, name) => assert.ok(metresBetween(point, at[name]) < 5);

  test('begins under the car, though the router would save time by starting above it', () => {
    assertAt(route('2', 'd', { moving: true }).from, 3);
    assertAt(drawnAt(at[2]), 2);
  });

  test('begins at the stop by which the car stands, whichever road its fix is on', () => {
    const fromStop = (car) => routeFromStop({ roads, closed: [] }, car, at[2], at.d);
    assertAt(fromStop(at[3]).route.from, 2);
    assert.equal(fromStop(at[1]), null);
  });

  test('keeps the car below when one fix is on the road above and the one before was not', () => {
    const held = drawnAt(at[3], at[1]);
    assert.ok(Math.abs(held.lat - at[2].lat) < 1e-5 && metresBetween(held, at[2]) < 30);
    assertAt(drawnAt(at[3]), 3);
  });
});
