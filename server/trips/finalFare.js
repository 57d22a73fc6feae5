import { repriceFare, routeChanged } from '#rules/fares.js';

/** The columns that settle a completed trip's fare. `driven` is null when the trace cannot tell. */
export function finalFareOf(trip, driven) {
  const fare = repriceFare(trip, driven);
  if (!fare) return { finalFare: trip.quotedFare };
  const rerouted = driven && routeChanged(trip.distanceKm, driven.distanceKm);
  return {
    finalFare: fare.total,
    fareLines: fare.lines,
    ...(rerouted && { drivenKm: driven.distanceKm, drivenMin: driven.durationMin }),
  };
}
