import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/common';
import { TripCard } from '../../components/trip/TripCard';
import { PagedList } from '../../components/ui/PagedList';
import { useRiddenTrips } from '../../hooks/trip/useRiddenTrips';

export function RiddenTripsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen quiet scroll={false} title={t('trips.ridden.title')} leading="close">
      <PagedList
        query={useRiddenTrips()}
        renderItem={(trip) => (
          <TripCard
            trip={trip}
            onPress={() => navigation.navigate('Receipt', { tripId: trip.id })}
          />
        )}
        empty={
          <EmptyState icon={Route} title={t('trips.none.past')} body={t('trips.ridden.none')} />
        }
      />
    </Screen>
  );
}
