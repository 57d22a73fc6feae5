import { metresBetween } from './geo.js';

/** A line of `{ lat, lng }` points, with the distance from its start to each. */
export function measurePath(points) {
  const metres = [0];
  for (let i = 1; i < points.length; i++) {
    metres.push(metres[i - 1] + metresBetween(points[i - 1], points[i]));
  }
  return { points, metres, lengthM: metres.at(-1) };
}

/** The point at a distance along the path, and the `index` of the last point not beyond it. */
export function pointAt({ points, metres }, alongM) {
  let [index, high] = [0, points.length - 1];
  while (index < high) {
    const middle = (index + high + 1) >> 1;
    if (metres[middle] <= alongM) index = middle;
    else high = middle - 1;
  }
  const from = points[index];
  const to = points[index + 1];
  if (!to || alongM <= 0) return { lat: from.lat, lng: from.lng, index };
  const share = (alongM - metres[index]) / (metres[index + 1] - metres[index]);
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
    index,
  };
}
