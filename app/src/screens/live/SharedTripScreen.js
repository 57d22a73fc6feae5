import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { EmptyState, Logo, QueryState, Screen } from '../../components/common';
import { Arrival } from '../../components/live/Arrival';
import { DriverCard } from '../../components/live/DriverCard';
import { TripFrame } from '../../components/live/TripFrame';
import { sizes } from '../../constants';
import { useSharedTrip } from '../../hooks/live/useDriverPosition';

function Watching({ trip }) {
  const { t } = useTranslation();
  const { status, goal, vehicle } = trip;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <TripFrame
        status={status}
        label={t(`status.${status}`)}
        position={trip}
        goal={goal}
        leading={<Logo size={sizes.touch} />}
      >
        <Arrival shared status={status} position={trip} />
        {vehicle && <DriverCard driver={trip} />}
      </TripFrame>
    </GestureHandlerRootView>
  );
}

/** What a link from "Share my trip" opens: the car and its ETA, with no account and no navigator. */
export function SharedTripScreen({ token }) {
  const { t } = useTranslation();
  const query = useSharedTrip(token);
  if (query.data && !query.hasEnded) return <Watching trip={query.data} />;
  return (
    <Screen leading={null} title={t('appName')}>
      {query.hasEnded ? (
        <EmptyState icon={Flag} title={t('share.ended.title')} body={t('share.ended.body')} />
      ) : (
        <QueryState query={{ ...query, isError: Boolean(query.error) }} />
      )}
    </Screen>
  );
}
