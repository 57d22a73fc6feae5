import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { holdOutcome } from '../../utils/money';
import { RebookBar } from '../booking/RebookBar';
import { Card, EmptyState, ListRow, Notice, Screen } from '../common';
import { RouteEnds } from '../trip/RouteEnds';

/** A trip that somebody else called off: who, why, that it cost nothing, and the way to rebook. */
export function CancelledForRider({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen leading="close" onBack={navigation.popToTop} footer={<RebookBar trip={trip} />}>
      <EmptyState
        icon={CircleX}
        tone="danger"
        title={t(`live.cancelled.by.${trip.cancelledBy}`)}
        body={trip.cancelReason && t('live.cancelled.reason', { reason: trip.cancelReason })}
      />
      <Notice tone="success">{holdOutcome(trip)}</Notice>
      <Card>
        <RouteEnds from={trip.pickupAddress} stops={trip.stops} to={trip.dropAddress} />
      </Card>
      <ListRow
        chevron
        icon={LifeBuoy}
        title={t('live.cancelled.support')}
        onPress={() => navigation.navigate('NewThread', { tripId: trip.id })}
      />
    </Screen>
  );
}
