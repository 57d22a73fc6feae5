import { MAX_LUGGAGE, MAX_PASSENGERS } from './limits.js';

/** Smallest first. French law asks for one under the age of ten. */
export const CHILD_SEATS = ['infant', 'child', 'booster'];

/** What two cars take. */
export const MAX_PARTY = { passengers: 2 * MAX_PASSENGERS.van, luggage: 2 * MAX_LUGGAGE };

export const childSeatList = (childSeats) =>
  CHILD_SEATS.map((size) => ({ size, count: childSeats?.[size] ?? 0 })).filter(
    ({ count }) => count > 0,
  );

export const countChildSeats = (childSeats) =>
  childSeatList(childSeats).reduce((total, { count }) => total + count, 0);

/** The person whom the driver meets. */
export const travellerOf = (trip) => trip.passenger ?? trip.rider;

/** Why this party does not fit its car, as `{ field, code }`, or null. */
export function partyRefusal({ vehicleClass, passengers, childSeats }) {
  if (passengers > MAX_PASSENGERS[vehicleClass])
    return { field: 'passengers', code: 'too_many_passengers' };
  if (countChildSeats(childSeats) > passengers)
    return { field: 'childSeats', code: 'too_many_child_seats' };
  return null;
}

export const needsTwoCars = ({ passengers }) => passengers > MAX_PASSENGERS.van;

/** The party of each car. Two cars share people, bags and child seats evenly. */
export function splitParty({ passengers, luggage, childSeats = {} }) {
  if (!needsTwoCars({ passengers })) return [{ passengers, luggage, childSeats }];
  const cars = [Math.ceil, Math.floor].map((round) => ({
    passengers: round(passengers / 2),
    luggage: round(luggage / 2),
    childSeats: {},
  }));
  childSeatList(childSeats)
    .flatMap(({ size, count }) => Array(count).fill(size))
    .forEach((size, turn) => {
      const seats = cars[turn % 2].childSeats;
      seats[size] = (seats[size] ?? 0) + 1;
    });
  return cars;
}
