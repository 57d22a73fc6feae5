import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../utils/format';
import { ErrorNotice, Notice } from '../common';

const ROUTE_REFUSALS = ['outside_area', 'no_route', 'same_place'];

/** Asking again would not mend a route that was refused, so that leads back to the search. */
export function QuoteError({ error, onRetry, onEdit }) {
  const { t } = useTranslation();
  if (!ROUTE_REFUSALS.includes(error?.code)) return <ErrorNotice error={error} onRetry={onRetry} />;
  const onPress = () => onEdit(error.body.end === 'pickup' ? 'pickup' : 'drop');
  return (
    <Notice tone="danger" action={{ label: t('quote.changeRoute'), onPress }}>
      {error.message}
    </Notice>
  );
}

export const RouteNotices = ({ quote }) =>
  quote.notices.map(({ kind, message }) => (
    <Notice key={message} tone={kind === 'closure' ? 'warning' : 'brand'}>
      {message}
    </Notice>
  ));

export function NoDriverNear({ quote, vehicleClass, onSchedule }) {
  const { t } = useTranslation();
  if (quote.scheduledFor || quote.fares[vehicleClass].waitMin !== null) return null;
  return (
    <Notice
      tone="warning"
      icon={CalendarClock}
      title={t('quote.noDriver')}
      action={{ label: t('quote.scheduleInstead'), onPress: onSchedule }}
    >
      {t('quote.noDriverBody')}
    </Notice>
  );
}

export function MeetingPoint({ airport }) {
  const { t } = useTranslation();
  if (airport?.end !== 'pickup') return null;
  return (
    <Notice icon={Signpost} title={t('quote.meetingPoint')}>
      {airport.meetingPoint}
    </Notice>
  );
}

export function PriceChange({ from, to }) {
  const { t } = useTranslation();
  if (from === to) return null;
  return (
    <Notice tone="warning" title={t('quote.priceChanged')}>
      {t('quote.priceChangedBody', { from: formatMoney(from), to: formatMoney(to) })}
    </Notice>
  );
}

export function OfflineNotice() {
  const { t } = useTranslation();
  return <Notice tone="neutral">{t('quote.offline')}</Notice>;
}
