import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import { useTranslation } from 'react-i18next';
import { MINUTE, msBetween } from '#rules/time.js';
import { useNow } from '../../hooks/common/useNow';
import { formatClock, formatDateTime } from '../../utils/format';
import { Notice } from '../common';
import { ClosureNotice } from '../incidents/ClosureNotice';
import { NoShowButton } from '../incidents/NoShowButton';
import { WaitingClock } from '../incidents/WaitingClock';

/** The server puts a trip back to `scheduled` when its driver should not carry on. */
function adviceOn({ status, leaveAt }, now) {
  if (['driver_en_route', 'arrived'].includes(status)) return 'carryOn';
  return leaveAt && msBetween(now, leaveAt) > 0 ? 'hold' : 'moved';
}

function DelayNotice({ trip }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  if (!trip.delayedFrom || trip.startedAt) return null;
  const advice = adviceOn(trip, now);
  return (
    <Notice tone="warning" icon={PlaneLanding} title={t(`driverTrip.delay.${advice}`)}>
      {t('driverTrip.delay.body', {
        time: formatDateTime(trip.pickupAt),
        before: formatClock(trip.delayedFrom),
      })}
    </Notice>
  );
}

/** What has gone wrong with a trip, and what its driver should do about it. */
export function TripNotices({ trip }) {
  const { t } = useTranslation();
  if (trip.stray) {
    return (
      <Notice tone="warning" title={t('driverTrip.stray.title')}>
        {t('driverTrip.stray.body')}
      </Notice>
    );
  }
  return (
    <>
      <ClosureNotice trip={trip} />
      <DelayNotice trip={trip} />
      {trip.awayAtArrival && (
        <Notice tone="warning" icon={MapPinOff} title={t('driverTrip.away.title')}>
          {t('driverTrip.away.body')}
        </Notice>
      )}
      <WaitingClock trip={trip} />
      <NoShowButton trip={trip} />
    </>
  );
}
