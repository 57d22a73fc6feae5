import { RESORTS_TABLE } from '../places/resorts.js';
import { STARTER_TABLES } from '../starter/ways.js';
import { STRETCH_TABLES } from '../stretches/index.js';
import { buildTiles } from './build.js';
import { openGlyphs } from './glyphs.js';
import { TOWNS_TABLE } from './labels.js';
import { openTiles } from './store.js';
import { mapStyle } from './style.js';
import { SHORES_TABLE } from './water.js';

export const FORMAT = 4;

export const TABLES = [
  new URL('../area/airports.js', import.meta.url),
  RESORTS_TABLE,
  SHORES_TABLE,
  TOWNS_TABLE,
  ...STARTER_TABLES,
  ...STRETCH_TABLES,
];

export const build = (sources, { onProgress }) => buildTiles(sources, onProgress);

/** Every tile is cut and compressed at build time, so serving one is a look-up. */
export const load = (sections) => ({
  get: openTiles(sections),
  glyphs: openGlyphs(sections),
  style: mapStyle,
  outside: {
    type: 'Feature',
    properties: {},
    geometry: { type: 'MultiPolygon', coordinates: sections.outside },
  },
});
