import polyline from '@mapbox/polyline';
import { bearingBetween, metresBetween } from './geo.js';

/** Half the length of road over which a car's bearing is read, so that it turns without snapping. */
const TURN_M = 6;

/** A line of `{ lat, lng }` points, with the metres from its start to each. It is plain data. */
export function measurePath(points) {
  const metres = [0];
  for (let i = 1; i < points.length; i++) {
    metres.push(metres[i - 1] + metresBetween(points[i - 1], points[i]));
  }
  return { points, metres, lengthM: metres.at(-1) };
}

export const decodePath = (encoded) =>
  measurePath(polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng })));

/**
 * The point at a distance along a path, with the `index` of the last of its points not beyond it.
 * Past either end, it is that end.
 */
export function pointAt({ points, metres }, alongM) {
  let [index, high] = [0, metres.length - 1];
  while (index < high) {
    const middle = (index + high + 1) >> 1;
    if (metres[middle] <= alongM) index = middle;
    else high = middle - 1;
  }
  const from = points.at(index);
  const to = points.at(Math.min(index + 1, points.length - 1));
  const lengthM = metres[index + 1] - metres[index];
  const share = lengthM > 0 ? Math.max(0, alongM - metres[index]) / lengthM : 0;
  return {
    lat: from.lat + share * (to.lat - from.lat),
    lng: from.lng + share * (to.lng - from.lng),
    index,
  };
}

/** The compass bearing of a car at a distance along a path. */
export function bearingAt(path, alongM) {
  const atM = Math.min(path.lengthM, Math.max(0, alongM));
  return bearingBetween(pointAt(path, atM - TURN_M), pointAt(path, atM + TURN_M));
}

/** A car on a path: its point and its heading. */
export function carAt(path, alongM) {
  const { lat, lng } = pointAt(path, alongM);
  return { lat, lng, heading: bearingAt(path, alongM) };
}
