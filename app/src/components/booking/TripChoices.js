import { useTranslation } from 'react-i18next';
import { serverNow } from '../../lib/serverClock';
import { updateDraft } from '../../store/bookingDraft';
import { scheduledSoon } from '../../utils/draftTime';
import { Stack, Text } from '../common';
import { FlightField, NoteField } from './DetailFields';
import { PartyOptions, PurposeChoice } from './PartyOptions';
import {
  MeetingPoint,
  NightRate,
  NoCarFree,
  NoDriverNear,
  QuoteError,
  RouteNotices,
} from './QuoteNotices';
import { RouteFigures } from './RouteFigures';
import { StopChoice } from './StopChoice';
import { VehicleChoice } from './VehicleChoice';
import { WhenChoice } from './WhenChoice';

function FareNotices({ quote, booking }) {
  const { t } = useTranslation();
  const { vehicleClass } = booking;
  return (
    <>
      <NoDriverNear
        quote={quote}
        vehicleClass={vehicleClass}
        onSchedule={() => updateDraft(scheduledSoon(serverNow(), booking))}
      />
      <NoCarFree quote={quote} booking={booking} onChoose={updateDraft} />
      <NightRate quote={quote} vehicleClass={vehicleClass} />
      <RouteNotices quote={quote} />
      {quote.approximate && (
        <Text variant="small" color="textMuted">
          {t('quote.approximate')}
        </Text>
      )}
    </>
  );
}

/**
 * All that a rider chooses besides the two ends and the card, to book a trip or to change one.
 * `pricing` is a `useDraftQuote`, and `details` a `useDetailFields`.
 */
export function TripChoices({ booking, pricing, airport, details, onEdit, onSubmit }) {
  const { query, quote, lastQuote, loading, error } = pricing;
  // The last notices stay while a new price comes, so that nothing jumps under a finger.
  const noticed = loading ? lastQuote : quote;
  const stops = <StopChoice booking={booking} airport={airport} onEdit={onEdit} />;
  const stopsFirst = error?.code === 'same_place';
  const aboutStays = error?.code === 'outing_too_long';
  const refusal = <QuoteError error={error} onRetry={query.refetch} onEdit={onEdit} />;
  return (
    <>
      <Stack>
        {!aboutStays && refusal}
        {stopsFirst && stops}
        {(quote || loading) && <RouteFigures quote={quote} vehicleClass={booking.vehicleClass} />}
        <WhenChoice booking={booking} pricing={pricing} />
        <VehicleChoice booking={booking} quote={quote} loading={loading} />
        {airport && <FlightField {...details.flight} onSubmitEditing={onSubmit} />}
        {noticed && <FareNotices quote={noticed} booking={booking} />}
        <MeetingPoint airport={airport} />
        {!stopsFirst && stops}
        {aboutStays && refusal}
        <PartyOptions booking={booking} />
      </Stack>
      <NoteField {...details.note} />
      <PurposeChoice value={booking.purpose ?? lastQuote?.purpose ?? null} />
    </>
  );
}
