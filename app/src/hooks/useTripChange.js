import { useMutation } from '@tanstack/react-query';
import { changeTrip, changeTripCard } from '../services/booking';
import { sendWithQuote } from './useQuote';
import { rememberTrip } from './useTrips';

const remember = (trip) => trip && rememberTrip(trip);

/** Saves a flight number and a note and, given its `quoteQuery`, a new time. */
export const useChangeTrip = (trip) =>
  useMutation({
    mutationFn: ({ details, quoteQuery }) =>
      quoteQuery
        ? sendWithQuote(quoteQuery, trip.vehicleClass, ({ id }) =>
            changeTrip(trip.id, { ...details, quoteId: id }),
          )
        : changeTrip(trip.id, details),
    onSuccess: remember,
  });

/** Holds the trip's fare on the card of a `useCardChoice`. */
export const useChangeTripCard = (trip, payment) =>
  useMutation({
    mutationFn: async () =>
      (await payment.check()) ? changeTripCard(trip.id, await payment.obtainId()) : null,
    onSuccess: remember,
  });
