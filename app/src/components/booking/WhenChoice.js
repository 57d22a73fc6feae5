import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import { useTranslation } from 'react-i18next';
import { MAX_SCHEDULE_LEAD } from '#rules/limits.js';
import { after, HOUR, MINUTE } from '#rules/time.js';
import { serverNow } from '../../lib/serverClock';
import { updateDraft } from '../../store/bookingDraft';
import { roundUpTime, scheduledSoon } from '../../utils/draft';
import { formatDateTime, formatMinutes } from '../../utils/format';
import { Notice, Segmented, Stack, SwitchRow } from '../common';
import { DateTimeField } from './DateTimeField';

/** A date and time field whose calendar offers only the days that can be booked. */
export function ScheduleField(props) {
  const now = serverNow();
  return <DateTimeField earliest={now} latest={now + MAX_SCHEDULE_LEAD} {...props} />;
}

function ProposedPickup({ quote }) {
  const { t } = useTranslation();
  const margins = quote.margins.map(({ kind, minutes }) =>
    t(`when.margin.${kind}`, { time: formatMinutes(minutes) }),
  );
  const drive = t('when.drive', { time: formatMinutes(quote.durationMin) });
  return (
    <Notice tone="success" title={t('when.proposed', { time: formatDateTime(quote.pickupAt) })}>
      {[drive, ...margins].join(' + ')}
      {margins.length > 0 && `. ${t('when.marginIsFree')}`}
    </Notice>
  );
}

/** Switching between the two kinds of time keeps the trip at about the same hour. */
function switchTiming(byArrival, { time }, quote, lastQuote) {
  if (!byArrival) return { timing: 'leave', time: quote?.pickupAt ?? time };
  // The quote for this time may still be on its way, and the one before knows the drive too.
  const arrival = time && lastQuote && after(time, lastQuote.durationMin * MINUTE + HOUR);
  return { timing: 'arrive', time: arrival ? roundUpTime(arrival) : time };
}

export function WhenChoice({ booking, quote, lastQuote, error }) {
  const { t } = useTranslation();
  const scheduled = booking.timing !== 'now';
  const byArrival = booking.timing === 'arrive';

  function choose(later) {
    if (later !== scheduled) updateDraft(later ? scheduledSoon(serverNow()) : { timing: 'now' });
  }

  return (
    <Stack gap="sm">
      <Segmented
        label={t('when.label')}
        value={scheduled}
        options={[
          { value: false, label: t('controls.now') },
          { value: true, label: t('when.schedule') },
        ]}
        onChange={choose}
      />
      {scheduled && (
        <ScheduleField
          label={t(byArrival ? 'when.arrive' : 'when.leave')}
          value={booking.time}
          error={error}
          onChange={(time) => updateDraft({ time })}
        />
      )}
      {byArrival && quote && <ProposedPickup quote={quote} />}
      {scheduled && (byArrival || lastQuote?.airport?.end === 'drop') && (
        <SwitchRow
          icon={PlaneTakeoff}
          label={t('when.byArrival')}
          hint={!byArrival && t('when.byArrivalHint')}
          value={byArrival}
          onChange={(on) => updateDraft(switchTiming(on, booking, quote, lastQuote))}
        />
      )}
    </Stack>
  );
}
