/**
 * What a rider places a pin by: hotels, stations, lifts and house numbers. They have small tiles
 * of their own, which only a map at street zoom fetches, cut on demand from the places of search.
 */
import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { metresBetween } from '#rules/geo.js';
import { tileAt } from './cut.js';

export const DETAIL_ZOOM = 15;
const EXTENT_BITS = 12;
const EXTENT = 2 ** EXTENT_BITS;
const TILES_ACROSS = 2 ** DETAIL_ZOOM;

/** How each category of place is drawn. The others are left off, to keep the map quiet. */
const KINDS = {
  train: 'station',
  coach: 'station',
  lift: 'lift',
  hotel: 'hotel',
  campsite: 'hotel',
  residence: 'residence',
  hospital: 'landmark',
  townHall: 'landmark',
  touristOffice: 'landmark',
  house: 'house',
};

const positionOf = (x, y) => ({
  lat: (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / TILES_ACROSS))) * 180) / Math.PI,
  lng: (x / TILES_ACROSS) * 360 - 180,
});

/** The gzipped tile, or null where it would be empty. */
export function detailTile(places, x, y) {
  const centre = positionOf(x + 0.5, y + 0.5);
  const radiusM = metresBetween(centre, positionOf(x, y + 1));
  const features = [];
  for (const { category, name, lat, lng } of places.around(centre, radiusM)) {
    // A position within a tile is the number of a tile as many zooms deeper as it has bits.
    const [column, row] = tileAt(DETAIL_ZOOM + EXTENT_BITS, lng, lat);
    const within = [column - x * EXTENT, row - y * EXTENT];
    if (!KINDS[category] || within.some((units) => units < 0 || units >= EXTENT)) continue;
    const tags = { kind: KINDS[category], name: name.fr };
    if (name.en !== name.fr) tags.name_en = name.en;
    features.push({ type: 1, geometry: [within], tags });
  }
  if (features.length === 0) return null;
  return gzipSync(fromGeojsonVt({ detail: { features } }, { version: 2, extent: EXTENT }));
}
