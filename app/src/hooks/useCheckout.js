import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { contactDetails } from '#rules/schemas/account.js';
import { bookTrip } from '../services/booking';
import { showBanner } from '../store/banner';
import { updateDraft } from '../store/bookingDraft';
import { useUser } from '../store/session';
import { matchesQuote } from '../utils/draft';
import { detailsToSend } from '../utils/tripDetails';
import { useUpdateProfile } from './useAccount';
import { useCardChoice } from './useCards';
import { useKeptForm } from './useKeptForm';
import { sendWithQuote } from './useQuote';
import { rememberTrip } from './useTrips';

/** All that one tap on Book does: saves the name, the phone and the card if they are new, then books. */
export function useCheckout(booking, quoteQuery, onBooked) {
  const { t } = useTranslation();
  const { name, phone } = useUser();
  const profile = useUpdateProfile();
  const contactForm = useKeptForm('contact', contactDetails, { name, phone });
  const payment = useCardChoice(booking.cardId, (cardId) => updateDraft({ cardId }));
  const needsContact = !name || !phone;

  async function send(quote, cardId) {
    const { vehicleClass, passengers, luggage, skis, purpose, requestKey } = booking;
    const party = { vehicleClass, passengers, luggage, skis, purpose };
    const details = detailsToSend(booking, quote.airport);
    const trip = await bookTrip({ quoteId: quote.id, cardId, ...party, ...details }, requestKey);
    // An earlier tap, whose answer was lost, had already booked the trip as it then stood.
    if (!matchesQuote(trip, quote, vehicleClass)) {
      const [title, body] = [t('confirm.alreadyBooked'), t('confirm.alreadyBookedBody')];
      showBanner({ title, body, tone: 'warning' });
    }
    return trip;
  }

  const book = useMutation({
    mutationFn: async () => {
      const contactIsValid =
        !needsContact || (await contactForm.trigger(undefined, { shouldFocus: true }));
      if (!(await payment.check(contactIsValid)) || !contactIsValid) return null;
      if (needsContact) await profile.mutateAsync(contactForm.getValues());
      const cardId = await payment.obtainId();
      return sendWithQuote(quoteQuery, booking.vehicleClass, (quote) => send(quote, cardId));
    },
    onSuccess: (trip) => {
      if (!trip) return;
      rememberTrip(trip);
      onBooked(trip);
    },
  });

  return { book, payment, contactForm: needsContact ? contactForm : null };
}
