import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants';
import { dayOfWeek, totalsByDay } from '../../utils/driving';
import { formatDateTime, formatMoney } from '../../utils/format';
import { Card, Divider, Row, Stack, Text } from '../common';
import { EarnedRow } from './EarnedRow';

const BAR_HEIGHT = 72;
const EMPTY_BAR = 4;

/** The list under it says the same in words. */
function DayBars({ week }) {
  const totals = totalsByDay(week);
  const best = Math.max(1, ...totals);
  return (
    <Row aria-hidden gap="sm" style={styles.bars}>
      {totals.map((total, day) => (
        <Stack key={day} gap="xs" grow>
          <View
            style={[
              styles.bar,
              total > 0 && styles.earned,
              { height: EMPTY_BAR + (BAR_HEIGHT * total) / best },
            ]}
          />
          <Text variant="caption" color="textMuted" center>
            {dayOfWeek(week.startsOn, day).toLocaleString({ weekday: 'narrow' })}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

export function WeekCard({ week, current }) {
  const { t } = useTranslation();
  const [from, to] = [0, 6].map((day) => dayOfWeek(week.startsOn, day));
  const dates = `${from.toFormat('d MMM')} – ${to.toFormat('d MMM yyyy')}`;
  return (
    <Card>
      <Stack gap="none">
        <Text role="heading" aria-level={2} variant="label" color="textMuted">
          {current ? t('earnings.thisWeek') : dates}
        </Text>
        <Row spread wrap gap="sm">
          <Text variant={current ? 'display' : 'title'}>{formatMoney(week.total)}</Text>
          <Text color="textMuted">{t('earnings.trips', { count: week.trips.length })}</Text>
        </Row>
      </Stack>
      <DayBars week={week} />
      <Divider />
      {week.trips.map((trip) => (
        <EarnedRow key={trip.id} trip={trip} when={formatDateTime(trip.completedAt)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end' },
  bar: { borderRadius: radius.sm, backgroundColor: colors.hairline },
  earned: { backgroundColor: colors.brand },
});
