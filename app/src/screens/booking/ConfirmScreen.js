import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { flightNumber } from '#rules/schemas/trip.js';
import { BookingError } from '../../components/booking/BookingError';
import { BookingRecap } from '../../components/booking/BookingRecap';
import { CancellationTerms } from '../../components/booking/CancellationTerms';
import { MapPage } from '../../components/booking/MapPage';
import { PayerDetails } from '../../components/booking/PayerDetails';
import {
  NewTermsNotices,
  NoCarFree,
  NoDriverNear,
  OfflineNotice,
} from '../../components/booking/QuoteNotices';
import { RouteFigures } from '../../components/booking/RouteFigures';
import { TripTable } from '../../components/booking/TripTable';
import {
  BottomBar,
  Button,
  Divider,
  ErrorNotice,
  Notice,
  SkeletonCards,
  Stack,
  Text,
  ValueRow,
} from '../../components/common';
import { RouteEnds } from '../../components/trip/RouteEnds';
import { useBooking } from '../../hooks/booking/useBooking';
import { useCheckout } from '../../hooks/booking/useCheckout';
import { useDraftQuote } from '../../hooks/booking/useDraftQuote';
import { useOnline } from '../../lib/connection';
import { serverNow } from '../../lib/serverClock';
import { updateDraft } from '../../store/bookingDraft';
import { fareToBook } from '../../utils/draft';
import { scheduledSoon } from '../../utils/draftTime';
import { formatMoney } from '../../utils/format';

function Summary({ booking, quote }) {
  const { t } = useTranslation();
  const flight = quote.airport && flightNumber.safeParse(booking.flightNumber).data;
  return (
    <TripTable trip={{ ...booking, scheduledFor: quote.scheduledFor, flightNumber: flight }}>
      <ValueRow
        strong
        label={t('trip.fare')}
        value={formatMoney(fareToBook({ ...booking, firstCarId: null }, quote))}
      />
    </TripTable>
  );
}

export function ConfirmScreen({ navigation }) {
  const { t } = useTranslation();
  const page = useRef(null);
  const online = useOnline();
  const booking = useBooking();
  const { pickup, stops, drop, vehicleClass } = booking;
  const { query, quote, loading, error, timeError } = useDraftQuote(booking);
  const fare = quote && fareToBook(booking, quote);

  const { book, payment, contactForm } = useCheckout(booking, query);

  function retime(timing) {
    navigation.goBack();
    updateDraft(timing);
  }

  // A first booking has fields to fill, which go first. They stay put once they are saved.
  const [newcomer] = useState(Boolean(contactForm));
  const details = <PayerDetails contactForm={contactForm} payment={payment} />;
  const terms = { scheduledFor: quote?.scheduledFor, quotedFare: fare };

  const above = (
    <>
      <NewTermsNotices quote={quote} vehicleClass={vehicleClass} />
      {booking.firstCarId && !book.isPending && (
        <Notice tone="warning" title={t('twoCars.half')}>
          {t('twoCars.halfBody')}
        </Notice>
      )}
      {timeError && <Notice tone="danger">{timeError}</Notice>}
      <ErrorNotice error={error} onRetry={query.refetch} />
      {quote && online && (
        <BookingError
          error={book.error}
          payment={payment}
          onRetry={book.mutate}
          onMended={book.reset}
        />
      )}
      {online && !error && !payment.cards.data && (
        <ErrorNotice error={payment.cards.error} onRetry={payment.cards.refetch} />
      )}
      {!online && <OfflineNotice />}
      {quote && online && !book.error && (
        <BookingRecap card={payment.card} trip={terms} onPress={() => page.current.scrollToEnd()} />
      )}
    </>
  );

  return (
    <MapPage
      ref={page}
      map={{ pickup, stops, drop, route: quote?.routePolyline }}
      overMap={
        <Stack grow>
          {quote && <RouteFigures floating quote={quote} vehicleClass={vehicleClass} />}
        </Stack>
      }
      footer={
        <BottomBar onBack={navigation.goBack} above={above}>
          <Button
            sheen
            haptic="strong"
            label={quote ? t('confirm.bookFor', { fare: formatMoney(fare) }) : t('confirm.book')}
            loading={book.isPending}
            disabled={!quote || !online || !payment.cards.data}
            onPress={book.mutate}
          />
        </BottomBar>
      }
    >
      <Text role="heading" variant="screenTitle">
        {t('confirm.title')}
      </Text>
      {quote && (
        <>
          <NoDriverNear
            quote={quote}
            vehicleClass={vehicleClass}
            onSchedule={() => retime(scheduledSoon(serverNow(), booking))}
          />
          <NoCarFree quote={quote} booking={booking} onChoose={retime} />
        </>
      )}
      <RouteEnds compact from={pickup?.address} stops={stops} to={drop?.address} />
      <Divider />
      {newcomer && details}
      {quote ? <Summary booking={booking} quote={quote} /> : loading && <SkeletonCards count={1} />}
      {quote && <CancellationTerms trip={terms} />}
      {!newcomer && details}
    </MapPage>
  );
}
