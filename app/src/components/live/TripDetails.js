import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../utils/format';
import { partyText } from '../../utils/tripDetails';
import { Divider, Stack, ValueRow } from '../common';
import { RouteEnds } from '../trip/RouteEnds';

export function TripDetails({ trip }) {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      <Divider />
      <RouteEnds from={trip.pickupAddress} to={trip.dropAddress} />
      <Divider />
      <Stack gap="sm">
        <ValueRow label={t('confirm.party')} value={partyText(trip)} />
        {trip.flightNumber ? <ValueRow label={t('trip.flight')} value={trip.flightNumber} /> : null}
        {trip.note ? <ValueRow label={t('trip.note')} value={trip.note} /> : null}
        {trip.card && <ValueRow label={t('live.card')} value={`•••• ${trip.card.last4}`} />}
        <ValueRow strong label={t('trip.fare')} value={formatMoney(trip.quotedFare)} />
      </Stack>
    </Stack>
  );
}
