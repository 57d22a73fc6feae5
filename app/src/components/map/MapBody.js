import { MAPBOX_TOKEN } from '../../config/mapbox';
import { MapboxBody } from './MapboxBody';
import { PlainBody } from './PlainBody';

/** Mapbox's view needs an account whatever style it shows: on Android it throws without a token. */
export const MapBody = MAPBOX_TOKEN ? MapboxBody : PlainBody;
