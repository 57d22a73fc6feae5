import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { travellerOf } from '#rules/party.js';
import { openLink } from '../../lib/openLink';
import { Row } from '../common';
import { ChatButton } from '../live/ChatButton';
import { Action } from '../live/TripActions';
import { GiveUp } from './GiveUp';
import { ProofDialog } from './ProofDialog';

export function DriverActions({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [proving, setProving] = useState(false);
  const phone = travellerOf(trip)?.phone;
  // A tablet has no dialler, and the number is on show.
  const call = () => openLink(`tel:${phone}`).catch(() => {});
  return (
    <Row top gap="none">
      {trip.status !== 'scheduled' && !trip.stray && (
        <ChatButton trip={trip} as={Action} caption={t('driverTrip.chat')} tone="brand" />
      )}
      {phone ? <Action icon={Phone} caption={t('driverTrip.call')} onPress={call} /> : null}
      <Action
        icon={FileCheck}
        caption={t('proof.short')}
        label={t('proof.title')}
        onPress={() => setProving(true)}
      />
      <Action
        icon={LifeBuoy}
        caption={t('driverTrip.support')}
        onPress={() => navigation.navigate('NewThread', { tripId: trip.id })}
      />
      <GiveUp trip={trip} />
      {proving && <ProofDialog trip={trip} onClose={() => setProving(false)} />}
    </Row>
  );
}
