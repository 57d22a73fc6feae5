import { Growable } from '../osm/growable.js';
import { readOsm } from '../osm/index.js';
import { MISSING } from '../osm/ways.js';
import { COVERAGE, isCovered } from './coverage.js';
import { findGatePosts, markStretches } from './gates.js';
import { blocksCars, RESTRICTION_KEYS, restrictionOf, roadOf } from './profile.js';
import { bannedTurnsOf } from './restrictions.js';
import { measureEdges } from './measure.js';
import { timeEdges } from './speeds.js';

/** A million ways have a few hundred distinct descriptions, so they share them. */
function sharedRoads() {
  const known = new Map();
  return (tags) => {
    const road = roadOf(tags);
    if (!road) return null;
    const key = Object.values(road).join();
    if (!known.has(key)) known.set(key, road);
    return known.get(key);
  };
}

/** Cuts the ways into edges at junctions, at the points in `cuts` and where points are missing. */
function cutIntoEdges(ways, cuts) {
  const { refs, starts, latE7, lngE7 } = ways;
  const uses = new Uint8Array(latE7.length);
  for (let i = 0; i < refs.length; i++) if (uses[refs[i]] < 2) uses[refs[i]]++;
  for (const point of cuts) uses[point] = 2;

  const [way, first, last] = [0, 1, 2].map(() => new Growable(Uint32Array));
  const isPresent = (i) => latE7[refs[i]] !== MISSING;
  for (let w = 0; w < ways.count; w++) {
    const end = starts[w + 1] - 1;
    for (let from = starts[w], to; from < end; from = to) {
      to = from + 1;
      if (!isPresent(from) || !isPresent(to)) continue;
      while (to < end && uses[refs[to]] < 2 && isPresent(to + 1)) to++;
      if (!isCovered(ways.values[w], latE7[refs[from]] / 1e7, lngE7[refs[from]] / 1e7)) continue;
      way.push(w);
      first.push(from);
      last.push(to);
    }
  }
  return { way: way.toArray(), first: first.toArray(), last: last.toArray() };
}

/** Orders edges along a Z curve, so that roads that are close on the ground are close in memory. */
function inSpatialOrder({ refs, latE7, lngE7 }, edges) {
  const count = edges.way.length;
  const cell = (valueE7, low, high) => Math.floor(((valueE7 / 1e7 - low) / (high - low)) * 4095);
  const keys = new Float64Array(count).map((_, edge) => {
    const point = refs[edges.first[edge]];
    const row = cell(latE7[point], COVERAGE.south, COVERAGE.north);
    const column = cell(lngE7[point], COVERAGE.west, COVERAGE.east);
    let z = 0;
    for (let bit = 11; bit >= 0; bit--) z = z * 4 + ((row >> bit) & 1) * 2 + ((column >> bit) & 1);
    return z * count + edge;
  });
  const order = Uint32Array.from(keys.sort(), (key) => key % count);
  const sorted = (values) => order.map((edge) => values[edge]);
  return { way: sorted(edges.way), first: sorted(edges.first), last: sorted(edges.last) };
}

/** Numbers the junctions. Each side of a barrier gets a node of its own, so nothing passes it. */
function numberNodes({ refs, latE7 }, { first, last }, barriers) {
  const nodeAt = new Int32Array(latE7.length).fill(-1);
  let nodeCount = 0;
  const ends = new Int32Array(first.length * 2).map((_, move) => {
    const point = refs[(move & 1 ? last : first)[move >> 1]];
    if (barriers.has(point)) return nodeCount++;
    if (nodeAt[point] < 0) nodeAt[point] = nodeCount++;
    return nodeAt[point];
  });
  return { ends, nodeCount, nodeAt };
}

/** The network (see network.js) of some OSM PBF files, with the given closable stretches marked. */
export async function readOsmNetwork(files, stretches, onProgress) {
  const { ways, nodes, relations } = await readOsm(files, {
    ways: { keys: ['highway'], pick: sharedRoads() },
    nodes: { keys: ['barrier'], pick: blocksCars },
    relations: { keys: RESTRICTION_KEYS, pick: restrictionOf },
    onProgress,
  });
  const barriers = new Set(nodes.map(({ id }) => ways.nodeIndex(id)).filter((point) => point >= 0));
  const gatePosts = findGatePosts(ways, stretches);
  const posts = [...gatePosts.values()].flat();
  const cuts = [...barriers, ...posts.map(({ point }) => point)];
  const edges = inSpatialOrder(ways, cutIntoEdges(ways, cuts));
  const { ends, nodeCount, nodeAt } = numberNodes(ways, edges, barriers);
  for (const post of posts) post.node = nodeAt[post.point];

  const network = {
    nodeCount,
    edgeCount: edges.way.length,
    ends,
    first: edges.first,
    last: edges.last,
    refs: ways.refs,
    latE7: ways.latE7,
    lngE7: ways.lngE7,
    roads: Array.from(edges.way, (way) => ways.values[way]),
  };
  Object.assign(network, measureEdges(network));
  Object.assign(network, timeEdges(network));
  network.stretchesOf = markStretches(network, stretches, gatePosts);
  network.bannedTurns = bannedTurnsOf(network, relations, {
    wayIdOf: (edge) => ways.ids[edges.way[edge]],
    nodeOf: (id) => nodeAt[ways.nodeIndex(id)],
  });
  return network;
}
