import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { useBooking, useHere } from '../../hooks/booking/useBooking';
import { useDraft } from '../../store/bookingDraft';
import { Notice } from '../common';

/** Why the pickup is empty or in doubt, until the rider has chosen one. */
export function LocationNotice({ style }) {
  const { t } = useTranslation();
  const { status, place } = useHere();
  const { pickup } = useBooking();
  const chosen = useDraft((draft) => Boolean(draft.pickup));
  if (chosen || status === 'locating' || (place && !place.rough)) return null;
  return (
    <Notice tone="warning" icon={LocateOff} style={style}>
      {t(`home.location.${status}`)} {t(pickup ? 'home.checkPickup' : 'home.typePickup')}
    </Notice>
  );
}
