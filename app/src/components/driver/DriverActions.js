import FileCheck from 'lucide-react-native/icons/file-check';
import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canMove } from '#rules/tripStates.js';
import { openLink } from '../../lib/openLink';
import { Row } from '../common';
import { ChatButton } from '../live/ChatButton';
import { Action } from '../live/TripActions';
import { GiveUpDialog } from './GiveUpDialog';
import { ProofDialog } from './ProofDialog';

export function DriverActions({ trip }) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState(null);
  const phone = trip.rider?.phone;
  const mayCancel = canMove(trip.status, 'cancelled');
  const close = () => setDialog(null);
  // A tablet has no dialler, and the number is on show.
  const call = () => openLink(`tel:${phone}`).catch(() => {});
  return (
    <Row top gap="none">
      {trip.status !== 'scheduled' && (
        <ChatButton trip={trip} as={Action} caption={t('chat.title')} tone="brand" />
      )}
      {phone ? <Action icon={Phone} caption={t('driverTrip.call')} onPress={call} /> : null}
      <Action
        icon={FileCheck}
        caption={t('proof.short')}
        label={t('proof.title')}
        onPress={() => setDialog('proof')}
      />
      {mayCancel && (
        <Action
          icon={X}
          tone="danger"
          caption={t('controls.cancel')}
          label={t('live.cancel')}
          onPress={() => setDialog('cancel')}
        />
      )}
      {dialog === 'proof' && <ProofDialog trip={trip} onClose={close} />}
      {dialog === 'cancel' && mayCancel && <GiveUpDialog trip={trip} onClose={close} />}
    </Row>
  );
}
