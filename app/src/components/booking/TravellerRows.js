import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Stack } from '../common';
import { ShareTripDialog } from '../live/ShareTripDialog';

/** For a trip that concerns others too: its passenger's link, and the party's other car. */
export function TravellerRows({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sharing, setSharing] = useState(false);
  const passenger = trip.endedAt ? null : trip.passenger;
  if (!passenger && !trip.pairedTripId) return null;
  return (
    <Stack gap="none">
      {passenger && (
        <ListRow
          chevron
          icon={Share2}
          title={t('forGuest.share', { name: passenger.name })}
          subtitle={t('forGuest.shareHint')}
          onPress={() => setSharing(true)}
        />
      )}
      {trip.pairedTripId && (
        <ListRow
          chevron
          icon={CarFront}
          title={t('twoCars.other')}
          subtitle={t('twoCars.otherHint')}
          // Booked hands over to whichever screen that trip's status calls for.
          onPress={() => navigation.replace('Booked', { tripId: trip.pairedTripId })}
        />
      )}
      {sharing && <ShareTripDialog tripId={trip.id} onClose={() => setSharing(false)} />}
    </Stack>
  );
}
