import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { useBookAgain } from '../../hooks/useBookAgain';
import { BottomBar, Button, Card, EmptyState, Notice, Screen } from '../common';
import { RouteEnds } from '../ride/RouteEnds';

/** A trip that somebody else called off: who, why, that it cost nothing, and the way to rebook. */
export function CancelledForRider({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookAgain = useBookAgain();
  function rebook() {
    navigation.popToTop();
    bookAgain(trip, { confirm: true });
  }
  return (
    <Screen
      leading="close"
      onBack={navigation.popToTop}
      footer={
        <BottomBar>
          <Button sheen label={t('live.cancelled.bookAgain')} onPress={rebook} />
          <Button
            variant="ghost"
            label={t('live.cancelled.support')}
            onPress={() => navigation.navigate('NewThread', { tripId: trip.id })}
          />
        </BottomBar>
      }
    >
      <EmptyState
        icon={CircleX}
        tone="danger"
        title={t(`live.cancelled.by.${trip.cancelledBy}`)}
        body={trip.cancelReason && t('live.cancelled.reason', { reason: trip.cancelReason })}
      />
      <Notice tone="success">{t('live.cancelled.free')}</Notice>
      <Card>
        <RouteEnds from={trip.pickupAddress} to={trip.dropAddress} />
      </Card>
    </Screen>
  );
}
