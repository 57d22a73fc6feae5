import { dropOf, pickupOf } from '#rules/stops.js';
import { journeyColumns } from './tables.js';

export { dropOf, pickupOf };

// A journey is the part that quotes and trips have in common: two ends, stops, a time and a route.

const JOURNEY_FIELDS = Object.keys(journeyColumns());

export const journeyOf = (quote) =>
  Object.fromEntries(JOURNEY_FIELDS.map((field) => [field, quote[field]]));

export const journeyEnds = ({ pickup, drop }) => ({
  pickupAddress: pickup.address,
  pickupLat: pickup.lat,
  pickupLng: pickup.lng,
  dropAddress: drop.address,
  dropLat: drop.lat,
  dropLng: drop.lng,
});

/** Geneva and Lyon airports lie outside the seven departments, and are served all the same. */
export const isServed = ({ area }, point) => area.contains(point) || Boolean(area.airportAt(point));

/** The airport at one end of the journey, the pickup first, or null. */
export function airportOf({ area }, journey, language) {
  const atPickup = area.airportAt(pickupOf(journey));
  const airport = atPickup ?? area.airportAt(dropOf(journey));
  if (!airport) return null;
  const { code, name, meetingPoint } = airport;
  return {
    code,
    name: name[language],
    meetingPoint: meetingPoint[language],
    end: atPickup ? 'pickup' : 'drop',
  };
}
