import assert from 'node:assert/strict';
import { test } from 'node:test';
import polyline from '@mapbox/polyline';
import { metresBetween } from '#rules/geo.js';
import { bearingAt, decodePath, measurePath, pointAt } from '#rules/path.js';
import { moved } from '../support/drives.js';

const START = { lat: 45.9, lng: 6.6 };
const CORNER = moved(START, 100);
const END = moved(START, 100, 50);
const path = measurePath([START, CORNER, CORNER, END]);

const assertNear = (a, b) => assert.ok(metresBetween(a, b) < 0.01);

test('a point is found by its distance, past repeated points and held at the ends', () => {
  assert.equal(Math.round(path.lengthM), 150);
  assertNear(pointAt(path, 40), moved(START, 40));
  assertNear(pointAt(path, 120), moved(START, 100, 20));
  assert.equal(pointAt(path, 120).index, 2);
  assertNear(pointAt(path, -5), START);
  assertNear(pointAt(path, 999), END);
  assertNear(pointAt(measurePath([START]), 10), START);
});

test('the bearing swings through a corner and holds beyond the end', () => {
  assert.deepEqual(
    [50, 100, 140, 999].map((m) => Math.round(bearingAt(path, m))),
    [0, 45, 90, 90],
  );
});

test('a polyline is read as latitude then longitude', () => {
  assert.deepEqual(
    decodePath(
      polyline.encode([
        [45.9, 6.6],
        [46, 6.7],
      ]),
    ).points,
    [START, { lat: 46, lng: 6.7 }],
  );
});
