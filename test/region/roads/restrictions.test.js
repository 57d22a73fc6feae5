import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asciiMap } from './asciiMap.js';

/** A crossroads at x, and a block to drive round. */
const crossroads = (...restrictions) =>
  asciiMap(
    `
       n-m
       | |
    w--x-e
       |
       |
       s`,
    { sx: {}, xn: {}, wx: {}, xe: {}, nme: {} },
    { restrictions },
  );
const ROUND_THE_BLOCK = /^sx(nme|emn)xw$/;

test('a banned turn is driven round, and binds no other turn', async () => {
  const { drive } = await crossroads(['sx', 'x', 'wx', { restriction: 'no_left_turn' }]);
  assert.match(drive('s', 'w'), ROUND_THE_BLOCK);
  assert.deepEqual([drive('w', 's'), drive('s', 'n'), drive('n', 'w')], ['wxs', 'sxn', 'nxw']);
});

test('an only_ restriction bans every other turn', async () => {
  const { drive } = await crossroads(['sx', 'x', 'xn', { restriction: 'only_straight_on' }]);
  assert.deepEqual(
    [drive('s', 'n'), drive('s', 'e'), drive('s', 'w')],
    ['sxn', 'sxnme', 'sxnmexw'],
  );
});

test('a restriction binds cars unless it is for others or exempts them', async () => {
  const routeWith = async (tags) => (await crossroads(['sx', 'x', 'wx', tags])).drive('s', 'w');
  const restriction = 'no_left_turn';
  assert.equal(await routeWith({ 'restriction:hgv': restriction }), 'sxw');
  assert.equal(await routeWith({ restriction, except: 'bicycle;motorcar' }), 'sxw');
  assert.match(await routeWith({ restriction, except: 'psv' }), ROUND_THE_BLOCK);
  assert.match(await routeWith({ 'restriction:motorcar': restriction }), ROUND_THE_BLOCK);
});

test('a broken restriction is ignored', async () => {
  const { drive } = await crossroads(
    ['sx', 'x', 'absent', { restriction: 'only_straight_on' }],
    ['sx', 'm', 'wx', { restriction: 'no_left_turn' }],
  );
  assert.equal(drive('s', 'w'), 'sxw');
});

const ONE_WAY = { oneway: 'yes' };

/** Two carriageways, a link between them in two ways, and a side road. */
const dualCarriageway = (...restrictions) =>
  asciiMap(
    `
    f--1--e------d
    |     m      |
    a--2--b------c
          |
          s`,
    { ab: ONE_WAY, bcde: ONE_WAY, ef: ONE_WAY, fa: ONE_WAY, bm: ONE_WAY, me: ONE_WAY, sb: {} },
    { restrictions },
  );

test('a restriction through ways bans that sequence alone', async () => {
  const { drive } = await dualCarriageway(['ab', 'bm me', 'ef', { restriction: 'no_u_turn' }]);
  assert.equal(drive('2', '1'), 'bcde');
  assert.equal(drive('s', '1'), 'sbme');
  assert.equal(drive('2', 'm'), 'bm');
});

test('an only_ restriction through ways must be followed to its end', async () => {
  const { drive } = await dualCarriageway(['sb', 'bm me', 'ef', { restriction: 'only_left_turn' }]);
  assert.equal(drive('s', 'c'), 'sbmefabc');
  assert.equal(drive('2', 'c'), 'bc');
});

test('a car can start part of the way through a restricted sequence', async () => {
  const { drive } = await asciiMap(
    `
    a-b-1-c-d
    |     | |
    f-----e-g`,
    { ab: ONE_WAY, bc: ONE_WAY, cdge: {}, ce: {}, efa: ONE_WAY },
    { restrictions: [['ab', 'bc', 'ce', { restriction: 'no_right_turn' }]] },
  );
  assert.equal(drive('a', 'e'), 'abcdge');
  assert.equal(drive('1', 'e', { moving: true }), 'ce');
});
