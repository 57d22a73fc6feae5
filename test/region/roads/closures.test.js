import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { asciiMap } from './asciiMap.js';

describe('a pass', async () => {
  // Villages a and b, gates g and h, a summit road through s, a tunnel t, a car park p, a lane
  // that leaves below each gate, and the valley road.
  const { at, drive, route, roads } = await asciiMap(
    `
         l---------m
        /    p      \\
       /     s       \\
    a-c--g-d-t-e--h---f-b
    |                   |
    |                   |
    |                   |
    |                   |
    |                   |
    v-------------------w`,
    {
      acgd: {},
      dte: { tunnel: 'yes' },
      dse: {},
      sp: { highway: 'service' },
      ehfb: {},
      clmf: { highway: 'unclassified' },
      avwb: {},
    },
    { cellM: 200, stretches: [{ id: 'col', kind: 'pass', gates: 'gh', summit: 's' }] },
  );
  const closed = ['col'];

  test('is driven when open, and named', () => {
    assert.equal(drive('a', 'b'), 'acgdtehfb');
    assert.deepEqual(route('a', 'b').stretches, ['col']);
    assert.deepEqual(route('a', 'g').stretches, []);
  });

  test('closes with its tunnel and the lanes round it, both ways', () => {
    assert.equal(drive('a', 'b', { closed }), 'avwb');
    assert.equal(drive('b', 'a', { closed }), 'bwva');
    assert.deepEqual(route('a', 'b', { closed }).stretches, []);
  });

  test('leaves the road open up to each gate', () => {
    assert.equal(drive('g', 'h', { closed }), 'gcavwbfh');
  });

  test('refuses an end between the gates, even on a side road', () => {
    const refusal = { refusal: 'inside_closure', stretch: 'col' };
    assert.deepEqual(route('a', 'p', { closed }), { ...refusal, end: 'to' });
    assert.deepEqual(route('s', 'a', { closed }), { ...refusal, end: 'from' });
  });

  test("counts in drivers' times", () => {
    const [near, inside] = roads.timesTo([at.a, at.s], at.b, { closed });
    assert.equal(near, route('a', 'b', { closed }).durationS);
    assert.equal(inside, Infinity);
  });

  test('is untouched by other ids', () => {
    assert.equal(drive('a', 'b', { closed: ['elsewhere'] }), 'acgdtehfb');
  });
});

test('one pair of gates closes both tubes of a tunnel', async () => {
  const tube = { highway: 'motorway', tunnel: 'yes' };
  const { drive } = await asciiMap(
    `
        f------------------------e
    a-b 1                        2 g-h
      | c------------------------d |
      |                            |
      |                            |
      |                            |
      |                            |
      v----------------------------w`,
    { ab: {}, bcdg: tube, gefb: tube, gh: {}, bvwg: {} },
    { cellM: 30, stretches: [{ id: 'tunnel', kind: 'tunnel', gates: '12' }] },
  );
  const closed = ['tunnel'];
  assert.deepEqual([drive('a', 'h'), drive('h', 'a')], ['abcdgh', 'hgefba']);
  assert.deepEqual(
    [drive('a', 'h', { closed }), drive('h', 'a', { closed })],
    ['abvwgh', 'hgwvba'],
  );
});

test('a closed access road is named as the cause, and the resort keeps its own streets', async () => {
  const { drive, route } = await asciiMap(
    'a---g-----h---r---s',
    { aghrs: {} },
    { stretches: [{ id: 'climb', kind: 'access', gates: 'gh' }] },
  );
  const closed = ['climb'];
  assert.deepEqual(route('a', 's', { closed }), { refusal: 'no_route', stretch: 'climb' });
  assert.equal(drive('r', 's', { closed }), 'rs');
});

test('a pass that the map lacks closes nothing', async () => {
  const { drive, roads } = await asciiMap(
    `
          1

    a-g       h-b
    |           |
    v-----------w`,
    { gavwbh: {} },
    { cellM: 1000, stretches: [{ id: 'track', kind: 'pass', gates: 'gh', summit: '1' }] },
  );
  assert.equal(drive('a', 'b', { closed: ['track'] }), 'avwb');
  assert.deepEqual(roads.stretchLine('track'), []);
});
