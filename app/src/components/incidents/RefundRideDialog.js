import { useTranslation } from 'react-i18next';
import { RefundDialog } from '../operator/RefundDialog';

/** The whole sum and the reason are filled in, so that one tap refunds a ride that its trace contradicts. */
export function RefundRideDialog({ trip, onClose }) {
  const { t } = useTranslation();
  return <RefundDialog trip={trip} reason={t('unrecorded.contradicted')} onClose={onClose} />;
}
