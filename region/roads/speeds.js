/**
 * The time to drive a road is a sum of these terms: seconds a kilometre on each class of road when
 * it is straight and rural, seconds a radian of bend, and further seconds a kilometre in a town and
 * again in a city.
 */
export const PACE = {
  motorway: 35,
  trunk: 43,
  ramp: 70,
  primary: 52,
  secondary: 57,
  tertiary: 72,
  lane: 110,
  street: 125,
  service: 220,
  bend: 2,
  town: 22,
  city: 45,
  cityExpressway: 12,
};

const SHARE_OF_LIMIT = 0.9;
const UNPAVED_KMH = 20;

/** A chauffeur keeps to the main road unless a smaller one saves much more than this factor. */
const RELUCTANCE = { tertiary: 1.1, lane: 1.3, street: 1.3, service: 1.6 };
const LOCAL_ONLY_RELUCTANCE = 4;
const UNPAVED_RELUCTANCE = 2;

/** Calls `add(term, amount)` for each term of PACE that applies to an edge. */
export function forEachTerm({ roads, lengthM, bendRadians, townM, cityM }, edge, add) {
  const { roadClass, expressway, tunnel } = roads[edge];
  add(roadClass, lengthM[edge] / 1000);
  if (expressway) {
    add('cityExpressway', cityM[edge] / 1000);
    return;
  }
  add('bend', bendRadians[edge]);
  if (tunnel) return;
  add('town', townM[edge] / 1000);
  add('city', cityM[edge] / 1000);
}

/** Milliseconds to drive each edge. Speed limits and bad surfaces can only slow the model down. */
export function travelTimes(network, pace = PACE) {
  let seconds;
  const add = (term, amount) => (seconds += pace[term] * amount);
  return Int32Array.from(network.roads, ({ limitKmh, unpaved }, edge) => {
    seconds = 0;
    forEachTerm(network, edge, add);
    const topKmh = Math.min(
      (limitKmh ?? Infinity) * SHARE_OF_LIMIT,
      unpaved ? UNPAVED_KMH : Infinity,
    );
    return Math.max(
      1,
      Math.round(1000 * Math.max(seconds, (network.lengthM[edge] * 3.6) / topKmh)),
    );
  });
}

/** What the router minimises on each edge: its time, weighted by reluctance to use such a road. */
export function travelCosts({ roads, timeMs }) {
  return timeMs.map((ms, edge) => {
    const { roadClass, localOnly, unpaved } = roads[edge];
    const reluctance = localOnly ? LOCAL_ONLY_RELUCTANCE : (RELUCTANCE[roadClass] ?? 1);
    return Math.round(ms * reluctance * (unpaved ? UNPAVED_RELUCTANCE : 1));
  });
}
