import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { delayMinutes, meetsFlight } from '#rules/delays.js';
import { useDelay } from '../../hooks/trip/useIncidents';
import { formatClock } from '../../utils/format';
import { ListRow } from '../common';
import { LandingDialog } from './LandingDialog';

function DelayDialog({ trip, onClose }) {
  const { t } = useTranslation();
  const delay = useDelay(trip.id);
  return (
    <LandingDialog
      trip={trip}
      body={t('lateFlight.riderBody')}
      saving={delay}
      onChoose={(pickup) => delay.mutate(pickup, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

/** The rider says when their flight now lands. */
export function LateFlightRow({ trip }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  if (!meetsFlight(trip)) return null;
  return (
    <>
      <ListRow
        chevron
        icon={PlaneLanding}
        title={t('lateFlight.open')}
        subtitle={
          delayMinutes(trip) > 0
            ? t('lateFlight.moved', {
                from: formatClock(trip.delayedFrom),
                to: formatClock(trip.scheduledFor),
              })
            : t('lateFlight.hint')
        }
        onPress={() => setAsking(true)}
      />
      {asking && <DelayDialog trip={trip} onClose={() => setAsking(false)} />}
    </>
  );
}
