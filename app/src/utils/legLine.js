import { encode } from '@mapbox/polyline';
import { metresBetween } from '#rules/geo.js';
import { decodePath } from '#rules/path.js';

export function nearestIndex(points, place) {
  const gaps = points.map((point) => metresBetween(point, place));
  return gaps.indexOf(gaps.reduce((a, b) => Math.min(a, b), Infinity));
}

/** The part of a trip's booked line that leads to the stop at `index` or, past the last, to the drop-off. */
export function legLine(routePolyline, stops, index) {
  let { points } = decodePath(routePolyline);
  for (const stop of stops.slice(0, index)) points = points.slice(nearestIndex(points, stop));
  if (stops[index]) points = points.slice(0, nearestIndex(points, stops[index]) + 1);
  return points.length > 1 ? encode(points.map(({ lat, lng }) => [lat, lng])) : null;
}
