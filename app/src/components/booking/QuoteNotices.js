import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Moon from 'lucide-react-native/icons/moon';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { priceFare } from '#rules/fares.js';
import { formatDateTime, formatMoney } from '../../utils/format';
import { Chip, ChipRow, ErrorNotice, Notice } from '../common';

const ROUTE_REFUSALS = ['outside_area', 'no_route', 'same_place'];

/** Asking again would not mend a route that was refused, so that leads to the point at fault. */
export function QuoteError({ error, onRetry, onEdit }) {
  const { t } = useTranslation();
  if (!ROUTE_REFUSALS.includes(error?.code))
    return <ErrorNotice error={error} onRetry={error?.code !== 'outing_too_long' && onRetry} />;
  const { end, stop } = error.body;
  const action = end && { label: t('quote.changeRoute'), onPress: () => onEdit(end, stop) };
  return (
    <>
      <Notice tone="danger" action={action}>
        {error.message}
      </Notice>
      {!end && (
        <ChipRow wrap>
          {['pickup', 'drop'].map((one) => (
            <Chip key={one} label={t(`quote.change.${one}`)} onPress={() => onEdit(one)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}

export function NightRate({ quote, vehicleClass }) {
  const { t } = useTranslation();
  if (!quote.night) return null;
  const [atNight, byDay] = [true, false].map((night) =>
    priceFare({ ...quote, vehicleClass, night }),
  );
  return (
    <Notice tone="neutral" icon={Moon}>
      {t('quote.night', { extra: formatMoney(atNight.total - byDay.total) })}
    </Notice>
  );
}

/** Nobody can leave before their flight has landed, or wants to arrive after it has left. */
const USEFUL_TIMES = { land: ['later'], arrive: ['earlier'], leave: ['earlier', 'later'] };

export function NoCarFree({ quote, booking: { vehicleClass, timing }, onChoose }) {
  const { t } = useTranslation();
  const { available, freeAt } = quote.fares[vehicleClass];
  if (available !== false || timing === 'now') return null;
  const times = USEFUL_TIMES[timing].map((side) => freeAt?.[side]).filter(Boolean);
  return (
    <>
      <Notice tone="warning" icon={CalendarClock} title={t('quote.noCar')}>
        {t('quote.noCarBody')}
      </Notice>
      {times.length > 0 && (
        <ChipRow wrap>
          {times.map((time) => (
            <Chip
              key={time}
              label={t('quote.freeAt', { time: formatDateTime(time) })}
              onPress={() => onChoose({ timing: 'leave', time })}
            />
          ))}
        </ChipRow>
      )}
    </>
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
