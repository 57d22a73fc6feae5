import { DETAIL_ZOOM } from './detail.js';
import { byZoom, nameIn, textLayer } from './labelLayers.js';
import { PALETTE } from './palette.js';

/** Just short of the zoom at which the app opens to place a pin. */
const CLOSE_ZOOM = 15.4;

/** The places that have a dot with their name under it, from the first to give way to the last. */
const DOTTED = {
  landmark: { colour: PALETTE.faint, radius: 2.5 },
  lift: { colour: PALETTE.lift, radius: 3 },
  hotel: { colour: PALETTE.hotel, radius: 3 },
  station: { colour: PALETTE.brand, radius: 4.5, font: 'bold' },
};

const ofKind = (kind, minzoom = DETAIL_ZOOM) => ({
  source: 'detail',
  'source-layer': 'detail',
  minzoom,
  filter: ['==', ['get', 'kind'], kind],
});

/** The dots, and what gives way to the names of streets. */
export const minorDetailLayers = () => [
  ...Object.entries(DOTTED).map(([kind, { colour, radius }]) => ({
    id: `${kind}-dot`,
    type: 'circle',
    ...ofKind(kind),
    paint: {
      'circle-color': colour,
      'circle-radius': byZoom(DETAIL_ZOOM, radius, 18, radius + 1.5),
      'circle-stroke-color': PALETTE.halo,
      'circle-stroke-width': 1.5,
    },
  })),
  textLayer('house-number', {
    ...ofKind('house', CLOSE_ZOOM),
    size: byZoom(15.5, 9, 18, 12),
    colour: PALETTE.houseNumber,
    halo: 1,
    layout: { 'text-padding': byZoom(15, 12, 17, 3) },
  }),
  textLayer('residence-name', {
    ...ofKind('residence', CLOSE_ZOOM),
    size: byZoom(16, 10, 18, 12),
    colour: PALETTE.residence,
    layout: { 'text-padding': 6 },
  }),
];

/** The names under the dots. */
export const majorDetailLayers = (language) =>
  Object.entries(DOTTED).map(([kind, { colour, font }]) =>
    textLayer(`${kind}-dot-name`, {
      ...ofKind(kind),
      font,
      size: byZoom(DETAIL_ZOOM, 10.5, 18, 13),
      colour,
      layout: {
        'text-field': nameIn(language),
        'text-anchor': 'top',
        'text-offset': [0, 0.6],
        'text-padding': 5,
      },
    }),
  );
