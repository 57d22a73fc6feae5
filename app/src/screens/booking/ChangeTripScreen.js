import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isInLateWindow } from '#rules/cancellation.js';
import { after, MINUTE } from '#rules/time.js';
import { CancellationTerms } from '../../components/booking/CancellationTerms';
import { FlightField, NoteField } from '../../components/booking/DetailFields';
import { OfflineNotice, RouteNotices } from '../../components/booking/QuoteNotices';
import { TripPending } from '../../components/booking/TripGate';
import { ScheduleField } from '../../components/booking/WhenChoice';
import {
  BottomBar,
  Button,
  Card,
  Chip,
  ChipRow,
  ErrorNotice,
  Notice,
  Screen,
  SkeletonCards,
  Text,
  ValueRow,
} from '../../components/common';
import { LeaveGuard } from '../../components/ui/LeaveGuard';
import { useDetailFields } from '../../hooks/booking/useDetailFields';
import { useDraftQuote } from '../../hooks/booking/useDraftQuote';
import { useChangeTrip } from '../../hooks/booking/useTripChange';
import { useTrip } from '../../hooks/trip/useTrips';
import { wordProblem } from '../../hooks/common/useZodForm';
import { useOnline } from '../../lib/connection';
import { serverNow } from '../../lib/serverClock';
import { showBanner } from '../../store/banner';
import { endsOf } from '../../utils/draft';
import { formatMinutes, formatMoney } from '../../utils/format';
import { detailsToSend } from '../../utils/tripDetails';

const DELAYS_MIN = [30, 60, 120];

function NewTerms({ trip, quote }) {
  const { t } = useTranslation();
  const quotedFare = quote.fares[trip.vehicleClass].total;
  const same = quotedFare === trip.quotedFare;
  const movedLate = trip.movedLate || isInLateWindow(trip.scheduledFor, serverNow());
  return (
    <>
      <Card aria-live="polite">
        {!same && <ValueRow label={t('change.oldFare')} value={formatMoney(trip.quotedFare)} />}
        <ValueRow
          strong
          label={t(same ? 'change.sameFare' : 'change.newFare')}
          value={formatMoney(quotedFare)}
        />
        {!same && (
          <Text variant="small" color="textMuted">
            {t('change.holdFollows')}
          </Text>
        )}
      </Card>
      <RouteNotices quote={quote} />
      <CancellationTerms trip={{ scheduledFor: quote.scheduledFor, quotedFare, movedLate }} />
    </>
  );
}

function ChangeForm({ trip, navigation }) {
  const { t } = useTranslation();
  const online = useOnline();
  const booked = {
    time: trip.scheduledFor,
    flightNumber: trip.flightNumber ?? '',
    note: trip.note,
  };
  const [edits, setEdits] = useState({});
  const values = { ...booked, ...edits };
  const edit = (changes) => setEdits({ ...edits, ...changes });
  const edited = Object.keys(booked).some((field) => values[field] !== booked[field]);
  const moved = values.time !== booked.time;

  const { query, quote, loading, error, timeError } = useDraftQuote(
    moved ? { ...endsOf(trip), timing: 'leave', time: values.time } : { timing: 'now' },
  );
  const details = useDetailFields(values, trip.airport, edit);
  const change = useChangeTrip(trip);
  const saved = Boolean(change.data);
  const tooLate = trip.status !== 'scheduled';
  const fare = quote?.fares[trip.vehicleClass].total ?? trip.quotedFare;

  useEffect(() => {
    if (!saved) return;
    showBanner({ title: t('change.saved'), tone: 'success' });
    navigation.popTo('Booked', { tripId: trip.id });
  }, [navigation, saved, t, trip.id]);

  function save() {
    if (!details.check()) return;
    change.mutate({ details: detailsToSend(values, trip.airport), quoteQuery: moved && query });
  }

  const above = (
    <>
      {tooLate && <Notice tone="warning">{wordProblem('too_late_to_change')}</Notice>}
      {change.data === null && <Notice tone="warning">{t('quote.priceChanged')}</Notice>}
      {online ? !tooLate && <ErrorNotice error={change.error} /> : <OfflineNotice />}
    </>
  );
  const label =
    fare === trip.quotedFare
      ? t('controls.save')
      : t('change.saveFor', { fare: formatMoney(fare) });

  return (
    <Screen
      title={t('change.title')}
      subtitle={t('home.tripTo', { place: trip.dropAddress })}
      footer={
        <BottomBar above={above}>
          <Button
            label={label}
            loading={change.isPending}
            disabled={!edited || tooLate || !online || (moved && !quote)}
            onPress={save}
          />
        </BottomBar>
      }
    >
      <ScheduleField
        label={t('when.leave')}
        value={values.time}
        error={timeError}
        onChange={(time) => edit({ time })}
      />
      <ChipRow wrap>
        {DELAYS_MIN.map((minutes) => (
          <Chip
            key={minutes}
            label={`+ ${formatMinutes(minutes)}`}
            onPress={() =>
              edit({ time: after(values.time ?? booked.time, minutes * MINUTE).toISOString() })
            }
          />
        ))}
      </ChipRow>
      {loading && <SkeletonCards count={1} />}
      <ErrorNotice error={error} onRetry={query.refetch} />
      {quote && <NewTerms trip={trip} quote={quote} />}
      {trip.airport && <FlightField {...details.flight} />}
      <NoteField {...details.note} />
      <LeaveGuard when={edited && !saved && !tooLate} />
    </Screen>
  );
}

export function ChangeTripScreen({ navigation, route }) {
  const query = useTrip(route.params.tripId);
  if (!query.data) return <TripPending query={query} />;
  return <ChangeForm trip={query.data} navigation={navigation} />;
}
