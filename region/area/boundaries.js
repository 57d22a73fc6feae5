import { JSONParser } from '@streamparser/json-node';
import { z } from 'zod';
import { streamSource } from '../pack/sourceStream.js';
import { tidyName } from '../places/import/tidyName.js';
import { DEPARTMENTS } from '../sources.js';

/** The bounds of mainland France, which also catch swapped axes and projected metres. */
const position = z.tuple([z.number().min(-6).max(10), z.number().min(41).max(52)], z.number());
const outline = z.array(z.array(z.array(position).min(4)).min(1)).min(1);

/** A feature as a boundary, or null when it lies in another department. */
function boundaryOf(feature, number) {
  const { code, nom: name } = feature?.properties ?? {};
  if (typeof code !== 'string') throw new Error(`its feature ${number} has no "code" in quotes`);
  if (!(code.slice(0, 2) in DEPARTMENTS)) return null;
  if (typeof name !== 'string' || !name.trim()) throw new Error(`its outline ${code} has no "nom"`);

  const { type, coordinates } = feature.geometry ?? {};
  const polygons = type === 'Polygon' ? [coordinates] : coordinates;
  if (!outline.safeParse(polygons).success) {
    throw new Error(
      `the outline of ${name} (${code}) is not a polygon whose coordinates are numbers, ` +
        'each a longitude and a latitude in France',
    );
  }
  return { code, name: tidyName(name), polygons };
}

/**
 * The departments or communes of our area in a GeoJSON file, as `{ code, name, polygons }`, each
 * polygon being rings of [lng, lat]. The file may cover all of France, so it is read as a stream.
 */
export async function readBoundaries(file) {
  const boundaries = [];
  const features = new JSONParser({ paths: ['$.features.*'], keepStack: false });
  await streamSource(file, features, async (stream) => {
    // Destroying the stream from here would put its "aborted" in the place of our own error.
    for await (const { key, value } of stream.iterator({ destroyOnReturn: false })) {
      const boundary = boundaryOf(value, key + 1);
      if (boundary) boundaries.push(boundary);
    }
    const covered = new Set(boundaries.map(({ code }) => code.slice(0, 2)));
    const missing = Object.keys(DEPARTMENTS).filter((code) => !covered.has(code));
    if (missing.length > 0) throw new Error(`it has nothing in department ${missing.join(', ')}`);
  });
  return boundaries;
}
