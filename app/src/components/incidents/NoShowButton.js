import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { riderCancellationFee } from '#rules/cancellation.js';
import { useNoShow } from '../../hooks/trip/useIncidents';
import { useWaiting } from '../../hooks/trip/useWaiting';
import { useUser } from '../../store/session';
import { formatMoney } from '../../utils/format';
import { Button, ConfirmDialog } from '../common';

function NoShowDialog({ trip, now, onClose }) {
  const { t } = useTranslation();
  const declare = useNoShow(trip.id);
  const fee = riderCancellationFee(trip, now).amount;
  return (
    <ConfirmDialog
      visible
      danger
      title={t('noShow.title')}
      body={t(fee > 0 ? 'noShow.body' : 'noShow.bodyFree', { fee: formatMoney(fee) })}
      confirmLabel={t('noShow.confirm')}
      cancelLabel={t('noShow.wait')}
      loading={declare.isPending}
      error={declare.error}
      onConfirm={() => declare.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

/** It shows once the wait is over. An operator may vouch for a car whose position is wrong. */
export function NoShowButton({ trip }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const judged = useUser().role === 'operator' ? { ...trip, awayAtArrival: false } : trip;
  const waiting = useWaiting(judged);
  if (!waiting?.over) return null;
  return (
    <>
      <Button
        small
        variant="dangerOutline"
        icon={UserX}
        label={t('noShow.open')}
        onPress={() => setAsking(true)}
      />
      {asking && <NoShowDialog trip={judged} now={waiting.now} onClose={() => setAsking(false)} />}
    </>
  );
}
