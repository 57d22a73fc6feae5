import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ourFailure } from '#rules/cancellation.js';
import { MINUTE } from '#rules/time.js';
import { sizes } from '../../constants';
import { useNow } from '../../hooks/common/useNow';
import { formatMoney } from '../../utils/format';
import { alpineTimeText } from '../../utils/tripDetails';
import { IconDisc, Notice, Row, Stack, Text } from '../common';
import { DriverCard } from '../live/DriverCard';

/** What keeps a booking from being simply confirmed, the gravest first, or null. */
function troubleWith(trip, now) {
  if (trip.cutOff) return 'cutOff';
  if (trip.needsCard || ourFailure(trip, now)) return 'attention';
  return trip.standing === 'no_car' ? 'noCar' : null;
}

export function StandingHeading({ trip }) {
  const { t } = useTranslation();
  const trouble = troubleWith(trip, useNow(MINUTE));
  return (
    <Row>
      <IconDisc
        icon={trouble ? TriangleAlert : Check}
        tone={trouble ? 'warning' : 'success'}
        size={sizes.input}
      />
      <Stack gap="none" grow>
        <Text role="heading" variant="screenTitle">
          {t(trouble ? `booked.trouble.${trouble}` : 'booked.title')}
        </Text>
        <Text color="textMuted">
          {alpineTimeText(trip.pickupAt)} · {formatMoney(trip.quotedFare)}
        </Text>
      </Stack>
    </Row>
  );
}

/** The driver once they have confirmed, and until then how far the plan has got. */
export function DriverStanding({ trip: { driver, standing, cutOff } }) {
  const { t } = useTranslation();
  if (cutOff) return null;
  if (driver) {
    return (
      <Stack gap="sm">
        <Text variant="label" color="textMuted">
          {t('booked.driver')}
        </Text>
        <DriverCard driver={driver} />
      </Stack>
    );
  }
  if (standing === 'no_car') return <Notice tone="warning">{t('booked.noCar')}</Notice>;
  return (
    <Text variant="small" color="textMuted">
      {t(standing === 'planned' ? 'booked.planned' : 'booked.whatNext')}
    </Text>
  );
}
