import { packLists } from '../pack/lists.js';
import { openBoxes, packBoxes } from './boxes.js';

const UNITS_PER_DEGREE = 1e6;

/** Compiles shapes, each a list of GeoJSON polygons, for `openShapes`. */
export function packShapes(shapes) {
  const rings = shapes.flatMap((polygons, shape) =>
    polygons.flat().map((ring) => ({ shape, ring })),
  );
  const inUnits = ({ ring }) =>
    ring.flatMap(([lng, lat]) => [lng, lat].map((value) => Math.round(value * UNITS_PER_DEGREE)));
  return {
    rings: packLists(rings.map(inUnits), Int32Array),
    ringShapes: Uint32Array.from(rings, ({ shape }) => shape),
    boxes: packBoxes(rings, ({ ring }) => ring.map(([lng, lat]) => ({ lat, lng }))),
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
