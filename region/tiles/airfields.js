import { AIRPORTS } from '../area/airports.js';
import { feature, polygonFeatures } from './feature.js';
import { widen } from './polygons.js';

/** Each from one threshold to the other, as [lng, lat]. */
const RUNWAYS = {
  GVA: [
    [
      [6.0909, 46.2258],
      [6.127, 46.2504],
    ],
  ],
  LYS: [
    [
      [5.0859, 45.7466],
      [5.0903, 45.7108],
    ],
    [
      [5.0918, 45.7349],
      [5.0947, 45.7111],
    ],
  ],
  GNB: [
    [
      [5.3105, 45.3629],
      [5.3488, 45.363],
    ],
  ],
  CMF: [
    [
      [5.8794, 45.6471],
      [5.881, 45.629],
    ],
  ],
};

export const airfieldFeatures = () =>
  AIRPORTS.flatMap(({ code, zone }) => [
    ...polygonFeatures('airfield', 9, widen([[zone]], 60)),
    feature('runway', 9, 'MultiLineString', () => RUNWAYS[code]),
  ]);
