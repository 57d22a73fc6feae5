import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import { useTrip, useTrips } from '../../hooks/trip/useTrips';
import { formatDateTime } from '../../utils/format';
import { Card, Dialog, ListRow, Stack } from '../common';
import { ShowMore } from '../ui/ShowMore';

/** Lets a message to support name one of the rider's trips, or none. */
export function TripChoice({ value, onChange }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const chosen = useTrip(value).data;
  const past = useTrips('past');
  const trips = [...(useTrips('upcoming').data ?? []), ...(past.data ?? [])];
  if (trips.length === 0 && !value) return null;

  const rowOf = (trip) => ({ title: trip.dropAddress, subtitle: formatDateTime(trip.pickupAt) });
  function choose(tripId) {
    onChange(tripId);
    setChoosing(false);
  }
  return (
    <>
      <Card onPress={() => setChoosing(true)} style={styles.card}>
        <ListRow
          chevron
          icon={Route}
          {...(chosen
            ? rowOf(chosen)
            : { title: t('support.chooseTrip'), subtitle: t('controls.optional') })}
        />
      </Card>
      <Dialog visible={choosing} title={t('support.chooseTrip')} onClose={() => setChoosing(false)}>
        <Stack gap="xs">
          <ListRow title={t('support.noTrip')} onPress={() => choose(null)} />
          {trips.map((trip) => (
            <ListRow key={trip.id} icon={Route} {...rowOf(trip)} onPress={() => choose(trip.id)} />
          ))}
          <ShowMore query={past} />
        </Stack>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
