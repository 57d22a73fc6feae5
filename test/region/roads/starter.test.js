import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compileNetwork } from '#region/roads/compile.js';
import { Router } from '#region/roads/router.js';
import { starterNetwork } from '#region/roads/starterNetwork.js';
import { metresBetween } from '#rules/geo.js';
import { pointAt, pointsOf } from './asciiMap.js';

const at = (eastKm, southKm) => pointAt(eastKm * 1000, southKm * 1000);
const [city, exit, town, resort] = [at(0, 0), at(40, 0), at(60, 0), at(60, 10)];
const network = starterNetwork([
  {
    highway: 'motorway',
    points: [city, exit, town],
    links: [
      { km: 44, minutes: 25 },
      { km: 22, minutes: 12 },
    ],
  },
  {
    highway: 'secondary',
    points: [town, resort],
    links: [{ km: 20, minutes: 30, stretch: 'climb' }],
  },
]);
const roads = new Router({ kind: 'starter', ...compileNetwork(network) });
const kmOf = (route) => Math.round(route.distanceM / 100) / 10;

test("a route adds up the table's kilometres and minutes", () => {
  const route = roads.route(city, resort);
  assert.deepEqual([kmOf(route), Math.round(route.durationS / 60)], [86, 67]);
  assert.deepEqual(route.stretches, ['climb']);
});

test('a place off the roads joins the nearest at an allowance, and a motorway only at an exit', () => {
  const hamlet = at(62, 5);
  const route = roads.route(town, hamlet);
  assert.equal(kmOf(route), 10 + 3);
  assert.ok(metresBetween(pointsOf(route).at(-1), hamlet) < 1);
  assert.equal(kmOf(roads.route(at(37, 4), town)), 7.5 + 22);
});

test('neighbours off the roads are joined directly', () => {
  assert.equal(kmOf(roads.route(at(66, 5), at(67, 5))), 1.5);
});

test('a car that follows its line always has less left to drive', () => {
  const chalet = at(64, 8);
  const line = pointsOf(roads.route(at(1, 3), chalet));
  const positions = line.slice(1).flatMap((to, i) =>
    [0.1, 0.5, 0.9].map((share) => ({
      lat: line[i].lat + share * (to.lat - line[i].lat),
      lng: line[i].lng + share * (to.lng - line[i].lng),
    })),
  );
  const left = positions.map(
    (position) => roads.route(position, chalet, { moving: true }).durationS,
  );
  assert.deepEqual(
    left,
    left.toSorted((a, b) => b - a),
  );
  assert.deepEqual(roads.timesTo(positions, chalet), left);
});

test('a closed link refuses the places on it, and spares the town at its foot', () => {
  const closed = ['climb'];
  assert.equal(roads.route(city, resort, { closed }).refusal, 'inside_closure');
  assert.equal(kmOf(roads.route(city, at(60, 0.4), { closed })), 66.6);
});
