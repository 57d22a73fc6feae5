import { METRES_PER_DEGREE } from '#rules/geo.js';

/*
 * A network is the road map before compilation, the same for OSM files and for the starter:
 *
 *   nodeCount, edgeCount
 *   ends          edge e joins the nodes ends[2e] and ends[2e + 1]
 *   first, last   and runs through the points refs[first[e]] to refs[last[e]]
 *   refs, latE7, lngE7
 *   roads         its description (see profile.js)
 *   lengthM, timeMs, costMs
 *   stretchesOf   Map of edge to the ids of the closable stretches that hold it
 *   bannedTurns   sequences of moves that may not be driven
 *
 * A move is an edge driven one way: 2e forwards and 2e + 1 backwards. So a move m leaves ends[m],
 * reaches ends[m ^ 1], and m ^ 1 is its reverse.
 */

export const METRES_PER_E7 = METRES_PER_DEGREE / 1e7;

/** How much shorter a degree of longitude is than one of latitude. */
export const eastScale = (lat) => Math.cos((lat * Math.PI) / 180);

export function canDrive({ roads }, move) {
  return move & 1 ? roads[move >> 1].backward : roads[move >> 1].forward;
}

/** Sorts the items 0 to count - 1 into groups: group g is items[starts[g]] to items[starts[g + 1] - 1]. */
export function groupBy(keys, groupCount) {
  const starts = new Uint32Array(groupCount + 1);
  for (let item = 0; item < keys.length; item++) starts[keys[item] + 1]++;
  for (let group = 0; group < groupCount; group++) starts[group + 1] += starts[group];
  const next = starts.slice();
  const items = new Int32Array(keys.length);
  for (let item = 0; item < keys.length; item++) items[next[keys[item]]++] = item;
  return { starts, items };
}

/** A function from a node to the moves that leave it, whether or not a car may drive them. */
export function movesLeaving({ ends, nodeCount }) {
  const { starts, items } = groupBy(ends, nodeCount);
  return (node) => items.subarray(starts[node], starts[node + 1]);
}

/** The share of the way along the segment from (x, y) by (dx, dy) that is nearest to the origin. */
export function nearestShare(x, y, dx, dy) {
  const share = -(x * dx + y * dy) / (dx * dx + dy * dy);
  return share > 0 ? Math.min(share, 1) : 0;
}

/** Sets of nodes joined by the edges that pass `joins`: an array from node to its set's name. */
export function piecesOf({ nodeCount, edgeCount, ends }, joins) {
  const parent = new Int32Array(nodeCount).map((_, node) => node);
  function root(node) {
    while (parent[node] !== node) node = parent[node] = parent[parent[node]];
    return node;
  }
  for (let edge = 0; edge < edgeCount; edge++) {
    if (joins(edge)) parent[root(ends[2 * edge])] = root(ends[2 * edge + 1]);
  }
  return parent.map((_, node) => root(node));
}
