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
  assert.deepEqual(route('a', 's', { closed }), {
    refusal: 'no_route',
    stretch: 'climb',
    stretches: ['climb'],
  });
  assert.equal(drive('r', 's', { closed }), 'rs');
});

describe('a resort beyond a gorge, which two roads reach', async () => {
  const { route } = await asciiMap(
    `
    a---b---c---d---e---f---r
    |           |
    v---w---x---y`,
    { abcdefr: {}, avwxyd: {} },
    {
      cellM: 100,
      stretches: [
        { id: 'high', kind: 'access', gates: 'bc' },
        { id: 'low', kind: 'access', gates: 'wx' },
        { id: 'gorge', kind: 'access', gates: 'ef' },
      ],
    },
  );
  const blamed = (to, closed) => route('a', to, { closed }).stretches;

  test('a route says when it enters and leaves each stretch', () => {
    for (const [from, to, gates] of ['ar', 'ra'].map((ends, i) => [...ends, ['bcef', 'fecb'][i]])) {
      const times = route(from, to).passages.flatMap(({ enterS, leaveS }) => [enterS, leaveS]);
      assert.equal(times.length, 4);
      times.forEach((time, i) => assert.ok(Math.abs(time - route(from, gates[i]).durationS) < 0.1));
    }
    assert.deepEqual(route('r', 'a').stretches, ['gorge', 'high']);
  });

  test('a refusal spares a closed stretch that has a way round', () => {
    assert.deepEqual(blamed('r', ['high', 'gorge']), ['gorge']);
    assert.deepEqual(blamed('r', ['gorge', 'high']), ['gorge']);
  });

  test('of two that would each do, it names the one listed later', () => {
    assert.deepEqual(blamed('d', ['high', 'low']), ['low']);
    assert.deepEqual(blamed('d', ['low', 'high']), ['high']);
  });

  test('it names all that must open together', () => {
    assert.deepEqual(blamed('r', ['high', 'gorge', 'low']), ['gorge', 'low']);
  });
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
