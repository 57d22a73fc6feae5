import { useTranslation } from 'react-i18next';
import { delayMinutes } from '#rules/delays.js';
import { useFlightDelay, useTripsOnFlight } from '../../hooks/trip/useIncidents';
import { formatMinutes } from '../../utils/format';
import { Badge, Button, ErrorNotice, Stack, Text } from '../common';
import { LandingDialog } from './LandingDialog';
import { TripLine } from './TripLine';

/** The operator enters a delay once, for every trip that meets the flight. */
export function FlightDelayDialog({ trip, onClose }) {
  const { t } = useTranslation();
  const onFlight = useTripsOnFlight(trip.id);
  const delay = useFlightDelay(trip.id);
  const moveAll = (scheduledFor) =>
    delay.mutate(
      delayMinutes({ delayedFrom: trip.delayedFrom ?? trip.scheduledFor, scheduledFor }),
      { onSuccess: onClose },
    );
  const reportedMin = delayMinutes(trip);
  return (
    <LandingDialog
      trip={trip}
      body={t('lateFlight.operatorBody')}
      saving={delay}
      onChoose={moveAll}
      onClose={onClose}
    >
      <ErrorNotice error={onFlight.error} onRetry={onFlight.refetch} />
      {onFlight.data && (
        <Stack gap="sm">
          <Text variant="label" color="textMuted">
            {t('lateFlight.trips', { count: onFlight.data.length })}
          </Text>
          {onFlight.data.map((other) => (
            <TripLine key={other.id} trip={other}>
              {delayMinutes(other) > 0 && (
                <Badge tone="warning" label={`+${formatMinutes(delayMinutes(other))}`} />
              )}
            </TripLine>
          ))}
        </Stack>
      )}
      {onFlight.data?.some((other) => delayMinutes(other) < reportedMin) && (
        <Button
          label={t('lateFlight.moveAll', { duration: formatMinutes(reportedMin) })}
          disabled={delay.isPending}
          onPress={() => moveAll(trip.scheduledFor)}
        />
      )}
    </LandingDialog>
  );
}
