// Set operations on GeoJSON polygons (lists of rings of [lng, lat]), done on a plane in metres.
import { Clipper, ClipType, EndType, FillRule, JoinType, PolyTree64 } from 'clipper2-ts';
import { METRES_PER_DEGREE } from '#rules/geo.js';

export const METRES_PER_LNG = METRES_PER_DEGREE * Math.SQRT1_2;

/** The first ring of a polygon turns one way and its holes the other, whatever the source did. */
const toPaths = (polygons) =>
  polygons.flatMap((rings) =>
    rings.map((ring, i) => {
      const path = ring.map(([lng, lat]) => ({
        x: Math.round(lng * METRES_PER_LNG),
        y: Math.round(lat * METRES_PER_DEGREE),
      }));
      return Clipper.isPositive(path) === (i === 0) ? path : path.reverse();
    }),
  );

const rounded = (degrees) => Math.round(degrees * 1e5) / 1e5;
const toRing = ({ polygon: path }) =>
  [...path, path[0]].map(({ x, y }) => [
    rounded(x / METRES_PER_LNG),
    rounded(y / METRES_PER_DEGREE),
  ]);

function combine(operation, subject, clip) {
  const tree = new PolyTree64();
  Clipper.booleanOpWithPolyTree(operation, subject, clip, tree, FillRule.NonZero);
  const inside = (node) => Array.from({ length: node.count }, (_, i) => node.child(i));
  const polygonsIn = (node) =>
    inside(node).flatMap((outer) => [
      [outer, ...inside(outer)].map(toRing),
      ...inside(outer).flatMap(polygonsIn),
    ]);
  return polygonsIn(tree);
}

export const intersection = (a, b) => combine(ClipType.Intersection, toPaths(a), toPaths(b));
export const difference = (a, b) => combine(ClipType.Difference, toPaths(a), toPaths(b));

/** The polygons joined, and widened by `metres` (narrowed, when negative). */
export function widen(polygons, metres) {
  const paths = Clipper.inflatePaths(toPaths(polygons), metres, JoinType.Round, EndType.Polygon);
  return combine(ClipType.Union, paths, null);
}

/** The polygons without details smaller than `metres`. */
export function coarsen(polygons, metres) {
  return combine(ClipType.Union, Clipper.ramerDouglasPeuckerPaths(toPaths(polygons), metres), null);
}

export const squareMetresOf = (ring) => Math.abs(Clipper.area(toPaths([[ring]])[0]));

/** Rounds the corners of a closed ring, by cutting each of them twice (Chaikin). */
export function soften(ring, rounds = 2) {
  if (rounds === 0) return ring;
  const cut = ring.slice(1).flatMap(([x, y], i) => {
    const [lastX, lastY] = ring[i];
    return [0.25, 0.75].map((t) => [lastX + (x - lastX) * t, lastY + (y - lastY) * t]);
  });
  return soften([...cut, cut[0]], rounds - 1);
}
