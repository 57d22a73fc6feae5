import { changeTrip } from '../../services/booking';
import { useWrite } from '../common/useWrite';
import { sendWithQuote } from './useQuote';
import { rememberTrip } from '../trip/useTrips';

const remember = (trip) => trip && rememberTrip(trip);

/** Saves `fields` and the card of a `useCardChoice` and, given its `quoteQuery`, a new fare. */
export function useChangeTrip(trip, payment) {
  async function save({ fields, quoteQuery, vehicleClass }) {
    const changes = { ...fields, cardId: await payment.obtainId() };
    if (changes.cardId === trip.card?.id) delete changes.cardId;
    if (!quoteQuery) return changeTrip(trip.id, changes);
    return sendWithQuote(quoteQuery, vehicleClass, ({ id }) =>
      changeTrip(trip.id, { ...changes, quoteId: id }),
    );
  }
  return useWrite(save, { onSuccess: remember });
}
