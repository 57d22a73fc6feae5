import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readWay, starterWays } from '#region/starter/ways.js';
import { STRETCHES } from '#region/stretches/index.js';
import { metresBetween } from '#rules/geo.js';

const STOPS = new Map([
  ['Foot', { name: 'Foot', lat: 45, lng: 6 }],
  ['Top', { name: 'Top', lat: 45.03, lng: 6 }],
]);
const read = (chain) => readWay({ road: 'D 1', class: 'secondary', chain }, STOPS);
const total = (links, key) => links.reduce((sum, link) => sum + link[key], 0);

test('a closable link keeps its length, and stays open at both ends', () => {
  const { points, links } = read('Foot > 10 km 20 min [a b] > Top');
  assert.deepEqual([points[0].name, points.at(-1).name], ['Foot', 'Top']);
  assert.deepEqual(
    links.map(({ stretch }) => stretch),
    [undefined, ['a', 'b'], undefined],
  );
  assert.equal(total(links, 'km').toFixed(6), '10.000000');
  assert.equal(total(links, 'minutes').toFixed(6), '20.000000');
});

test('a slip in the table is named, with its road', () => {
  assert.throws(() => read('Foot > 10 km 20 min > Tip'), /D 1 names "Tip"/);
  assert.throws(() => read('Foot > 10 km > Top'), /D 1 has "10 km"/);
  assert.throws(() => read('Foot > 10 km 20 min'), /D 1 must start and end at a place/);
});

test('every line drawn is as long as the table says', () => {
  for (const { name, points, links } of starterWays()) {
    links.forEach(({ km, shape }, i) => {
      const line = [points[i], ...shape, points[i + 1]];
      const drawnM = line.slice(1).reduce((sum, to, j) => sum + metresBetween(line[j], to), 0);
      assert.ok(Math.abs(drawnM / 1000 / km - 1) < 0.02, `${name}, after ${points[i].name}`);
    });
  }
});

test('the table closes every stretch that has a road, and no other', () => {
  const named = new Set(
    starterWays().flatMap(({ links }) => links.flatMap(({ stretch = [] }) => stretch)),
  );
  assert.deepEqual(new Set([...named, 'parpaillon']), new Set(STRETCHES.map(({ id }) => id)));
});
