import { METRES_PER_DEGREE } from '#rules/geo.js';
import { readTable } from '../places/table.js';
import { boundsOf, feature, polygonFeatures } from './feature.js';
import { difference, intersection, soften, squareMetresOf, widen } from './polygons.js';

export const SHORES_TABLE = new URL('shores.csv', import.meta.url);

const NICE_BEACH = { lat: 43.6939, lng: 7.26 };

const outlines = (kind) =>
  readTable(SHORES_TABLE)
    .filter((row) => row.kind === kind)
    .map(({ name, outline }) => {
      const corners = outline.split(';').map((corner) => corner.split(' ').map(Number).reverse());
      return { name, ring: [...corners, corners[0]] };
    });

export const starterLakes = () =>
  outlines('lake').map(({ name, ring }) => ({ name, rings: [soften(ring)] }));

const box = (west, south, east, north) => [
  [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
    ],
  ],
];

/** Some boundary files reach out to sea, so that quays are inside. Nice's beach tells how far. */
function overhangM(area) {
  const { lat, lng } = NICE_BEACH;
  const [, south] = boundsOf(intersection(area, box(lng, lat - 0.01, lng + 0.001, lat)));
  return Math.max(0, (lat - south) * METRES_PER_DEGREE);
}

export function seaFeatures(area) {
  const [sea, islands] = ['sea', 'island'].map((kind) => outlines(kind).map(({ ring }) => [ring]));
  const coast = intersection(area, box(6.8, 43.4, 7.7, 43.9));
  const land = widen(coast, -overhangM(area));
  return polygonFeatures('water', 0, difference(sea, [...land, ...islands]));
}

/** The middle of the widest water on the parallels that cross a lake. */
function labelPoint(rings) {
  const [, south, , north] = boundsOf(rings);
  const spans = [0.35, 0.5, 0.65, 0.8].flatMap((share) => {
    const lat = south + (north - south) * share;
    const crossings = rings
      .flatMap((ring) =>
        ring.slice(1).flatMap(([x, y], i) => {
          const [lastX, lastY] = ring[i];
          return y > lat === lastY > lat ? [] : [x + ((lastX - x) * (lat - y)) / (lastY - y)];
        }),
      )
      .sort((a, b) => a - b);
    return crossings.flatMap((lng, i) =>
      i % 2 ? [{ lat, west: crossings[i - 1], east: lng }] : [],
    );
  });
  const [{ lat, west, east }] = spans.sort((a, b) => b.east - b.west - (a.east - a.west));
  return [(west + east) / 2, lat];
}

/** A lake is drawn from the zoom at which it covers a few pixels, and named once its name fits. */
export function lakeFeatures({ name, rings }) {
  const sideM = Math.sqrt(squareMetresOf(rings[0]));
  if (sideM < 30) return [];
  const zoomForPixels = (pixels) => Math.ceil(Math.log2((55_000 * pixels) / sideM));
  const drawn = polygonFeatures('water', zoomForPixels(1.5), [rings]);
  if (!name) return drawn;
  const point = labelPoint(rings);
  const properties = { kind: 'lake', name, rank: 0, minZoom: zoomForPixels(40) };
  return [...drawn, feature('label', properties.minZoom, 'Point', () => point, properties)];
}
