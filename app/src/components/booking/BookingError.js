import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '../common';

/** Why Book failed, and the way on from there. */
export function BookingError({ error, payment, onRetry, onMended }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!error) return null;

  if (!error.refused) {
    return (
      <Notice
        tone="danger"
        title={error.message}
        action={{ label: t('controls.retry'), onPress: onRetry }}
      >
        {t('confirm.safeToRetry')}
      </Notice>
    );
  }
  const action = {
    card_declined: {
      label: t('confirm.otherCard'),
      onPress() {
        onMended();
        payment.typeNew();
      },
    },
    // Waiting hands over to whichever screen the trip's status calls for.
    trip_active: {
      label: t('confirm.openTrip'),
      onPress: () => navigation.navigate('Waiting', { tripId: error.body.tripId }),
    },
  }[error.code];
  return action ? (
    <Notice tone="danger" action={action}>
      {error.message}
      {error.code === 'trip_active' && ` ${t('forGuest.instead')}`}
    </Notice>
  ) : (
    <ErrorNotice error={error} />
  );
}
