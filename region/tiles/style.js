import { MAX_ZOOM, MIN_ZOOM } from './cut.js';
import { DETAIL_ZOOM } from './detail.js';
import { majorDetailLayers, minorDetailLayers } from './detailLayers.js';
import { byZoom, placeNameLayers, roadNameLayers } from './labelLayers.js';
import { PALETTE } from './palette.js';

const ATTRIBUTION =
  '<a href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a> © OpenMapTiles';

const MAIN = { casing: PALETTE.mainCasing };
const MOTORWAY = { casing: PALETTE.motorwayCasing, surface: PALETTE.motorway };

/**
 * From the least road to the greatest, with its width in pixels at some zooms. Far out, a road is one
 * thin line of its casing's colour, and it opens into a cased one at the zoom `opens`.
 */
const ROADS = {
  service: { opens: 14.6, widths: { 13.5: 0, 14.6: 0.5, 15: 1.5, 16: 2.8, 19: 14 } },
  street: { opens: 13.4, widths: { 12: 0, 13.4: 0.7, 14: 2.2, 16: 6, 19: 28 } },
  tertiary: { opens: 12.1, widths: { 10: 0.1, 12.1: 1, 12.5: 2, 14: 3.8, 16: 8, 19: 34 } },
  ramp: { opens: 11, widths: { 11: 0.2, 14: 2.6, 16: 6, 19: 24 }, ...MOTORWAY },
  secondary: {
    opens: 11.1,
    widths: { 7: 0, 9: 0.5, 11.1: 1.2, 11.5: 2.1, 14: 5, 16: 10, 19: 38 },
    ...MAIN,
  },
  primary: {
    opens: 10.6,
    widths: { 7: 0.2, 9: 1, 10.6: 1.6, 11: 2.4, 14: 6, 16: 12, 19: 42 },
    ...MAIN,
  },
  motorway: { opens: 9, widths: { 5: 0.2, 9: 1.8, 12: 3.2, 14: 5, 16: 10, 19: 40 }, ...MOTORWAY },
};

const fill = (name, paint, id = name) => ({ id, type: 'fill', 'source-layer': name, paint });

/** A line width through a road's `widths`, each changed by `resize(pixels, zoom)`. */
function widthOf({ widths }, resize) {
  const zooms = Object.keys(widths)
    .map(Number)
    .sort((a, b) => a - b);
  const stops = zooms.flatMap((zoom) => [zoom, resize(widths[zoom], zoom)]);
  return ['interpolate', ['exponential', 1.45], ['zoom'], ...stops];
}

/** How each part of a road is painted, from the lowest to the highest. */
const ROAD_PARTS = {
  tunnel: (road) => ({
    'line-color': PALETTE.tunnel,
    'line-width': widthOf(road, (pixels) => 0.5 + pixels / 2),
    'line-dasharray': [2, 1.5],
  }),
  casing: (road) => ({
    'line-color': road.casing ?? PALETTE.roadCasing,
    'line-width': widthOf(
      road,
      (pixels, zoom) => pixels + (zoom <= road.opens ? 0.4 : zoom < 16 ? 1.4 : 2),
    ),
  }),
  surface: (road) => ({
    'line-color': road.surface ?? PALETTE.road,
    'line-width': widthOf(road, (pixels) => pixels),
    'line-opacity': byZoom(road.opens, 0, road.opens + 0.3, 1),
  }),
};

const roadLayers = () =>
  Object.entries(ROAD_PARTS).flatMap(([part, paintOf]) =>
    Object.entries(ROADS).map(([roadClass, road]) => ({
      id: `${roadClass}-${part}`,
      type: 'line',
      'source-layer': 'road',
      minzoom: part === 'surface' ? road.opens : Math.min(...Object.keys(road.widths)),
      filter: [
        'all',
        ['==', ['get', 'class'], roadClass],
        ['==', ['has', 'tunnel'], part === 'tunnel'],
      ],
      layout: { 'line-join': 'round', 'line-cap': part === 'tunnel' ? 'butt' : 'round' },
      paint: paintOf(road),
    })),
  );

function groundLayers() {
  return [
    fill('land', { 'fill-color': PALETTE.land }),
    ...PALETTE.massif.map((colour, level) => ({
      ...fill(
        'massif',
        { 'fill-color': colour, 'fill-opacity': byZoom(12, 1, 16, 0.35) },
        `massif-${level}`,
      ),
      filter: ['==', ['get', 'level'], level],
    })),
    fill('town', {
      'fill-color': PALETTE.town,
      'fill-opacity': byZoom(8, 0, 9, 0.075, 13, 0.075, 15, 0.05),
    }),
    fill('airfield', { 'fill-color': PALETTE.airfield }),
    {
      id: 'runway',
      type: 'line',
      'source-layer': 'runway',
      paint: {
        'line-color': PALETTE.runway,
        'line-width': ['interpolate', ['exponential', 2], ['zoom'], 9, 1, 17, 110],
      },
    },
    {
      id: 'edge',
      type: 'line',
      'source-layer': 'edge',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': PALETTE.edge,
        'line-opacity': 0.45,
        'line-width': byZoom(5, 0.8, 13, 2),
      },
    },
    fill('water', { 'fill-color': PALETTE.water }),
  ];
}

/**
 * The base map's style, in the part of the specification that MapLibre and Mapbox share. The
 * background is the shade of what lies outside the area, which is drawn on it as lighter land.
 */
export function mapStyle({ baseUrl, language = 'fr' }) {
  const layers = [
    ...groundLayers(),
    ...roadLayers(),
    ...minorDetailLayers(),
    ...roadNameLayers(),
    ...majorDetailLayers(language),
    ...placeNameLayers(language),
  ];
  const source = (minzoom, maxzoom) => ({
    type: 'vector',
    tiles: [`${baseUrl}/map/tiles/{z}/{x}/{y}.pbf`],
    minzoom,
    maxzoom,
  });
  return {
    version: 8,
    name: 'Mountain Ride',
    glyphs: `${baseUrl}/map/fonts/{fontstack}/{range}.pbf`,
    sources: {
      region: { ...source(MIN_ZOOM, MAX_ZOOM), attribution: ATTRIBUTION },
      detail: source(DETAIL_ZOOM, DETAIL_ZOOM),
    },
    layers: [
      { id: 'outside', type: 'background', paint: { 'background-color': PALETTE.outside } },
      ...layers.map((layer) => ({ source: 'region', ...layer })),
    ],
  };
}
