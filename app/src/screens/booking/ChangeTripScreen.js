import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { feeKeptAfter } from '#rules/booking.js';
import { CancellationTerms } from '../../components/booking/CancellationTerms';
import { EndsBar } from '../../components/booking/EndsBar';
import { PayerDetails } from '../../components/booking/PayerDetails';
import { OfflineNotice } from '../../components/booking/QuoteNotices';
import { TripChoices } from '../../components/booking/TripChoices';
import { TripPending } from '../../components/booking/TripGate';
import {
  BottomBar,
  Button,
  ErrorNotice,
  Notice,
  Screen,
  SwitchRow,
  Text,
  ValueRow,
} from '../../components/common';
import { LeaveGuard } from '../../components/ui/LeaveGuard';
import { useBooking } from '../../hooks/booking/useBooking';
import { useDetailFields } from '../../hooks/booking/useDetailFields';
import { useDraftQuote } from '../../hooks/booking/useDraftQuote';
import { useFollowAirport } from '../../hooks/booking/useFollowAirport';
import { useChangeTrip } from '../../hooks/booking/useTripChange';
import { wordProblem } from '../../hooks/common/useZodForm';
import { useCardChoice } from '../../hooks/payment/useCards';
import { useTrip } from '../../hooks/trip/useTrips';
import { useOnline } from '../../lib/connection';
import { serverNow } from '../../lib/serverClock';
import { showBanner } from '../../store/banner';
import { resetDraft, updateDraft, useDraft } from '../../store/bookingDraft';
import { useUser } from '../../store/session';
import { changesTo, draftOfChange } from '../../utils/draftFromTrip';
import { formatMoney } from '../../utils/format';

/** While the journey is the booked one, its own class keeps its price and its car. */
function asBooked(pricing, { vehicleClass, fare }) {
  if (!pricing.quote) return pricing;
  const quote = { ...pricing.quote, fares: { ...pricing.quote.fares, [vehicleClass]: fare } };
  return { ...pricing, quote };
}

function NewFare({ trip, terms }) {
  const { t } = useTranslation();
  const same = terms?.quotedFare === trip.quotedFare;
  return (
    <>
      <ValueRow
        strong
        label={
          same ? t('change.sameFare') : t('change.newFare', { was: formatMoney(trip.quotedFare) })
        }
        value={terms ? formatMoney(terms.quotedFare) : '–'}
      />
      {terms?.keptFee > 0 && (
        <Text variant="small" color="warningText">
          {t('change.keepsFee', { fee: formatMoney(terms.keptFee) })}
        </Text>
      )}
    </>
  );
}

function termsOf(trip, { scheduledFor, fares }, vehicleClass, free) {
  const terms = { scheduledFor, quotedFare: fares[vehicleClass].total };
  if (free)
    return {
      ...terms,
      quotedFare: Math.min(terms.quotedFare, trip.quotedFare),
      keptFee: trip.keptFee,
    };
  return { ...terms, keptFee: feeKeptAfter(trip, terms, serverNow()) };
}

function ChangeForm({ trip, booked, navigation, payment, free, onSaved, children }) {
  const { t } = useTranslation();
  const online = useOnline();
  const booking = useBooking();
  const { vehicleClass } = booking;
  const pricing = useDraftQuote(booking);
  const { query, quote, lastQuote } = pricing;
  useFollowAirport(booking, quote);
  const { airport } = lastQuote ?? trip;
  const details = useDetailFields(booking, airport, updateDraft);
  const change = useChangeTrip(trip, payment);

  const { journey, fields } = changesTo(booked, booking, airport);
  const repriced = journey || vehicleClass !== booked.vehicleClass;
  const otherCard = Boolean(payment.cards.data) && payment.card?.id !== booked.cardId;
  const edited = journey || otherCard || Object.keys(fields).length > 0;
  const terms = repriced && quote ? termsOf(trip, quote, vehicleClass, free) : null;
  const saved = Boolean(change.data);
  const tooLate = trip.status !== 'scheduled';

  const leave = useEffectEvent(() => {
    showBanner({ title: t('change.saved'), tone: 'success' });
    onSaved();
  });
  useEffect(() => {
    if (saved) leave();
  }, [saved]);

  const edit = (end, index) => navigation.navigate('Search', { end, index });

  async function save() {
    if (details.check() && (await payment.check()))
      change.mutate({ fields: { ...fields, free }, vehicleClass, quoteQuery: repriced && query });
  }

  const above = (
    <>
      {tooLate && <Notice tone="warning">{wordProblem('too_late_to_change')}</Notice>}
      {change.data === null && <Notice tone="warning">{t('quote.priceChanged')}</Notice>}
      {online ? !tooLate && <ErrorNotice error={change.error} /> : <OfflineNotice />}
      {repriced && <NewFare trip={trip} terms={terms} />}
    </>
  );
  const label =
    terms && terms.quotedFare !== trip.quotedFare
      ? t('change.saveFor', { fare: formatMoney(terms.quotedFare) })
      : t('controls.save');

  return (
    <Screen
      title={t('change.title')}
      footer={
        <BottomBar above={above}>
          <Button
            label={label}
            loading={change.isPending}
            disabled={!edited || tooLate || !online || !payment.cards.data || (repriced && !quote)}
            onPress={save}
          />
        </BottomBar>
      }
    >
      <EndsBar booking={booking} onEdit={edit} />
      <TripChoices
        booking={booking}
        pricing={journey ? pricing : asBooked(pricing, trip)}
        airport={airport}
        details={details}
        onEdit={edit}
      />
      {children}
      {terms && <CancellationTerms trip={terms} />}
      <LeaveGuard when={edited && !saved && !tooLate} />
    </Screen>
  );
}

function OwnChange(props) {
  const payment = useCardChoice(
    useBooking().cardId,
    (cardId) => updateDraft({ cardId }),
    props.trip.card?.id,
  );
  const showTrip = () => props.navigation.popTo('Booked', { tripId: props.trip.id });
  return (
    <ChangeForm {...props} payment={payment} onSaved={showTrip}>
      <PayerDetails payment={payment} />
    </ChangeForm>
  );
}

/** An operator may waive a rise in the fare, and has no choice of card. */
function OperatorChange(props) {
  const { t } = useTranslation();
  const [free, setFree] = useState(false);
  const card = { id: props.booked.cardId };
  const payment = { card, cards: { data: [card] }, check: () => true, obtainId: () => undefined };
  return (
    <ChangeForm {...props} payment={payment} free={free} onSaved={props.navigation.goBack}>
      <SwitchRow
        label={t('operate.free')}
        hint={t('operate.freeHint')}
        value={free}
        onChange={setFree}
      />
    </ChangeForm>
  );
}

/** Lends the booking draft to the trip, so that the search and the options serve a change too. */
function ChangeDraft({ query, navigation }) {
  const [booked] = useState(() => draftOfChange(query.data));
  const loaded = useDraft(({ changing }) => changing === booked.changing);
  useEffect(() => resetDraft(booked), [booked]);
  const Change = useUser().role === 'operator' ? OperatorChange : OwnChange;
  if (!loaded) return <TripPending query={query} />;
  return <Change trip={query.data} booked={booked} navigation={navigation} />;
}

export function ChangeTripScreen({ navigation, route }) {
  const query = useTrip(route.params.tripId);
  if (!query.data) return <TripPending query={query} />;
  return <ChangeDraft query={query} navigation={navigation} />;
}
