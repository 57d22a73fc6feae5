import { changeTrip, changeTripCard } from '../../services/booking';
import { useWrite } from '../common/useWrite';
import { sendWithQuote } from './useQuote';
import { rememberTrip } from '../trip/useTrips';

const remember = (trip) => trip && rememberTrip(trip);

/** Saves a flight number and a note and, given its `quoteQuery`, a new time. */
export const useChangeTrip = (trip) =>
  useWrite(
    ({ details, quoteQuery }) =>
      quoteQuery
        ? sendWithQuote(quoteQuery, trip.vehicleClass, ({ id }) =>
            changeTrip(trip.id, { ...details, quoteId: id }),
          )
        : changeTrip(trip.id, details),
    { onSuccess: remember },
  );

/** Holds the trip's fare on the card of a `useCardChoice`. */
export const useChangeTripCard = (trip, payment) =>
  useWrite(
    async () =>
      (await payment.check()) ? changeTripCard(trip.id, await payment.obtainId()) : null,
    { onSuccess: remember },
  );
