import { useNavigation } from '@react-navigation/native';
import { needsTwoCars, splitParty } from '#rules/party.js';
import { contactDetails } from '#rules/schemas/account.js';
import { hasEnded } from '#rules/tripStates.js';
import { i18n } from '../../i18n';
import { tripRoute } from '../../navigation/tripRoute';
import { bookTrip } from '../../services/booking';
import { fetchTrip } from '../../services/trips';
import { showBanner } from '../../store/banner';
import { resetDraft, updateDraft } from '../../store/bookingDraft';
import { useUser } from '../../store/session';
import { choicesOf } from '../../utils/draft';
import { useUpdateProfile } from '../account/useAccount';
import { useWrite } from '../common/useWrite';
import { useCardChoice } from '../payment/useCards';
import { useKeptForm } from './useKeptForm';
import { sendWithQuote } from './useQuote';
import { rememberTrip } from '../trip/useTrips';

async function send(booking, quote) {
  const { firstCarId } = booking;
  const party = splitParty(booking).at(firstCarId ? -1 : 0);
  const choices = choicesOf({ ...booking, ...party }, quote.airport);
  const request = { quoteId: quote.id, ...choices, secondCarOf: firstCarId };
  try {
    return await bookTrip(request);
  } catch (error) {
    if (error.code !== 'earlier_went_through') throw error;
    // An earlier tap, whose answer was lost, had already booked the trip as it then stood.
    const earlier = await fetchTrip(error.body.answer.id);
    if (hasEnded(earlier.status)) return bookTrip(request);
    const [title, body] = [i18n.t('confirm.alreadyBooked'), i18n.t('confirm.alreadyBookedBody')];
    showBanner({ title, body, tone: 'warning' });
    return earlier;
  }
}

/** Books what `prepare` gives, unless that is null, and lays the trip over the home screen. */
export function useBook(quoteQuery, prepare) {
  const navigation = useNavigation();
  const bookCar = (booking) =>
    sendWithQuote(quoteQuery, booking.vehicleClass, (quote) => send(booking, quote));
  // The draft remembers it, so that another tap books only the car that is missing.
  const firstCar = useWrite(bookCar, {
    onSuccess: (trip) => {
      if (!trip) return;
      rememberTrip(trip);
      updateDraft({ firstCarId: trip.id });
    },
  });

  async function book() {
    const booking = await prepare();
    if (!booking) return null;
    if (!needsTwoCars(booking) || booking.firstCarId) return bookCar(booking);
    const first = await firstCar.mutateAsync(booking);
    return first && bookCar({ ...booking, firstCarId: first.id });
  }

  return useWrite(book, {
    onSuccess: (trip) => {
      if (!trip) return;
      rememberTrip(trip);
      const [name, params] = tripRoute(trip, 'rider');
      navigation.reset({ routes: [navigation.getState().routes[0], { name, params }] });
      resetDraft();
    },
  });
}

/** All that one tap on Book does: saves the name, the phone and the card if they are new, then books. */
export function useCheckout(booking, quoteQuery) {
  const { name, phone } = useUser();
  const profile = useUpdateProfile();
  const contactForm = useKeptForm('contact', contactDetails, { name, phone });
  const payment = useCardChoice(booking.cardId, (cardId) => updateDraft({ cardId }));
  const needsContact = !name || !phone;

  const book = useBook(quoteQuery, async () => {
    const contactIsValid =
      !needsContact || (await contactForm.trigger(undefined, { shouldFocus: true }));
    if (!(await payment.check(contactIsValid)) || !contactIsValid) return null;
    if (needsContact) await profile.mutateAsync(contactForm.getValues());
    return { ...booking, cardId: await payment.obtainId() };
  });

  return { book, payment, contactForm: needsContact ? contactForm : null };
}
