import { useTranslation } from 'react-i18next';
import { formatMinutes, formatMoney } from '../../utils/format';
import { Notice } from '../common';

/** Says why a fare rose, when it was the stays that ran over. */
export function LongerStays({ trip: { fare, stayMin = 0, quotedFare } }) {
  const { t } = useTranslation();
  const stayed = fare.lines.find(({ kind }) => kind === 'stay')?.minutes ?? 0;
  if (stayed <= stayMin) return null;
  return (
    <Notice>
      {t('stops.ranOver', {
        stayed: formatMinutes(stayed),
        booked: formatMinutes(stayMin),
        quote: formatMoney(quotedFare),
      })}
    </Notice>
  );
}
