import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime, formatMoney } from '../../utils/format';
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

/** What renewing a quote has changed since the rider first saw it here, and any sum still owed. */
export function NewTermsNotices({ quote, vehicleClass }) {
  const { t } = useTranslation();
  const [first, setFirst] = useState(quote);
  if (quote && !first) setFirst(quote);
  if (!quote) return null;

  function change(texts, word) {
    const [from, to] = [first ?? quote, quote].map(word);
    return (
      from !== to && (
        <Notice tone="warning" title={t(`quote.${texts}`)}>
          {t(`quote.${texts}Body`, { from, to })}
        </Notice>
      )
    );
  }
  return (
    <>
      {change('priceChanged', ({ fares }) => formatMoney(fares[vehicleClass].total))}
      {change('timeChanged', ({ scheduledFor }) => scheduledFor && formatDateTime(scheduledFor))}
      {quote.owed > 0 && (
        <Notice tone="warning">{t('confirm.owed', { sum: formatMoney(quote.owed) })}</Notice>
      )}
    </>
  );
}

export function OfflineNotice() {
  const { t } = useTranslation();
  return <Notice tone="neutral">{t('quote.offline')}</Notice>;
}
