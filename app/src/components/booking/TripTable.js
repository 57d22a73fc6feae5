import { useTranslation } from 'react-i18next';
import { formatDateTime, phoneIsOnAlpineTime } from '../../utils/format';
import { partyText } from '../../utils/tripDetails';
import { Stack, Text, ValueRow } from '../common';

export const pickupTimeText = (instant, t) =>
  phoneIsOnAlpineTime(instant)
    ? formatDateTime(instant)
    : t('when.inAlps', { time: formatDateTime(instant) });

/** The choices of a trip, booked or about to be. `children` are further rows. */
export function TripTable({ trip, children }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <ValueRow
        label={t('when.label')}
        value={trip.scheduledFor ? pickupTimeText(trip.scheduledFor, t) : t('controls.now')}
      />
      <ValueRow label={t('options.vehicle')} value={t(`vehicleClass.${trip.vehicleClass}`)} />
      <ValueRow label={t('confirm.party')} value={partyText(trip)} />
      {trip.flightNumber ? <ValueRow label={t('trip.flight')} value={trip.flightNumber} /> : null}
      {trip.note ? (
        <Text color="textMuted">{t('confirm.note', { note: trip.note.trim() })}</Text>
      ) : null}
      {children}
    </Stack>
  );
}
