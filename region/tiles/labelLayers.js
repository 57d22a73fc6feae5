import { DETAIL_ZOOM } from './detail.js';
import { PALETTE } from './palette.js';

export const FONTS = { medium: 'PlusJakartaSans_500Medium', bold: 'PlusJakartaSans_700Bold' };

export const byZoom = (...stops) => ['interpolate', ['linear'], ['zoom'], ...stops];
const ofKind = (kind) => [
  'all',
  ['==', ['get', 'kind'], kind],
  ['>=', ['zoom'], ['get', 'minZoom']],
];
const fadedOutside = (colour) => ['case', ['has', 'outside'], PALETTE.faint, colour];

export const nameIn = (language) => ['coalesce', ['get', `name_${language}`], ['get', 'name']];

export function textLayer(id, { font = 'medium', size, colour, halo = 1.3, layout, ...layer }) {
  return {
    id,
    type: 'symbol',
    'source-layer': 'label',
    ...layer,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [FONTS[font]],
      'text-size': size,
      'text-max-width': 8,
      'text-line-height': 1.15,
      ...layout,
    },
    paint: {
      'text-color': colour,
      'text-halo-color': PALETTE.halo,
      'text-halo-width': halo,
      'text-halo-blur': 0.4,
    },
  };
}

const roadNames = (id, classes, { spacing = 280, ...options }) =>
  textLayer(id, {
    'source-layer': 'road',
    filter: ['match', ['get', 'class'], classes, true, false],
    size: byZoom(14, 10, 18, 13),
    colour: PALETTE.faint,
    layout: { 'symbol-placement': 'line', 'symbol-spacing': spacing, 'text-max-angle': 30 },
    ...options,
  });

export const roadNameLayers = () => [
  roadNames('street-name', ['street', 'service'], { minzoom: 14.5 }),
  roadNames('main-road-name', ['primary', 'secondary', 'tertiary'], { minzoom: 14 }),
  roadNames('motorway-number', ['motorway'], {
    minzoom: 10,
    spacing: 420,
    font: 'bold',
    size: 10,
  }),
];

/** The names of places, from the first to give way to the last. */
export function placeNameLayers(language) {
  const name = nameIn(language);
  const place = (kind, { field = name, padding = 8, layout, ...options }) =>
    textLayer(`${kind}-name`, {
      filter: ofKind(kind),
      layout: {
        'text-field': field,
        'text-padding': padding,
        'symbol-sort-key': ['get', 'rank'],
        ...layout,
      },
      ...options,
    });

  return [
    place('hamlet', {
      maxzoom: 17,
      padding: 22,
      size: byZoom(12, 10, 16, 13),
      colour: PALETTE.faint,
    }),
    place('station', { maxzoom: DETAIL_ZOOM, font: 'bold', size: 11, colour: PALETTE.brand }),
    place('pass', { size: byZoom(10, 10.5, 14, 13), colour: PALETTE.pass }),
    place('village', {
      maxzoom: 16,
      padding: 18,
      size: byZoom(9, 10.5, 14, 14),
      colour: fadedOutside(PALETTE.village),
    }),
    place('lake', {
      size: byZoom(8, 11, 13, 14),
      colour: PALETTE.lake,
      halo: 0,
      layout: { 'text-letter-spacing': 0.06, 'text-max-width': 5 },
    }),
    place('town', {
      maxzoom: 16,
      padding: 16,
      size: byZoom(7, 10.5, 10, 13, 14, 17),
      colour: fadedOutside(PALETTE.city),
    }),
    place('resort', {
      maxzoom: 16,
      font: 'bold',
      padding: 6,
      size: byZoom(7, 10.5, 10, 12.5, 14, 16),
      colour: PALETTE.brand,
    }),
    place('airport', {
      font: 'bold',
      field: ['step', ['zoom'], ['get', 'code'], 10, name],
      padding: 1,
      size: byZoom(7, 10, 14, 14),
      colour: PALETTE.brand,
      minzoom: 7,
    }),
    place('city', {
      maxzoom: 15,
      font: 'bold',
      padding: 2,
      size: byZoom(5, 11, 8, 14, 13, 20),
      colour: fadedOutside(PALETTE.city),
    }),
  ];
}
