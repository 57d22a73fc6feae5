import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compileNetwork } from '#region/roads/compile.js';
import { canDrive, movesLeaving } from '#region/roads/network.js';
import { Router } from '#region/roads/router.js';
import { starterNetwork } from '#region/roads/starterNetwork.js';
import { metresBetween } from '#rules/geo.js';
import { seededRandom } from '../../support/random.js';
import { pointAt, pointsOf } from './asciiMap.js';
import { plainDijkstra, startOf } from './plainDijkstra.js';

const SIDE = 12;
const STRETCH_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];

/** A ragged grid of streets with random speeds, one-ways, banned turns and overlapping stretches. */
function randomNetwork(random) {
  const corner = (x, y) => pointAt(300 * x, 300 * y);
  const ways = [];
  for (let cell = 0; cell < 2 * SIDE * SIDE; cell++) {
    if (random.chance(0.2)) continue;
    const [x, y] = [(cell >> 1) % SIDE, Math.floor((cell >> 1) / SIDE)];
    const points = [corner(x, y), cell & 1 ? corner(x + 1, y) : corner(x, y + 1)];
    ways.push({
      highway: 'primary',
      points,
      links: [{ km: 0.3, minutes: random.between(0.2, 3) }],
    });
  }
  const network = starterNetwork(ways);
  network.costMs = network.timeMs.map((ms) => ms * random.between(1, 2));
  for (const road of network.roads) {
    if (random.chance(0.25)) road[random.pick(['forward', 'backward'])] = false;
  }

  const leaving = movesLeaving(network);
  function wander(steps) {
    const moves = [];
    let node = random.pick(network.ends);
    while (moves.length < steps) {
      const move = random.pick(leaving(node).filter((next) => canDrive(network, next)));
      if (move === undefined) break;
      moves.push(move);
      node = network.ends[move ^ 1];
    }
    return moves;
  }
  for (const id of STRETCH_IDS) {
    for (const edge of new Set(wander(8).map((move) => move >> 1))) {
      network.stretchesOf.set(edge, [...(network.stretchesOf.get(edge) ?? []), id]);
    }
  }
  network.bannedTurns = Array.from({ length: random.pick([0, 4, 30]) }, () =>
    wander(random.pick([2, 2, 3])),
  ).filter((turn) => turn.length > 1);
  return network;
}

function assertBlamesJustEnough(roads, from, to, closed, blamed) {
  const others = closed.filter((id) => !blamed.includes(id));
  assert.equal(roads.route(from, to, { closed: others }).refusal, undefined);
  for (const id of blamed) assert.ok(roads.route(from, to, { closed: [...others, id] }).refusal);
}

test('the hierarchy finds what plain Dijkstra finds, with and without closures', () => {
  const seen = { routes: 0, refusals: 0 };
  for (let seed = 1; seed <= 25; seed++) {
    const random = seededRandom(seed);
    const network = randomNetwork(random);
    const sections = compileNetwork(network);
    const roads = new Router(sections);
    const searchFrom = plainDijkstra(network, sections);
    const moves = [...network.ends.keys()].filter((move) => sections.edgeFlags[move >> 1]);

    for (const share of [0, 0, 0.3, 0.6, 1]) {
      const closed = STRETCH_IDS.filter(() => random.chance(share));
      const source = random.pick(moves);
      const reached = searchFrom(network.ends[source], closed);
      for (let i = 0; i < 30; i++) {
        const target = random.pick(moves);
        if (network.ends[target] === network.ends[source]) continue;
        const [from, to] = [startOf(network, source), startOf(network, target)];
        const route = roads.route(from, to, { closed });
        const [seconds] = roads.timesTo([from], to, { closed });
        const expected = reached.get(network.ends[target]);
        const context = `seed ${seed}, moves ${source} to ${target}, closed ${closed}`;
        assert.equal(roads.travelTimes({ closed }).between(from, to), seconds, context);
        seen[expected ? 'routes' : 'refusals']++;
        if (!expected) {
          assert.ok(route.refusal && seconds === Infinity, context);
          if (route.stretches) assertBlamesJustEnough(roads, from, to, closed, route.stretches);
          continue;
        }
        assert.equal(route.durationS, expected.timeMs / 1000, context);
        assert.equal(seconds, route.durationS, context);
        assert.ok(Math.abs(route.distanceM - expected.metres) < 0.01, context);
        assert.ok(!route.stretches.some((id) => closed.includes(id)), context);
        const line = pointsOf(route);
        assert.deepEqual([line[0], line.at(-1)], [from, to], context);
        const drawnM = line
          .slice(1)
          .reduce((sum, point, j) => sum + metresBetween(line[j], point), 0);
        assert.ok(Math.abs(drawnM / expected.metres - 1) < 0.01, context);
      }
    }
  }
  assert.ok(seen.routes > 3000 && seen.refusals > 30, JSON.stringify(seen));
});
