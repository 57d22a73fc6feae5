import { JSONParser } from '@streamparser/json-node';
import { streamSource } from '../pack/sourceStream.js';
import { DEPARTMENTS } from '../sources.js';

/**
 * The departments or communes of our area in a GeoJSON file, as `{ code, name, polygons }`, each
 * polygon being rings of [lng, lat]. The file may cover all of France, so it is read as a stream.
 */
export async function readBoundaries(file) {
  const boundaries = [];
  const features = new JSONParser({ paths: ['$.features.*'], keepStack: false });
  await streamSource(file, features, async (stream) => {
    for await (const { value } of stream) {
      const { code, nom: name } = value.properties;
      if (!(code.slice(0, 2) in DEPARTMENTS)) continue;
      const { type, coordinates } = value.geometry;
      boundaries.push({ code, name, polygons: type === 'Polygon' ? [coordinates] : coordinates });
    }
    const covered = new Set(boundaries.map(({ code }) => code.slice(0, 2)));
    const missing = Object.keys(DEPARTMENTS).filter((code) => !covered.has(code));
    if (missing.length > 0) throw new Error(`it has nothing in department ${missing.join(', ')}`);
  });
  return boundaries;
}
