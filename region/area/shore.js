import { intersection, widen } from '../tiles/polygons.js';
import { openShapes, packShapes } from './polygons.js';

const MARGIN_M = 400;
const OFF_NICE_BEACH = { lat: 43.692, lng: 7.26 };

/** West, south, east and north of boxes that hold only water and our own land. */
const SHORES = [
  [6.25, 46.31, 6.72, 46.43], // Lake Geneva, from Chens-sur-Léman to Meillerie
  [6.72, 46.39, 6.8, 46.43], // and on to Saint-Gingolph
  [6.94, 43.46, 7.4, 43.73], // The sea, from Théoule to Cap-d'Ail
  [7.4, 43.7, 7.414, 43.724], // and on to Monaco
  [7.442, 43.73, 7.527, 43.785], // From Monaco to Italy
].map(([west, south, east, north]) => [
  [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ],
]);

/**
 * The published outlines stop at the shore, which leaves quays and jetties out. Returns the
 * polygons that take them in, or none for outlines that reach over the water already.
 */
export function shoreMarginOf(polygons) {
  if (openShapes(packShapes([polygons]))(OFF_NICE_BEACH) >= 0) return [];
  return intersection(widen(intersection(polygons, SHORES), MARGIN_M), SHORES);
}
