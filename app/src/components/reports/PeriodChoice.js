import { useTranslation } from 'react-i18next';
import { inAlps } from '#rules/time.js';
import { serverNow } from '../../lib/serverClock';
import { formatCalendarDate } from '../../utils/format';
import { ClockInput } from '../booking/ClockInput';
import { Chip, ChipRow, Row, Stack } from '../common';

function wholeOf(unit, back = 0) {
  const day = inAlps(serverNow()).minus({ [unit]: back });
  return { from: day.startOf(unit).toISODate(), to: day.endOf(unit).toISODate() };
}

export const usualPeriods = () => ({
  thisMonth: wholeOf('month'),
  lastMonth: wholeOf('month', 1),
  thisWeek: wholeOf('week'),
  thisYear: wholeOf('year'),
});

/** Two Alpine dates, both included. Moving one past the other takes the other along. */
export function PeriodChoice({ period: { from, to }, onChange }) {
  const { t } = useTranslation();
  const day = (value) => ({ mode: 'date', value, text: formatCalendarDate(`${value}T12:00Z`) });
  return (
    <Stack gap="sm">
      <ChipRow>
        {Object.entries(usualPeriods()).map(([name, usual]) => (
          <Chip
            key={name}
            label={t(`reports.period.${name}`)}
            selected={usual.from === from && usual.to === to}
            onPress={() => onChange(usual)}
          />
        ))}
      </ChipRow>
      <Row gap="sm" wrap>
        <ClockInput
          {...day(from)}
          label={t('reports.from')}
          onChange={(date) => onChange({ from: date, to: date > to ? date : to })}
        />
        <ClockInput
          {...day(to)}
          label={t('reports.to')}
          onChange={(date) => onChange({ from: date < from ? date : from, to: date })}
        />
      </Row>
    </Stack>
  );
}
