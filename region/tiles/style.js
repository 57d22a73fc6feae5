import { MAX_ZOOM, MIN_ZOOM } from './cut.js';
import { labelLayers } from './label-layers.js';
import { PALETTE } from './palette.js';

const ATTRIBUTION =
  '<a href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a> © OpenMapTiles';

const growing = (stops) => ['interpolate', ['exponential', 1.45], ['zoom'], ...stops.flat()];
const fading = (...stops) => ['interpolate', ['linear'], ['zoom'], ...stops];

/**
 * From the least road to the greatest. `widths` are [zoom, pixels]. Far out, a road is one thin line
 * of its casing's colour, and it opens into a cased one from the zoom `opens`.
 */
const ROADS = {
  service: {
    opens: 13.5,
    widths: [
      [13.5, 0.3],
      [14.5, 1.3],
      [16, 2.6],
      [19, 14],
    ],
  },
  street: {
    opens: 12.4,
    widths: [
      [12, 0.2],
      [14, 2.2],
      [16, 6],
      [19, 28],
    ],
  },
  tertiary: {
    opens: 11,
    widths: [
      [10, 0.2],
      [12, 1.6],
      [14, 3.8],
      [16, 8],
      [19, 34],
    ],
  },
  ramp: {
    opens: 11,
    widths: [
      [11, 0.4],
      [14, 2.6],
      [16, 6],
      [19, 24],
    ],
    fill: 'motorway',
    casing: 'motorwayCasing',
  },
  secondary: {
    opens: 9.5,
    widths: [
      [7, 0.1],
      [9, 0.6],
      [10.5, 1.8],
      [12, 2.8],
      [14, 5],
      [16, 10],
      [19, 38],
    ],
    casing: 'mainCasing',
  },
  primary: {
    opens: 9,
    widths: [
      [7, 0.3],
      [9, 1.2],
      [12, 3.2],
      [14, 6],
      [16, 12],
      [19, 42],
    ],
    casing: 'mainCasing',
  },
  motorway: {
    opens: 9,
    widths: [
      [5, 0.3],
      [9, 1.8],
      [12, 3.2],
      [14, 5],
      [16, 10],
      [19, 40],
    ],
    fill: 'motorway',
    casing: 'motorwayCasing',
  },
};

const fill = (name, paint, id = name) => ({ id, type: 'fill', 'source-layer': name, paint });

function roadLayers() {
  const line = (part, roadClass, paint) => ({
    id: `${roadClass}-${part}`,
    type: 'line',
    'source-layer': 'road',
    minzoom: ROADS[roadClass].widths[0][0],
    filter: [
      'all',
      ['==', ['get', 'class'], roadClass],
      ['==', ['has', 'tunnel'], part === 'tunnel'],
    ],
    layout: { 'line-join': 'round', 'line-cap': part === 'tunnel' ? 'butt' : 'round' },
    paint,
  });
  const widened = (widths, extra) => growing(widths.map(([zoom, px]) => [zoom, px + extra(zoom)]));
  const roads = Object.entries(ROADS);
  return [
    ...roads.map(([name, { widths }]) =>
      line('tunnel', name, {
        'line-color': PALETTE.tunnel,
        'line-width': growing(widths.map(([zoom, px]) => [zoom, 0.5 + px / 2])),
        'line-dasharray': [2, 1.5],
      }),
    ),
    ...roads.map(([name, { widths, opens, casing = 'roadCasing' }]) =>
      line('casing', name, {
        'line-color': PALETTE[casing],
        'line-width': widened(widths, (zoom) => (zoom < opens ? 0.4 : zoom < 15 ? 1.1 : 1.8)),
      }),
    ),
    ...roads.map(([name, { widths, opens, fill: colour = 'road' }]) => ({
      ...line('surface', name, {
        'line-color': PALETTE[colour],
        'line-width': growing(widths),
        'line-opacity': fading(opens, 0, opens + 0.3, 1),
      }),
      minzoom: opens,
    })),
  ];
}

function groundLayers() {
  return [
    fill('land', { 'fill-color': PALETTE.land }),
    ...PALETTE.massif.map((colour, level) => ({
      ...fill(
        'massif',
        { 'fill-color': colour, 'fill-opacity': fading(12, 1, 16, 0.35) },
        `massif-${level}`,
      ),
      filter: ['==', ['get', 'level'], level],
    })),
    fill('town', {
      'fill-color': PALETTE.town,
      'fill-opacity': fading(8, 0, 9, 0.075, 13, 0.075, 15, 0.05),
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
        'line-width': fading(5, 0.8, 13, 2),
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
  const layers = [...groundLayers(), ...roadLayers(), ...labelLayers(language)];
  return {
    version: 8,
    name: 'Mountain Ride',
    glyphs: `${baseUrl}/map/fonts/{fontstack}/{range}.pbf`,
    sources: {
      region: {
        type: 'vector',
        tiles: [`${baseUrl}/map/tiles/{z}/{x}/{y}.pbf`],
        minzoom: MIN_ZOOM,
        maxzoom: MAX_ZOOM,
        attribution: ATTRIBUTION,
      },
    },
    layers: [
      { id: 'outside', type: 'background', paint: { 'background-color': PALETTE.outside } },
      ...layers.map((layer) => ({ ...layer, source: 'region' })),
    ],
  };
}
