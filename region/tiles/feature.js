/** The west, south, east and north edges of GeoJSON coordinates, however deeply nested. */
export function boundsOf(coordinates, box = [Infinity, Infinity, -Infinity, -Infinity]) {
  if (typeof coordinates[0] !== 'number') {
    for (const part of coordinates) boundsOf(part, box);
    return box;
  }
  const [lng, lat] = coordinates;
  if (lng < box[0]) box[0] = lng;
  if (lat < box[1]) box[1] = lat;
  if (lng > box[2]) box[2] = lng;
  if (lat > box[3]) box[3] = lat;
  return box;
}

/**
 * Something to draw in `layer` from `minZoom` on. Its coordinates are given by a function, so that
 * a million streets can stay in their compact form until their part of the map is cut.
 */
export const feature = (layer, minZoom, type, coordinates, properties = {}) => ({
  layer,
  minZoom,
  type,
  coordinates,
  properties,
  bounds: boundsOf(coordinates()),
});

export const polygonFeatures = (layer, minZoom, polygons, properties) =>
  polygons.map((rings) => feature(layer, minZoom, 'Polygon', () => rings, properties));
