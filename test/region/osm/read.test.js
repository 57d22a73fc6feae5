import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { readOsm } from '#region/osm/index.js';
import { temporaryOsmFile } from '../../support/osmFile.js';

// Ids of today's OSM do not fit in 32 bits.
const BASE = 12_000_000_000;
const node = (n, tags) => ({ id: BASE + n, lat: 45 + n / 8, lng: 6 - n / 8, tags });
const pointOf = (n) => ({ lat: node(n).lat, lng: node(n).lng });
const way = (id, nodes, tags) => ({ id, nodeIds: nodes.map((n) => BASE + n), tags });
const named = (key) => ({ keys: [key], pick: (tags) => tags.name });

for (const dense of [true, false]) {
  test(`gives what the filters choose, from ${dense ? 'dense' : 'plain'} nodes`, async () => {
    const members = [{ type: 'way', id: 8, role: 'outer' }];
    const file = temporaryOsmFile({
      dense,
      nodes: [node(1), node(2, { place: 'town', name: 'Megève' }), node(3, { name: 'A tree' })],
      ways: [
        way(7, [3, 1, 2], { highway: 'primary', name: 'Route de Sallanches' }),
        way(8, [1, 2], { building: 'yes', name: 'A chalet' }),
        way(9, [1, 3], { highway: 'path' }),
      ],
      relations: [{ id: 5, members, tags: { natural: 'water', name: 'Lac de Javen' } }],
    });
    const found = await readOsm([file], {
      ways: named('highway'),
      nodes: named('place'),
      relations: named('natural'),
    });
    assert.deepEqual(
      [...found.ways],
      [{ id: 7, value: 'Route de Sallanches', points: [3, 1, 2].map(pointOf) }],
    );
    assert.deepEqual(found.nodes, [{ id: BASE + 2, ...pointOf(2), value: 'Megève' }]);
    assert.deepEqual(found.relations, [{ id: 5, members, value: 'Lac de Javen' }]);
  });
}

test('merges overlapping files by id, and skips the points that none holds', async () => {
  const ways = [way(7, [1, 2, 3, 4], { highway: 'primary', name: 'Border road' })];
  const town = node(2, { place: 'town', name: 'Border town' });
  const files = [
    temporaryOsmFile({ nodes: [node(1), town], ways }),
    temporaryOsmFile({ nodes: [town, node(3)], ways }),
  ];
  const steps = [];
  const found = await readOsm(files, {
    ways: named('highway'),
    nodes: named('place'),
    onProgress: (fraction) => steps.push(fraction),
  });
  assert.deepEqual(
    [...found.ways].map(({ points }) => points),
    [[1, 2, 3].map(pointOf)],
  );
  assert.equal(found.nodes.length, 1);
  assert.deepEqual(steps, steps.toSorted());
  assert.equal(steps.at(-1), 1);
});

test('offers untagged ways that are asked for by id', async () => {
  const file = temporaryOsmFile({
    nodes: [node(1), node(2)],
    ways: [way(7, [1, 2]), way(8, [2, 1])],
  });
  const { ways } = await readOsm([file], { ways: { keys: [], ids: new Set([8]), pick: () => 1 } });
  assert.deepEqual([...ways.ids], [8]);
});

const DAMAGE = {
  empty: () => '',
  'a web page': () => '<!doctype html><title>Not found</title>',
  'cut short': (bytes) => bytes.subarray(0, -5),
  corrupted: (bytes) => bytes.fill(0x55, bytes.length - 6, bytes.length - 2),
};
for (const [name, damage] of Object.entries(DAMAGE)) {
  test(`names a file that is ${name}`, async () => {
    const [good, bad] = [1, 2].map((n) => temporaryOsmFile({ nodes: [node(n)] }));
    writeFileSync(bad, damage(readFileSync(bad)));
    await assert.rejects(
      readOsm([good, bad], { ways: named('highway') }),
      ({ name, message }) => name === 'RegionError' && message.includes(bad),
    );
  });
}
