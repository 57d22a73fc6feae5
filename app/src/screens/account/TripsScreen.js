import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canMove } from '#rules/tripStates.js';
import { Button, EmptyState, Notice, Screen } from '../../components/common';
import { CancelTripDialog } from '../../components/trip/CancelTripDialog';
import { TripCard } from '../../components/trip/TripCard';
import { ListTabs } from '../../components/ui/ListTabs';
import { PagedList } from '../../components/ui/PagedList';
import { useTrips } from '../../hooks/trip/useTrips';
import { tripRoute } from '../../navigation/tripRoute';

const TABS = ['upcoming', 'past'];

export function TripsScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('upcoming');
  const [cancellingId, setCancellingId] = useState(null);
  // Both are read at once, so that both are on the phone when the signal goes.
  const lists = { upcoming: useTrips('upcoming'), past: useTrips('past') };
  const cancelling = lists.upcoming.data?.find(({ id }) => id === cancellingId);
  const hasOtherTrips = TABS.some((name) => lists[name].data?.length > 0);

  const open = (trip) =>
    tab === 'past'
      ? navigation.navigate('Receipt', { tripId: trip.id })
      : navigation.navigate(...tripRoute(trip, 'rider'));

  return (
    <Screen quiet scroll={false} title={t('menu.Trips')} leading="close">
      <ListTabs tabs={TABS} texts="trips" value={tab} onChange={setTab} />
      <PagedList
        key={tab}
        query={lists[tab]}
        renderItem={(trip) => (
          <TripCard trip={trip} onPress={() => open(trip)}>
            {trip.closure && !trip.endedAt && (
              <Notice tone="warning">{t('closure.title', { road: trip.closure.name })}</Notice>
            )}
            {trip.needsCard && <Notice tone="warning">{t('trips.needsCard')}</Notice>}
            {canMove(trip.status, 'cancelled') && (
              <Button
                small
                variant="dangerQuiet"
                label={t('trips.cancel')}
                onPress={() => setCancellingId(trip.id)}
              />
            )}
          </TripCard>
        )}
        empty={
          <EmptyState
            icon={Route}
            title={hasOtherTrips ? t(`trips.none.${tab}`) : t('trips.none.atAll')}
            body={t('trips.none.body')}
            action={{ label: t('trips.book'), onPress: () => navigation.popToTop() }}
          />
        }
      />
      <CancelTripDialog
        visible={Boolean(cancelling)}
        trip={cancelling}
        onClose={() => setCancellingId(null)}
      />
    </Screen>
  );
}
