/**
 * The time to drive a road is a sum of these terms: seconds a kilometre on each class of road when
 * it is straight and rural, further seconds a kilometre in a town and again in a city, and seconds
 * a radian of bend, with more for a town's corners and roundabouts. `npm run bench -- accuracy`
 * fits them to published trips.
 */
export const PACE = {
  motorway: 36.2,
  trunk: 42.1,
  ramp: 73,
  primary: 55.5,
  secondary: 55.5,
  tertiary: 78,
  lane: 108,
  street: 126,
  service: 209,
  town: 21.6,
  city: 45,
  cityExpressway: 12,
  bend: 1.76,
  townBend: 1,
};

/**
 * The same terms as a chauffeur weighs them in choosing a route, in about the same unit. Besides
 * time they count tolls, the passengers' comfort on bends, and the risk of a jam in a city. Small
 * roads stay near their pace: dearer ones would send short trips the long way, at the rider's cost.
 */
const WEIGHT = {
  motorway: 41.1,
  trunk: 25.7,
  ramp: 52,
  primary: 55.5,
  secondary: 62.4,
  tertiary: 80,
  lane: 110,
  street: 126,
  service: 211,
  town: 2.6,
  city: 109,
  cityExpressway: 44.3,
  bend: 2.9,
  townBend: 1.1,
};
const LOCAL_ONLY_RELUCTANCE = 4;
const UNPAVED_RELUCTANCE = 2;

const SHARE_OF_LIMIT = 0.9;
const UNPAVED_KMH = 20;

/** Calls `add(term, amount)` for each term that applies to an edge of a measured network. */
export function forEachTerm({ roads, lengthM, bendRadians, townM, cityM }, edge, add) {
  const { roadClass, expressway, tunnel } = roads[edge];
  add(roadClass, lengthM[edge] / 1000);
  if (expressway) {
    add('cityExpressway', cityM[edge] / 1000);
    return;
  }
  add('bend', bendRadians[edge]);
  if (tunnel || townM[edge] + cityM[edge] === 0) return;
  add('town', townM[edge] / 1000);
  add('city', cityM[edge] / 1000);
  add('townBend', (bendRadians[edge] * townM[edge]) / lengthM[edge]);
}

/**
 * For each edge, the milliseconds to drive it and the cost that the router minimises. A speed limit
 * or a bad surface can only slow the model down, and raises both in proportion.
 */
export function timeEdges(network) {
  const timeMs = new Int32Array(network.edgeCount);
  const costMs = new Int32Array(network.edgeCount);
  const sums = { seconds: 0, weight: 0 };
  function add(term, amount) {
    sums.seconds += PACE[term] * amount;
    sums.weight += WEIGHT[term] * amount;
  }
  network.roads.forEach(({ limitKmh, unpaved, localOnly }, edge) => {
    sums.seconds = sums.weight = 0.001;
    forEachTerm(network, edge, add);
    const legalKmh = (limitKmh ?? Infinity) * SHARE_OF_LIMIT;
    const topKmh = unpaved ? Math.min(legalKmh, UNPAVED_KMH) : legalKmh;
    const seconds = Math.max(sums.seconds, (network.lengthM[edge] * 3.6) / topKmh);
    const reluctance = (localOnly ? LOCAL_ONLY_RELUCTANCE : 1) * (unpaved ? UNPAVED_RELUCTANCE : 1);
    timeMs[edge] = Math.round(1000 * seconds);
    costMs[edge] = Math.round(1000 * sums.weight * (seconds / sums.seconds) * reluctance);
  });
  return { timeMs, costMs };
}
