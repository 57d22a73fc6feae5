import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fromAlpineClock, inAlps } from '#rules/time.js';
import { spacing } from '../../constants';
import { wordProblem } from '../../hooks/common/useZodForm';
import { serverNow } from '../../lib/serverClock';
import { formatDay, phoneIsOnAlpineTime } from '../../utils/format';
import { Row, Stack, Text } from '../common';
import { ClockInput } from './ClockInput';

function wallClock(instant) {
  const alpine = inAlps(instant);
  return { date: alpine.toISODate(), time: alpine.toFormat('HH:mm') };
}

function instantOf({ date, time }) {
  const [year, month, day, hour, minute] = `${date} ${time}`.split(/\D/).map(Number);
  return fromAlpineClock({ year, month, day, hour, minute })?.toISOString() ?? null;
}

const onThePhone = (instant) => inAlps(instant).toLocal().toFormat('HH:mm');

/**
 * A day and a time on Alpine clocks, wherever the phone is. `onChange` gives an ISO instant, or
 * null for a time that the spring change skips. `earliest` and `latest` bound the calendar.
 */
export function DateTimeField({ label, value, onChange, error, earliest, latest }) {
  const { t } = useTranslation();
  const [lastPicked, setLastPicked] = useState(null);
  const clock = !value && lastPicked ? lastPicked : wallClock(value ?? serverNow());
  const problem = !value && lastPicked ? wordProblem('skipped_time') : error;

  function pick(part) {
    setLastPicked({ ...clock, ...part });
    onChange(instantOf({ ...clock, ...part }));
  }

  return (
    <Stack gap="xs">
      <Text variant="smallStrong" color="textMuted" style={styles.aside}>
        {label}
      </Text>
      <Row gap="sm" wrap>
        <ClockInput
          mode="date"
          label={t('when.dayOf', { label })}
          text={formatDay(instantOf({ ...clock, time: '12:00' }))}
          value={clock.date}
          min={earliest && wallClock(earliest).date}
          max={latest && wallClock(latest).date}
          invalid={Boolean(problem)}
          onChange={(date) => pick({ date })}
        />
        <ClockInput
          mode="time"
          label={t('when.timeOf', { label })}
          text={clock.time}
          value={clock.time}
          invalid={Boolean(problem)}
          onChange={(time) => pick({ time })}
        />
      </Row>
      {problem ? (
        <Text role="alert" variant="small" color="dangerText" style={styles.aside}>
          {problem}
        </Text>
      ) : null}
      {value && !phoneIsOnAlpineTime(value) ? (
        <Text variant="small" color="textMuted" style={styles.aside}>
          {t('when.otherZone', { time: onThePhone(value) })}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ aside: { paddingHorizontal: spacing.xs } });
