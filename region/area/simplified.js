import simplify from 'simplify-js';

/** A line of `{ lat, lng }` without the points that move it by less than the tolerance. */
export const simplified = (points, toleranceDegrees) =>
  simplify(
    points.map((point) => ({ x: point.lng, y: point.lat, point })),
    toleranceDegrees,
    true,
  ).map(({ point }) => point);
