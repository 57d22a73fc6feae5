import Flatbush from 'flatbush';
import { METRES_PER_DEGREE } from '#rules/geo.js';

/** A spatial index, as bytes, of items that are each a list of `{ lat, lng }`. */
export function packBoxes(items, pointsOf) {
  const index = new Flatbush(items.length, 16, Float32Array);
  // Float32 rounds by up to half a metre, which must never shrink a box.
  const margin = 1e-5;
  for (const item of items) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const { lat, lng } of pointsOf(item)) {
      west = Math.min(west, lng);
      south = Math.min(south, lat);
      east = Math.max(east, lng);
      north = Math.max(north, lat);
    }
    index.add(west - margin, south - margin, east + margin, north + margin);
  }
  index.finish();
  return new Uint8Array(index.data);
}

/** Returns `around(point, metres)`: the items whose box comes that close to the point. */
export function openBoxes(bytes) {
  const index = Flatbush.from(bytes.buffer, bytes.byteOffset);
  return ({ lat, lng }, metres = 0) => {
    const height = metres / METRES_PER_DEGREE;
    const width = height / Math.cos((lat * Math.PI) / 180);
    return index.search(lng - width, lat - height, lng + width, lat + height);
  };
}

/** The item of `items` with the least `measure`, provided that it is under `limit`. */
export function least(items, measure, limit = Infinity) {
  let best;
  for (const item of items) {
    const value = measure(item);
    if (value < limit) [best, limit] = [item, value];
  }
  return best;
}
