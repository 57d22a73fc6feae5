import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../utils/format';
import { childSeatsText, partyText } from '../../utils/tripDetails';
import { TravellerRows } from '../booking/TravellerRows';
import { Divider, Stack, ValueRow } from '../common';
import { RouteEnds } from '../trip/RouteEnds';

export function TripDetails({ trip }) {
  const { t } = useTranslation();
  const childSeats = childSeatsText(trip.childSeats);
  return (
    <Stack gap="lg">
      <TravellerRows trip={trip} />
      <Divider />
      <RouteEnds from={trip.pickupAddress} stops={trip.stops} to={trip.dropAddress} />
      <Divider />
      <Stack gap="sm">
        <ValueRow label={t('confirm.party')} value={partyText(trip)} />
        {childSeats ? <ValueRow label={t('live.childSeats')} value={childSeats} /> : null}
        {trip.flightNumber ? <ValueRow label={t('trip.flight')} value={trip.flightNumber} /> : null}
        {trip.note ? <ValueRow label={t('trip.note')} value={trip.note} /> : null}
        {trip.card && <ValueRow label={t('live.card')} value={`•••• ${trip.card.last4}`} />}
        <ValueRow strong label={t('trip.fare')} value={formatMoney(trip.quotedFare)} />
      </Stack>
    </Stack>
  );
}
