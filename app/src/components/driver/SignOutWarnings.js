import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useAgenda } from '../../hooks/driver/useAgenda';
import { useAssignedTrips } from '../../hooks/driver/useDriving';
import { useDuty } from '../../store/duty';
import { formatDateTime } from '../../utils/format';
import { Notice } from '../common';

/** What a driver stands to lose by signing out now. */
export function SignOutWarnings() {
  const { t } = useTranslation();
  const count = useDuty((duty) => duty.taps.length);
  const { underWay } = useAssignedTrips();
  const { next } = useAgenda();
  return (
    <>
      {count > 0 && (
        <Notice tone="danger" icon={CloudUpload} title={t('duty.signOut.unsent', { count })}>
          {t('duty.signOut.unsentBody')}
        </Notice>
      )}
      {underWay && (
        <Notice tone="danger" title={t('duty.refused.driver_busy.title')}>
          {t('duty.signOut.underWay')}
        </Notice>
      )}
      {next?.onlineBy && (
        <Notice tone="warning" title={t('duty.signOut.next')}>
          {t('duty.signOut.nextBody', { time: formatDateTime(next.onlineBy) })}
        </Notice>
      )}
    </>
  );
}
