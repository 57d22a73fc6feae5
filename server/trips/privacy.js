import { dropOf, journeyEnds, pickupOf } from './journey.js';

/** The columns that say who went exactly where, with only the communes left in them. */
export function blurredColumns({ places }, trip) {
  const commune = (point) => {
    const { name, lat, lng } = places.communeAt(point);
    return { ...point, address: name, lat, lng };
  };
  return {
    ...journeyEnds({ pickup: commune(pickupOf(trip)), drop: commune(dropOf(trip)) }),
    stops: trip.stops.map(commune),
    routePolyline: '',
    stretches: [],
    flightNumber: null,
    landsAt: null,
    passenger: null,
    note: '',
  };
}

/** An ended trip as its driver may remember it. */
export const withoutWhereabouts = (region, trip) => ({ ...trip, ...blurredColumns(region, trip) });
