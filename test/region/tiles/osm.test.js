import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { readOsmMap } from '#region/tiles/osm.js';
import { writeOsmFile } from '../../support/osmFile.js';
import { scratchFolder } from '../../support/tinyRegion.js';

const file = path.join(await scratchFolder(), 'map.osm.pbf');

/** Node `10 * row + column` stands on a grid of a hundredth of a degree. */
const GRID = Array.from({ length: 99 }, (_, i) => i + 1).map((id) => ({
  id,
  lat: 45 + Math.floor(id / 10) / 100,
  lng: 6 + (id % 10) / 100,
}));

async function read({ ways, relations, nodes = [] }) {
  const numbered = ways.map(([nodeIds, tags], i) => ({ id: i + 1, nodeIds, tags }));
  writeOsmFile(file, { nodes: [...GRID, ...nodes], ways: numbered, relations });
  return readOsmMap([file]);
}

test('the pieces of a street are joined, whichever way they run, and footpaths left out', async () => {
  const street = { highway: 'residential', name: 'Rue Haute' };
  const { roads } = await read({
    ways: [
      [[2, 3], street],
      [[2, 1], street],
      [[4, 3], street],
      [[4, 5], { highway: 'footway' }],
    ],
  });
  assert.deepEqual(
    roads.map(({ properties }) => properties),
    [{ class: 'street', name: 'Rue Haute' }],
  );
  const lngs = roads[0].coordinates().map(([lng]) => lng);
  assert.deepEqual(lngs[0] < lngs[1] ? lngs : lngs.reverse(), [6.01, 6.02, 6.03, 6.04]);
});

test('a lake mapped as a relation is put together, with its island', async () => {
  const members = [
    { id: 1, role: 'outer' },
    { id: 2, role: 'outer' },
    { id: 3, role: 'inner' },
  ];
  const { lakes } = await read({
    ways: [[[11, 15, 55]], [[11, 51, 55]], [[22, 23, 33, 22]]],
    relations: [{ id: 1, members, tags: { natural: 'water', name: 'Lac Bleu' } }],
  });
  assert.deepEqual(
    lakes.map(({ name, rings }) => [name, rings.length]),
    [['Lac Bleu', 2]],
  );
});

test('what the extract cuts short is dropped or shortened, and never drawn astray', async () => {
  const { lakes, roads } = await read({
    ways: [[[11, 15, 55]], [[1, 2, 500], { highway: 'primary' }]],
    relations: [
      {
        id: 1,
        members: [
          { id: 1, role: 'outer' },
          { id: 9, role: 'outer' },
        ],
        tags: { natural: 'water' },
      },
    ],
  });
  assert.deepEqual(lakes, []);
  assert.equal(roads[0].coordinates().length, 2);
});

test('places are taken with their size, within the covered land only', async () => {
  const place = (id, lat, tags) => ({ id, lat, lng: 6, tags });
  const { labels } = await read({
    ways: [[[1, 2], { highway: 'primary' }]],
    nodes: [
      place(101, 45, { place: 'town', name: 'Bourg', population: '5200' }),
      place(102, 45, { place: 'village', name: 'Villard', population: 'few' }),
      place(103, 45, { place: 'village' }),
      place(104, 48, { place: 'town', name: 'Loin' }),
    ],
  });
  assert.deepEqual(
    labels.map(({ name, population }) => [name, population]),
    [
      ['Bourg', 5200],
      ['Villard', 300],
    ],
  );
});
