const EARTH_RADIUS_M = 6371008.8;
const RADIANS = Math.PI / 180;

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Great-circle distance between two `{ lat, lng }` points. */
export function metresBetween(a, b) {
  const sinLat = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const sinLng = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const h = sinLat ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * sinLng ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** Compass bearing from `a` to a nearby `b`, in degrees from 0 to 360. */
export function bearingBetween(a, b) {
  const east = (b.lng - a.lng) * Math.cos(((a.lat + b.lat) / 2) * RADIANS);
  return (Math.atan2(east, b.lat - a.lat) / RADIANS + 360) % 360;
}

export const rounded = (value, decimals) => Math.round(value * 10 ** decimals) / 10 ** decimals;

/** A fix to 10 cm and a whole degree. No receiver knows better, and digits cost bytes. */
export const roundedFix = (fix) => ({
  ...fix,
  lat: rounded(fix.lat, 6),
  lng: rounded(fix.lng, 6),
  heading: fix.heading && Math.ceil(fix.heading),
  accuracy: fix.accuracy && Math.ceil(fix.accuracy),
});
