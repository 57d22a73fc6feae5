// Turns the gates of the closable stretches into the edges that a closure shuts.
import Flatbush from 'flatbush';
import { metresBetween } from '#rules/geo.js';
import { MISSING } from '../osm/ways.js';
import { MINOR_CLASSES } from './coverage.js';
import { MinHeap } from './heap.js';
import {
  canDrive,
  eastScale,
  METRES_PER_E7,
  movesLeaving,
  nearestShare,
  piecesOf,
} from './network.js';

const GATE_REACH_M = 100;
/** Slower than any road, so that a line starts at the road nearest its gate if it can. */
const GATE_OFFSET_MS_PER_M = 500;
/** Hairpins stay under this multiple of the straight line. Beyond it, the road meant is absent. */
const MAX_WINDING = 6;
const MAX_SUMMIT_MISS_M = 2000;
/** A lane round a pass is about as long as it, plus the way down to where it leaves below the gates. */
const BYPASS = { maxRatio: 1.5, approachM: 4000 };
/** A side piece with more edges than this is a village, whose own streets stay open. */
const MAX_ENCLOSED_EDGES = 60;

/** The point of a way that ends its nearest segment to a gate, and that segment's distance. */
function postOn({ refs, starts, latE7, lngE7 }, way, gate) {
  const east = (point) => (lngE7[point] - gate.lng * 1e7) * METRES_PER_E7 * eastScale(gate.lat);
  const north = (point) => (latE7[point] - gate.lat * 1e7) * METRES_PER_E7;
  let post = { offsetM: Infinity };
  for (let i = starts[way]; i < starts[way + 1] - 1; i++) {
    const [a, b] = [refs[i], refs[i + 1]];
    const [dx, dy] = [east(b) - east(a), north(b) - north(a)];
    const share = nearestShare(east(a), north(a), dx, dy);
    const offsetM = Math.hypot(east(a) + share * dx, north(a) + share * dy);
    if (offsetM < post.offsetM) post = { point: share < 0.5 ? a : b, offsetM };
  }
  return post;
}

/** For each gate, where it may stand on the ways near it: Map of gate to `[{ point, offsetM }]`. */
export function findGatePosts(ways, stretches) {
  const gates = stretches.flatMap((stretch) => stretch.gates);
  const posts = new Map(gates.map((gate) => [gate, []]));
  if (gates.length === 0) return posts;
  const index = new Flatbush(gates.length);
  for (const { lat, lng } of gates) index.add(lng * 1e7, lat * 1e7);
  index.finish();

  const { refs, starts, latE7, lngE7 } = ways;
  const margin = (2 * GATE_REACH_M) / METRES_PER_E7;
  for (let way = 0; way < ways.count; way++) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let i = starts[way]; i < starts[way + 1]; i++) {
      if (latE7[refs[i]] === MISSING) continue;
      west = Math.min(west, lngE7[refs[i]]);
      east = Math.max(east, lngE7[refs[i]]);
      south = Math.min(south, latE7[refs[i]]);
      north = Math.max(north, latE7[refs[i]]);
    }
    for (const near of index.search(west - margin, south - margin, east + margin, north + margin)) {
      const post = postOn(ways, way, gates[near]);
      if (post.offsetM <= GATE_REACH_M) posts.get(gates[near]).push(post);
    }
  }
  return posts;
}

/** The moves of the quickest way between two sets of posts, or none within `maxM`. */
function quickestWay(network, leaving, [fromPosts, toPosts], maxM, isOpen = () => true) {
  const offsetMs = ({ offsetM }) => Math.round(offsetM * GATE_OFFSET_MS_PER_M);
  const reached = new Map();
  const heap = new MinHeap();
  function reach(node, step) {
    if (node < 0 || step.metres > maxM || reached.get(node)?.ms <= step.ms) return;
    reached.set(node, step);
    heap.push(step.ms, node);
  }
  for (const post of fromPosts) reach(post.node, { ms: offsetMs(post), metres: 0 });

  let best = { ms: Infinity };
  while (heap.size > 0 && heap.minKey < best.ms) {
    const ms = heap.minKey;
    const node = heap.pop();
    const step = reached.get(node);
    if (ms > step.ms) continue;
    for (const post of toPosts) {
      if (post.node === node && ms + offsetMs(post) < best.ms)
        best = { ms: ms + offsetMs(post), step };
    }
    for (const move of leaving(node)) {
      if (!canDrive(network, move) || !isOpen(move >> 1)) continue;
      const metres = step.metres + network.lengthM[move >> 1];
      reach(network.ends[move ^ 1], { ms: ms + network.timeMs[move >> 1], metres, move, step });
    }
  }
  const moves = [];
  for (let step = best.step; step?.step; step = step.step) moves.push(step.move);
  return moves.reverse();
}

