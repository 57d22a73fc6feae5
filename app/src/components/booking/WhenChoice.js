import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import { useTranslation } from 'react-i18next';
import { exitMinutes } from '#rules/flights.js';
import { MAX_SCHEDULE_LEAD } from '#rules/limits.js';
import { bookedMinutes } from '#rules/stops.js';
import { after, HOUR, MINUTE } from '#rules/time.js';
import { serverNow } from '../../lib/serverClock';
import { updateDraft } from '../../store/bookingDraft';
import {
  byLanding,
  byPickup,
  pickupTimeOf,
  roundUpTime,
  scheduledSoon,
} from '../../utils/draftTime';
import { formatDateTime, formatMinutes } from '../../utils/format';
import { Chip, ChipRow, Notice, Segmented, Stack, SwitchRow } from '../common';
import { DateTimeField } from './DateTimeField';

/** A date and time field whose calendar offers only the days that can be booked. */
export function ScheduleField(props) {
  const now = serverNow();
  return <DateTimeField earliest={now} latest={now + MAX_SCHEDULE_LEAD} {...props} />;
}

function ProposedPickup({ at, children }) {
  const { t } = useTranslation();
  return (
    <Notice tone="success" title={t('when.proposed', { time: formatDateTime(at) })}>
      {children}
    </Notice>
  );
}

function BeforeArrival({ quote }) {
  const { t } = useTranslation();
  const parts = [
    { kind: 'drive', minutes: quote.durationMin },
    { kind: 'stays', minutes: quote.stayMin },
    ...quote.margins,
  ].filter(({ minutes }) => minutes > 0);
  const price = quote.night ? 'when.atNight' : quote.margins.length > 0 && 'when.marginIsFree';
  return (
    <ProposedPickup at={quote.pickupAt}>
      {parts
        .map(({ kind, minutes }) => t(`when.margin.${kind}`, { time: formatMinutes(minutes) }))
        .join(' + ')}
      {price && `. ${t(price)}`}
    </ProposedPickup>
  );
}

function AfterLanding({ booking }) {
  const { t } = useTranslation();
  const slowest = booking.skis ? 'skis' : booking.luggage > 0 ? 'bags' : 'walk';
  return (
    <ProposedPickup at={pickupTimeOf(booking)}>
      {t(`when.exit.${slowest}`, { time: formatMinutes(exitMinutes(booking)) })}
    </ProposedPickup>
  );
}

/** Switching between the kinds of time keeps the trip at about the same hour. */
function FlightSwitch({ booking, quote, lastQuote }) {
  const { t } = useTranslation();
  const { timing, time } = booking;
  const end = { land: 'pickup', arrive: 'drop' }[timing] ?? lastQuote?.airport?.end;
  if (!end) return null;

  function switched(byFlight) {
    if (!byFlight) return quote ? { timing: 'leave', time: quote.pickupAt } : byPickup(booking);
    if (end === 'pickup') return byLanding(booking);
    // The quote for this time may still be on its way, and the one before knows the drive too.
    const spare = bookedMinutes(lastQuote) * MINUTE + HOUR;
    return { timing: 'arrive', time: time && roundUpTime(after(time, spare)) };
  }

  return (
    <SwitchRow
      icon={end === 'pickup' ? PlaneLanding : PlaneTakeoff}
      label={t('when.byFlight')}
      hint={timing === 'leave' && t(`when.byFlightHint.${end}`)}
      value={timing !== 'leave'}
      onChange={(byFlight) => updateDraft(switched(byFlight))}
    />
  );
}

/** `pricing` is a `useDraftQuote`. A trip that is being changed stays a scheduled one. */
export function WhenChoice({ booking, pricing: { quote, lastQuote, timeError, earliestArrival } }) {
  const { t } = useTranslation();
  const { timing, time } = booking;
  const scheduled = timing !== 'now';

  function choose(later) {
    if (later !== scheduled)
      updateDraft(later ? scheduledSoon(serverNow(), booking) : { timing: 'now' });
  }

  return (
    <Stack gap="sm">
      {!booking.changing && (
        <Segmented
          label={t('when.label')}
          value={scheduled}
          options={[
            { value: false, label: t('controls.now') },
            { value: true, label: t('when.schedule') },
          ]}
          onChange={choose}
        />
      )}
      {scheduled && (
        <ScheduleField
          label={t(`when.${timing}`)}
          value={time}
          error={timeError}
          onChange={(picked) => updateDraft({ time: picked })}
        />
      )}
      {earliestArrival && (
        <ChipRow wrap>
          <Chip
            label={t('when.earliest', { time: formatDateTime(earliestArrival) })}
            onPress={() => updateDraft({ time: earliestArrival })}
          />
        </ChipRow>
      )}
      {timing === 'arrive' && quote && <BeforeArrival quote={quote} />}
      {timing === 'land' && !timeError && <AfterLanding booking={booking} />}
      {scheduled && <FlightSwitch booking={booking} quote={quote} lastQuote={lastQuote} />}
    </Stack>
  );
}
