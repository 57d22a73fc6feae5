import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { asciiMap } from './asciiMap.js';

const SHORT = 'abmcd';
const LONG = 'abefcd';

/** A short way from a to d through the way and node under test, and a long way round. */
const withShortCut = (wayTags, nodeTags) =>
  asciiMap(
    `
    a-b--m--c-d
      |     |
      |     |
      e-----f`,
    { ab: {}, bmc: wayTags, cd: {}, befc: {} },
    { nodes: { m: nodeTags } },
  );

const reversed = (letters) => [...letters].reverse().join('');

function expectRoutes(cases, mapOf) {
  for (const [tags, there, back = there] of cases) {
    test(JSON.stringify(tags), async () => {
      const { drive } = await mapOf(tags);
      assert.deepEqual([drive('a', 'd'), drive('d', 'a')], [there, reversed(back)]);
    });
  }
}

describe('one-way roads', () =>
  expectRoutes(
    [
      [{}, SHORT],
      [{ oneway: 'yes' }, SHORT, LONG],
      [{ oneway: '1' }, SHORT, LONG],
      [{ oneway: '-1' }, LONG, SHORT],
      [{ oneway: 'alternating' }, SHORT],
      [{ oneway: 'reversible' }, LONG],
      [{ junction: 'roundabout' }, SHORT, LONG],
      [{ highway: 'motorway' }, SHORT, LONG],
      [{ highway: 'motorway', oneway: 'no' }, SHORT],
      [{ oneway: 'yes', 'oneway:bus': 'no' }, SHORT, LONG],
      [{ 'motor_vehicle:forward': 'no' }, LONG, SHORT],
    ],
    withShortCut,
  ));

describe('access', () =>
  expectRoutes(
    [
      [{ access: 'no' }, LONG],
      [{ access: 'private' }, LONG],
      [{ access: 'no', psv: 'yes' }, LONG],
      [{ access: 'no', motorcar: 'yes' }, SHORT],
      [{ access: 'yes', motor_vehicle: 'no' }, LONG],
      [{ vehicle: 'agricultural;forestry' }, LONG],
      [{ motor_vehicle: 'permissive' }, SHORT],
      [{ access: 'destination' }, LONG],
      [{ hgv: 'no' }, SHORT],
      [{ highway: 'pedestrian' }, LONG],
      [{ highway: 'track' }, LONG],
      [{ highway: 'construction' }, LONG],
      [{ surface: 'gravel' }, LONG],
      [{ route: 'ferry', motorcar: 'yes' }, LONG],
      [{ highway: '', route: 'ferry', motorcar: 'yes' }, LONG],
    ],
    withShortCut,
  ));

describe('barriers', () =>
  expectRoutes(
    [
      [{ barrier: 'bollard' }, LONG],
      [{ barrier: 'block' }, LONG],
      [{ barrier: 'bollard', motorcar: 'yes' }, SHORT],
      [{ barrier: 'toll_booth' }, SHORT],
      [{ barrier: 'border_control' }, SHORT],
      [{ barrier: 'lift_gate' }, SHORT],
      [{ barrier: 'gate', access: 'private' }, LONG],
    ],
    (tags) => withShortCut({}, tags),
  ));

test('a road for local traffic is used to reach a place on it', async () => {
  const { drive } = await withShortCut({ access: 'destination' });
  assert.equal(drive('a', 'm'), 'abm');
});

test('a speed limit slows a road, in any unit, and never speeds it up', async () => {
  async function kmh(maxspeed) {
    const { route } = await asciiMap('a--------b', { ab: maxspeed ? { maxspeed } : {} });
    const { distanceM, durationS } = route('a', 'b');
    return Math.round((3.6 * distanceM) / durationS);
  }
  assert.equal(await kmh('30'), 27);
  assert.equal(await kmh('FR:zone30'), 27);
  assert.equal(await kmh('FR:urban'), 45);
  assert.equal(await kmh('20 mph'), 29);
  assert.equal(await kmh('130'), await kmh());
  assert.equal(await kmh('signals'), await kmh());
});

test('hairpins are slower than a straight road of the same class', async () => {
  const { route } = await asciiMap(
    `
    a-----------b c
                d
                  e
                f
                  g`,
    { ab: {}, bcdefg: {} },
    { cellM: 50 },
  );
  const pace = ({ durationS, distanceM }) => durationS / distanceM;
  assert.ok(pace(route('b', 'g')) > 1.3 * pace(route('a', 'b')));
});
