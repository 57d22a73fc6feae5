import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookAgain } from '../../hooks/booking/useBookAgain';
import { useBook } from '../../hooks/booking/useCheckout';
import { useDraftQuote } from '../../hooks/booking/useDraftQuote';
import { useOnline } from '../../lib/connection';
import { serverNow } from '../../lib/serverClock';
import { draftFromTrip } from '../../utils/draft';
import { formatMoney } from '../../utils/format';
import { BottomBar, Button, ErrorNotice, Notice, ValueRow } from '../common';
import { BookingRecap } from './BookingRecap';
import { NewTermsNotices, OfflineNotice } from './QuoteNotices';
import { pickupTimeText } from './TripTable';

/** Books a trip that was called off again in one tap, with its time, card and new price on show. */
export function RebookBar({ trip }) {
  const { t } = useTranslation();
  const online = useOnline();
  const bookAgain = useBookAgain();
  const [booking] = useState(() => draftFromTrip(trip, { now: serverNow() }));
  const { query, quote, loading, error, timeError } = useDraftQuote(booking);
  const book = useBook(query, () => booking);
  const fare = quote?.fares[trip.vehicleClass].total;
  const review = () => bookAgain(trip, { confirm: true });

  const above = (
    <>
      <NewTermsNotices quote={quote} vehicleClass={trip.vehicleClass} />
      {timeError && <Notice tone="danger">{timeError}</Notice>}
      {online ? (
        <ErrorNotice error={error ?? book.error} onRetry={error && query.refetch} />
      ) : (
        <OfflineNotice />
      )}
      {booking.time && <ValueRow label={t('when.label')} value={pickupTimeText(booking.time, t)} />}
      <BookingRecap
        card={trip.card}
        trip={{ scheduledFor: booking.time, quotedFare: fare ?? trip.quotedFare }}
        onPress={review}
      />
    </>
  );
  return (
    <BottomBar above={above}>
      <Button
        sheen
        haptic="strong"
        label={quote ? t('rebook.bookFor', { fare: formatMoney(fare) }) : t('receipt.bookAgain')}
        loading={loading || book.isPending}
        disabled={!loading && (!quote || !online)}
        onPress={book.mutate}
      />
      <Button small variant="ghost" label={t('rebook.review')} onPress={review} />
    </BottomBar>
  );
}
