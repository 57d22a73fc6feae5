// Downloaded extracts reach Zurich and Milan. Only the part that a trip can use is compiled.

/** Main roads are kept in this box, for detours through Switzerland, Italy and the Rhône valley. */
export const COVERAGE = { south: 43, north: 46.9, west: 4, east: 8.4 };

/** Every street is kept in this one, which holds the seven departments, Lyon and Geneva. */
const STREETS = { south: 43.4, north: 46.5, west: 4.55, east: 7.8 };

export const MINOR_CLASSES = new Set(['lane', 'street', 'service']);

export function isCovered({ roadClass }, lat, lng) {
  const box = MINOR_CLASSES.has(roadClass) ? STREETS : COVERAGE;
  return lat >= box.south && lat < box.north && lng >= box.west && lng < box.east;
}
