import { packLists } from '../pack/lists.js';
import { openBoxes, packBoxes } from './boxes.js';
import { simplified } from './simplified.js';

const UNITS_PER_DEGREE = 1e6;

/** Compiles shapes, each a list of GeoJSON polygons, for `openShapes`. */
export function packShapes(shapes, toleranceDegrees = 0) {
  const rings = shapes.flatMap((polygons, shape) =>
    polygons.flat().map((ring) => {
      const points = ring.map(([lng, lat]) => ({ lat, lng }));
      return { shape, points: toleranceDegrees ? simplified(points, toleranceDegrees) : points };
    }),
  );
  const toUnits = (degrees) => Math.round(degrees * UNITS_PER_DEGREE);
  const inUnits = ({ points }) => points.flatMap(({ lat, lng }) => [toUnits(lng), toUnits(lat)]);
  return {
    rings: packLists(rings.map(inUnits), Int32Array),
    ringShapes: Uint32Array.from(rings, ({ shape }) => shape),
    boxes: packBoxes(rings, ({ points }) => points),
  };
}

/** Returns `shapeAt(point)`: the index of a shape that holds the point, or -1. */
export function openShapes({ rings: { starts, values }, ringShapes, boxes }) {
  const ringsAround = openBoxes(boxes);

  function ringHolds(ring, x, y) {
    let inside = false;
    const end = starts[ring + 1];
    for (let i = starts[ring], j = end - 2; i < end; j = i, i += 2) {
      if (values[i + 1] > y === values[j + 1] > y) continue;
      const along = (y - values[i + 1]) / (values[j + 1] - values[i + 1]);
      if (x < values[i] + along * (values[j] - values[i])) inside = !inside;
    }
    return inside;
  }

  return (point) => {
    const holders = ringsAround(point)
      .filter((ring) => ringHolds(ring, point.lng * UNITS_PER_DEGREE, point.lat * UNITS_PER_DEGREE))
      .map((ring) => ringShapes[ring]);
    // A point in a hole, such as Valréas, is in two rings of the same shape.
    return holders.find((shape) => holders.filter((s) => s === shape).length % 2 === 1) ?? -1;
  };
}
