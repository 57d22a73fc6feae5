import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { group } from 'd3-array';
import GeoJSONVT from 'geojson-vt';
import simplify from 'simplify-js';
import { COVERAGE } from '../roads/coverage.js';

export const MIN_ZOOM = 3;
/** Closer in, the map enlarges these tiles, which are exact to a metre. */
export const MAX_ZOOM = 13;
/** From here on the roads are cut one tile of this zoom at a time, which bounds the memory. */
const BLOCK_ZOOM = 10;
const EXTENT = 8192;
const BUFFER = 128;
/** The other zooms are never enlarged much, so they are stored this many times less finely. */
const COARSER = 4;
const [POINT, LINE] = [1, 2];

/** The `[x, y]` of the tile that holds a point. */
export function tileAt(z, lng, lat) {
  const mercator = Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI;
  return [(lng + 180) / 360, (1 - mercator) / 2].map((share) => Math.floor(share * 2 ** z));
}

function indexOf(features) {
  const collection = features.map((feature) => ({
    type: 'Feature',
    geometry: { type: feature.type, coordinates: feature.coordinates() },
    properties: feature,
  }));
  return new GeoJSONVT(
    { type: 'FeatureCollection', features: collection },
    // One zoom more than is served, as the last one is never simplified.
    { maxZoom: MAX_ZOOM + 1, indexMaxZoom: 0, extent: EXTENT, buffer: BUFFER, tolerance: 3 },
  );
}

const isWithin = ([[x, y]]) => x >= 0 && y >= 0 && x < EXTENT && y < EXTENT;

const coarse = (line) =>
  simplify(
    line.map(([x, y]) => ({ x, y })),
    2 * COARSER,
  ).map(({ x, y }) => [Math.round(x / COARSER), Math.round(y / COARSER)]);

/** The tile's bytes, or null if nothing shows yet. Lines that look alike become one feature. */
function encode(pieces, z) {
  const layers = {};
  const lines = new Map();
  for (const { type, geometry: exact, tags: feature } of pieces) {
    if (Math.min(feature.minZoom, MAX_ZOOM) > z || (type === POINT && !isWithin(exact))) continue;
    const geometry = z === MAX_ZOOM ? exact : type === POINT ? coarse(exact) : exact.map(coarse);
    const { features } = (layers[feature.layer] ??= { features: [] });
    if (type !== LINE) {
      features.push({ type, geometry, tags: feature.properties });
      continue;
    }
    const { name, ...tags } = feature.properties;
    if (name && (z === MAX_ZOOM || tags.class === 'motorway')) tags.name = name;
    const look = `${feature.layer} ${tags.class} ${tags.tunnel} ${tags.name}`;
    if (!lines.has(look)) {
      lines.set(look, []);
      features.push({ type, geometry: lines.get(look), tags });
    }
    lines.get(look).push(...geometry);
  }
  const extent = z === MAX_ZOOM ? EXTENT : EXTENT / COARSER;
  return Object.keys(layers).length > 0 ? fromGeojsonVt(layers, { version: 2, extent }) : null;
}

function* tilesUnder(indexes, z, x, y, lastZoom) {
  const pieces = indexes.flatMap((index) => index.getTile(z, x, y)?.features ?? []);
  if (pieces.length === 0) return;
  const bytes = z >= MIN_ZOOM && encode(pieces, z);
  if (bytes) yield { z, x, y, bytes };
  for (let child = 0; child < 4 && z < lastZoom; child++) {
    yield* tilesUnder(indexes, z + 1, 2 * x + (child & 1), 2 * y + (child >> 1), lastZoom);
  }
}

function* blocksTouching([west, south, east, north]) {
  const margin = (360 / 2 ** BLOCK_ZOOM) * (BUFFER / EXTENT);
  const [left, top] = tileAt(BLOCK_ZOOM, west - margin, north + margin);
  const [right, bottom] = tileAt(BLOCK_ZOOM, east + margin, south - margin);
  for (let x = left; x <= right; x++) for (let y = top; y <= bottom; y++) yield [x, y];
}

/** The roads that share their properties, as one feature each: far fewer to cut. */
function gathered(roads) {
  return Array.from(group(roads, ({ properties }) => properties).values(), (alike) => ({
    ...alike[0],
    type: 'MultiLineString',
    coordinates: () => alike.map((road) => road.coordinates()),
  }));
}

/** Yields every vector tile that shows something, as `{ z, x, y, bytes }`. */
export function* cutTiles({ roads, others }, onProgress) {
  const ground = indexOf(others);
  const mainRoads = indexOf(gathered(roads.filter(({ minZoom }) => minZoom < BLOCK_ZOOM)));
  yield* tilesUnder([ground, mainRoads], 0, 0, 0, BLOCK_ZOOM - 1);

  const { west, south, east, north } = COVERAGE;
  const blocks = [...blocksTouching([west, south, east, north])];
  const roadsIn = new Map(blocks.map((block) => [block.join(), []]));
  for (const road of roads) {
    for (const block of blocksTouching(road.bounds)) roadsIn.get(block.join())?.push(road);
  }
  for (const [done, block] of blocks.entries()) {
    const streets = indexOf(gathered(roadsIn.get(block.join())));
    yield* tilesUnder([ground, streets], BLOCK_ZOOM, ...block, MAX_ZOOM);
    onProgress((done + 1) / blocks.length);
  }
}
