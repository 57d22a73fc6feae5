import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { readOsm } from '#region/osm/index.js';
import { compileNetwork } from '#region/roads/compile.js';
import { readOsmNetwork } from '#region/roads/osmNetwork.js';
import { Router } from '#region/roads/router.js';
import { STRETCHES } from '#region/stretches/index.js';
import { seededRandom } from '../../support/random.js';
import { STREETS_DIR } from '../../support/region.js';
import { pointsOf } from './asciiMap.js';

const FILE = path.join(STREETS_DIR, '../reference/monaco.osm.pbf');

const keyOf = ({ lat, lng }) =>
  [lat, lng].map((degrees) => Math.round(Math.round(degrees * 1e7) / 100)).join();
const runsOf = (keys, length) =>
  keys.slice(length - 1).map((_, i) => keys.slice(i, i + length).join(' '));

// The routes are checked against the file's own tags, without the importer's reading of them.
describe(
  'an untouched OSM extract',
  { skip: !existsSync(FILE) && 'needs the Monaco extract' },
  () => {
    const driven = { pairs: new Set(), triples: new Set(), through: new Set() };
    let osm;
    let network;

    before(async () => {
      const every = (key) => ({ keys: [key], pick: (tags) => tags });
      osm = await readOsm([FILE], {
        ways: every('highway'),
        nodes: every('barrier'),
        relations: every('restriction'),
      });
      osm.ways = [...osm.ways].map((way) => ({ ...way, keys: way.points.map(keyOf) }));
      network = await readOsmNetwork([FILE], STRETCHES);
      const roads = new Router(compileNetwork(network));

      const random = seededRandom(1);
      const streets = osm.ways.filter(({ value }) => value.highway === 'residential');
      const somewhere = () => random.pick(random.pick(streets).points);
      for (let trip = 0; trip < 1500; trip++) {
        const route = roads.route(somewhere(), somewhere());
        // The edge of the extract cuts a few streets off from the rest.
        if (route.refusal === 'far_from_road') continue;
        const keys = pointsOf(route).map(keyOf);
        for (const pair of runsOf(keys, 2)) driven.pairs.add(pair);
        for (const triple of runsOf(keys, 3)) driven.triples.add(triple);
        for (const key of keys.slice(1, -1)) driven.through.add(key);
      }
    });

    const isDriven = (keys) => runsOf(keys, 2).some((pair) => driven.pairs.has(pair));
    const waysWith = (matches) => osm.ways.filter(({ value }) => matches(value));
    const idsOf = (items) => items.map(({ id }) => id);

    test('one-ways are driven their own way only', () => {
      const oneWays = waysWith(({ oneway }) => ['yes', '-1'].includes(oneway));
      const along = ({ keys, value }) => (value.oneway === 'yes' ? keys : keys.toReversed());
      assert.ok(oneWays.filter((way) => isDriven(along(way))).length > 200);
      assert.deepEqual(idsOf(oneWays.filter((way) => isDriven(along(way).toReversed()))), []);
    });

    test('private roads are not driven', () => {
      const shut = waysWith((tags) =>
        ['private', 'no'].includes(tags.motorcar ?? tags.motor_vehicle ?? tags.access),
      );
      assert.ok(shut.length > 20);
      assert.deepEqual(idsOf(shut.filter(({ keys }) => isDriven(keys))), []);
    });

    test('toll booths are passed, and locked gates are not', () => {
      const passed = osm.nodes.filter((node) => driven.through.has(keyOf(node)));
      const isLocked = ({ value }) => ['no', 'private'].includes(value.access);
      assert.ok(osm.nodes.some(isLocked));
      assert.deepEqual(idsOf(passed.filter(isLocked)), []);
      assert.ok(passed.some(({ value }) => value.barrier === 'toll_booth'));
    });

    test('turn restrictions are obeyed', () => {
      let approached = 0;
      for (const { id, members, value } of osm.relations) {
        const [from, to] = ['from', 'to'].map((role) =>
          osm.ways.find((way) => way.id === members.find((member) => member.role === role)?.id),
        );
        const via =
          from && to && [from.keys[0], from.keys.at(-1)].find((key) => to.keys.includes(key));
        if (!via) continue;
        const beside = ({ keys }) => (keys[0] === via ? keys[1] : keys.at(-2));
        const turns = [...driven.triples].filter((triple) =>
          triple.startsWith(`${beside(from)} ${via} `),
        );
        approached += Math.sign(turns.length);
        for (const turn of turns) {
          assert.equal(
            turn.endsWith(beside(to)),
            value.restriction.startsWith('only_'),
            `relation ${id}`,
          );
        }
      }
      assert.ok(approached >= 15, `${approached} restrictions were approached`);
    });

    test('no road is timed above its speed limit', () => {
      const limited = [...network.roads.keys()].filter((edge) => network.roads[edge].limitKmh);
      const kmh = (edge) => (3600 * network.lengthM[edge]) / network.timeMs[edge];
      assert.ok(limited.length > 100);
      assert.deepEqual(
        limited.filter((edge) => kmh(edge) > network.roads[edge].limitKmh),
        [],
      );
    });
  },
);
