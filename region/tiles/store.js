import { gzipSync } from 'node:zlib';
import { bisectLeft } from 'd3-array';
import { MAX_ZOOM } from './cut.js';

const SIDE = 2 ** MAX_ZOOM;
/** Tiles this small are plain land or open sea, and thousands of them are the same. */
const PLAIN_BYTES = 200;

const keyOf = (z, x, y) => (z * SIDE + x) * SIDE + y;

/** Compresses `{ z, x, y, bytes }` tiles into flat arrays, for `openTiles`. */
export function packTiles(tiles) {
  const [entries, chunks] = [[], []];
  const plain = new Map();
  let size = 0;
  for (const { z, x, y, bytes } of tiles) {
    const content = bytes.length < PLAIN_BYTES ? bytes.join() : null;
    let range = plain.get(content);
    if (!range) {
      // gzip answers with a slice of a 16 KB buffer, which a copy lets go.
      chunks.push(Buffer.from(gzipSync(bytes)));
      range = [size, (size += chunks.at(-1).length)];
      if (content) plain.set(content, range);
    }
    entries.push({ key: keyOf(z, x, y), range });
  }
  entries.sort((a, b) => a.key - b.key);
  return {
    keys: Uint32Array.from(entries, ({ key }) => key),
    ranges: Uint32Array.from(entries.flatMap(({ range }) => range)),
    bytes: Buffer.concat(chunks),
  };
}

/** Returns `get(z, x, y)`: the gzipped tile, without a copy, or null where there is none. */
export function openTiles({ keys, ranges, bytes }) {
  return (z, x, y) => {
    if (![x, y].every((n) => Number.isInteger(n) && n >= 0 && n < SIDE)) return null;
    const key = keyOf(z, x, y);
    const at = bisectLeft(keys, key);
    return keys[at] === key ? bytes.subarray(ranges[2 * at], ranges[2 * at + 1]) : null;
  };
}