const lengthOf = ({ lengthM }, moves) => moves.reduce((sum, move) => sum + lengthM[move >> 1], 0);

function comesNear({ first, last, refs, latE7, lngE7 }, edges, place) {
  const isNear = (point) =>
    metresBetween(place, { lat: latE7[point] / 1e7, lng: lngE7[point] / 1e7 }) < MAX_SUMMIT_MISS_M;
  return [...edges].some((edge) => refs.subarray(first[edge], last[edge] + 1).some(isNear));
}

/** Lanes that lead round the gates of a pass lie under the same snow: shuts each in its middle. */
function shutBypasses(network, leaving, line, edges) {
  const isOpen = (edge) => !edges.has(edge);
  for (;;) {
    const ends = [line[0], line.at(-1)].map((move, i) => [
      { node: network.ends[move ^ i], offsetM: 0 },
    ]);
    const maxM = BYPASS.maxRatio * lengthOf(network, line) + BYPASS.approachM;
    const bypass = quickestWay(network, leaving, ends, maxM, isOpen);
    let toMiddleM = lengthOf(network, bypass) / 2;
    const middle = bypass.find((move) => (toMiddleM -= network.lengthM[move >> 1]) <= 0);
    if (middle === undefined || !MINOR_CLASSES.has(network.roads[middle >> 1].roadClass)) return;
    edges.add(middle >> 1);
  }
}

/** The edges between the gates of a stretch, both ways, and the nodes at which its lines end. */
function traceStretch(network, leaving, stretch, posts) {
  const edges = new Set();
  const lines = [stretch.gates, stretch.gates.toReversed()]
    .map((gates) =>
      gates.slice(1).flatMap((gate, i) => {
        const maxM = MAX_WINDING * metresBetween(gates[i], gate) + 2 * GATE_REACH_M;
        return quickestWay(network, leaving, [posts.get(gates[i]), posts.get(gate)], maxM);
      }),
    )
    .filter((line) => line.length > 0);
  for (const move of lines.flat()) edges.add(move >> 1);

  if (stretch.kind === 'pass') {
    // Where the map lacks the pass, the quickest way is a valley road, which must stay open.
    if (!comesNear(network, edges, stretch)) return { edges: [], gateNodes: [] };
    for (const line of lines) shutBypasses(network, leaving, line, edges);
  }
  const gateNodes = lines.flatMap((line) => [network.ends[line[0]], network.ends[line.at(-1) ^ 1]]);
  return { edges, gateNodes };
}

/** Adds the spurs, car parks and summit roads that can be reached from one stretch alone. */
function markEnclosed(network, stretchesOf, gateNodes) {
  const { ends, edgeCount, nodeCount } = network;
  const pieceOf = piecesOf(network, (edge) => !stretchesOf.has(edge));
  const enclosing = new Map();
  for (const [edge, ids] of stretchesOf) {
    for (const node of [ends[2 * edge], ends[2 * edge + 1]]) {
      const common = enclosing.get(pieceOf[node])?.filter((id) => ids.includes(id)) ?? ids;
      enclosing.set(pieceOf[node], gateNodes.has(node) ? [] : common);
    }
  }
  const sizes = new Uint32Array(nodeCount);
  for (let edge = 0; edge < edgeCount; edge++) {
    if (!stretchesOf.has(edge)) sizes[pieceOf[ends[2 * edge]]]++;
  }
  for (let edge = 0; edge < edgeCount; edge++) {
    const piece = pieceOf[ends[2 * edge]];
    if (sizes[piece] > MAX_ENCLOSED_EDGES || stretchesOf.has(edge)) continue;
    if (enclosing.get(piece)?.length > 0) stretchesOf.set(edge, enclosing.get(piece));
  }
}

/** Map of edge to the ids of the stretches that hold it. `posts` are findGatePosts', with `node`. */
export function markStretches(network, stretches, posts) {
  const leaving = movesLeaving(network);
  const stretchesOf = new Map();
  const allGateNodes = new Set();
  for (const stretch of stretches) {
    const { edges, gateNodes } = traceStretch(network, leaving, stretch, posts);
    for (const edge of edges) stretchesOf.set(edge, [...(stretchesOf.get(edge) ?? []), stretch.id]);
    for (const node of gateNodes) allGateNodes.add(node);
  }
  markEnclosed(network, stretchesOf, allGateNodes);
  return stretchesOf;
}
