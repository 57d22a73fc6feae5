import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NEW_CARD_DEADLINE_LEAD } from '#rules/limits.js';
import { after } from '#rules/time.js';
import { formatDateTime } from '../../utils/format';
import { NewCardDialog } from '../booking/NewCardDialog';
import { Notice } from '../common';

/** Says why a coming trip's hold could not be renewed, and lets the rider mend it. */
export function HoldNotice({ trip }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const cause = trip.holdProblem === 'challenged' ? 'challenged' : 'declined';
  const deadline = formatDateTime(after(trip.pickupAt, -NEW_CARD_DEADLINE_LEAD));
  return (
    <>
      {trip.holdProblem === 'unanswered' && (
        <Notice icon={CreditCard} title={t('hold.unanswered.title')}>
          {t('hold.unanswered.body')}
        </Notice>
      )}
      {trip.needsCard && (
        <Notice
          tone="warning"
          title={t(`hold.${cause}.title`)}
          action={{ label: t(`hold.${cause}.remedy`), onPress: () => setChoosing(true) }}
        >
          {t(`hold.${cause}.body`, { deadline })}
        </Notice>
      )}
      {choosing && <NewCardDialog trip={trip} onClose={() => setChoosing(false)} />}
    </>
  );
}
