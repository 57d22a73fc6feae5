import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookAgain } from '../../hooks/booking/useBookAgain';
import { useBook } from '../../hooks/booking/useCheckout';
import { useDraftQuote } from '../../hooks/booking/useDraftQuote';
import { useOnline } from '../../lib/connection';
import { serverNow } from '../../lib/serverClock';
import { draftFromTrip } from '../../utils/draftFromTrip';
import { pickupTimeOf } from '../../utils/draftTime';
import { formatMoney } from '../../utils/format';
import { alpineTimeText } from '../../utils/tripDetails';
import { BottomBar, Button, ErrorNotice, Notice, ValueRow } from '../common';
import { BookingRecap } from './BookingRecap';
import { NewTermsNotices, OfflineNotice } from './QuoteNotices';

/** Books a trip that was called off again in one tap, with its time, card and new price on show. */
export function RebookBar({ trip }) {
  const { t } = useTranslation();
  const online = useOnline();
  const bookAgain = useBookAgain();
  const [booking] = useState(() => draftFromTrip(trip, { now: serverNow() }));
  const { query, quote, loading, error, timeError } = useDraftQuote(booking);
  const book = useBook(query, () => booking);
  const fare = quote?.fares[trip.vehicleClass].total;
  const scheduledFor = pickupTimeOf(booking);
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
      {scheduledFor && <ValueRow label={t('when.label')} value={alpineTimeText(scheduledFor)} />}
      <BookingRecap
        card={trip.card}
        trip={{ scheduledFor, quotedFare: fare ?? trip.quotedFare }}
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
