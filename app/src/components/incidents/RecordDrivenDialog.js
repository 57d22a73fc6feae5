import { useTranslation } from 'react-i18next';
import { useRecordDriven, useUnrecordedRides } from '../../hooks/trip/useIncidents';
import { formatClock, formatDateTime, formatKm, formatMoney } from '../../utils/format';
import {
  Button,
  Dialog,
  ErrorNotice,
  Notice,
  SkeletonCards,
  Stack,
  Text,
  ValueRow,
} from '../common';

function Ride({ trip, ride, onDone }) {
  const { t } = useTranslation();
  const record = useRecordDriven(trip.id);
  const { driverId, driverName, startedAt, completedAt, finished, driven, fare } = ride;
  return (
    <Stack gap="sm">
      <ValueRow label={t('unrecorded.driver')} value={driverName} />
      <ValueRow label={t('unrecorded.started')} value={formatDateTime(startedAt)} />
      {finished && <ValueRow label={t('unrecorded.completed')} value={formatClock(completedAt)} />}
      <ValueRow label={t('unrecorded.quoted')} value={formatKm(trip.distanceKm)} />
      <ValueRow
        label={t('unrecorded.traced')}
        value={driven ? formatKm(driven.distanceKm) : t('unrecorded.noTrace')}
      />
      {!finished && <Notice tone="warning">{t('unrecorded.unfinished')}</Notice>}
      <ErrorNotice error={record.error} />
      <Button
        label={t('unrecorded.confirm', { fare: formatMoney(fare) })}
        loading={record.isPending}
        onPress={() => record.mutate(driverId, { onSuccess: onDone })}
      />
    </Stack>
  );
}

/** A ride that a driver made without signal, on a trip that had ended or changed hands. */
export function RecordDrivenDialog({ trip, onClose }) {
  const { t } = useTranslation();
  const rides = useUnrecordedRides(trip.id);
  return (
    <Dialog visible title={t('unrecorded.title')} onClose={onClose}>
      <Text color="textMuted">
        {t(rides.data?.length === 0 ? 'unrecorded.none' : 'unrecorded.body')}
      </Text>
      {rides.isPending && <SkeletonCards count={1} />}
      <ErrorNotice error={rides.error} onRetry={rides.refetch} />
      {rides.data?.map((ride) => (
        <Ride key={ride.driverId} trip={trip} ride={ride} onDone={onClose} />
      ))}
    </Dialog>
  );
}
