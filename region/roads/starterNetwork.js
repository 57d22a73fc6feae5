// The starter's times are given, not modelled, so these stand in for the weights of speeds.js and
// make it choose the same roads as the street-level region.
const WEIGHT_OF_TIME = { motorway: 1.36, trunk: 1, primary: 1.15, secondary: 1.26, tertiary: 1.26 };
const COST_MS_PER_KM = 2000;

const costOf = (timeMs, { roadClass }, { km }) =>
  Math.ceil(timeMs * WEIGHT_OF_TIME[roadClass] + km * COST_MS_PER_KM);

/** The network (see network.js) of the starter's chains of named points. */
export function starterNetwork(ways) {
  const nodeOfPlace = new Map();
  const [points, ends, first, last, roads, links] = [[], [], [], [], [], []];
  const stretchesOf = new Map();

  function nodeAt({ lat, lng }) {
    const place = `${lat},${lng}`;
    if (!nodeOfPlace.has(place)) nodeOfPlace.set(place, nodeOfPlace.size);
    return nodeOfPlace.get(place);
  }

  for (const way of ways) {
    way.links.forEach((link, i) => {
      const [from, to] = way.points.slice(i, i + 2);
      if (link.stretch) stretchesOf.set(links.length, [link.stretch].flat());
      ends.push(nodeAt(from), nodeAt(to));
      first.push(points.length);
      last.push(points.push(from, ...(link.shape ?? []), to) - 1);
      links.push(link);
      roads.push({
        roadClass: way.highway,
        forward: true,
        backward: true,
        expressway: way.highway === 'motorway',
        tunnel: Boolean(link.tunnel),
      });
    });
  }
  const timeMs = Int32Array.from(links, ({ minutes }) => Math.max(1, Math.round(minutes * 60_000)));
  return {
    nodeCount: nodeOfPlace.size,
    edgeCount: links.length,
    ends: Int32Array.from(ends),
    first,
    last,
    refs: points.map((_, i) => i),
    latE7: points.map(({ lat }) => Math.round(lat * 1e7)),
    lngE7: points.map(({ lng }) => Math.round(lng * 1e7)),
    roads,
    lengthM: Float32Array.from(links, ({ km }) => km * 1000),
    timeMs,
    costMs: timeMs.map((ms, edge) => costOf(ms, roads[edge], links[edge])),
    stretchesOf,
    bannedTurns: [],
  };
}
