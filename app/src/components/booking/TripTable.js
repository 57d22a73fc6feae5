import { useTranslation } from 'react-i18next';
import { needsTwoCars } from '#rules/party.js';
import { alpineTimeText, childSeatsText, partyText } from '../../utils/tripDetails';
import { Stack, Text, ValueRow } from '../common';

/** The choices of a trip, booked or about to be. `children` are further rows. */
export function TripTable({ trip, children }) {
  const { t } = useTranslation();
  const seats = childSeatsText(trip.childSeats);
  return (
    <Stack gap="sm">
      <ValueRow
        label={t('when.label')}
        value={trip.scheduledFor ? alpineTimeText(trip.scheduledFor) : t('controls.now')}
      />
      <ValueRow
        label={t('options.vehicle')}
        value={t(needsTwoCars(trip) ? 'twoCars.title' : `vehicleClass.${trip.vehicleClass}`)}
      />
      {trip.passenger && <ValueRow label={t('forGuest.label')} value={trip.passenger.name} />}
      <ValueRow label={t('confirm.party')} value={partyText(trip)} />
      {seats ? <ValueRow label={t('childSeats.title')} value={seats} /> : null}
      {trip.flightNumber ? <ValueRow label={t('trip.flight')} value={trip.flightNumber} /> : null}
      {trip.note ? (
        <Text color="textMuted">{t('confirm.note', { note: trip.note.trim() })}</Text>
      ) : null}
      {children}
    </Stack>
  );
}
