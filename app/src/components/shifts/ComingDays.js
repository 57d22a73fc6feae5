import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROTA_DAYS } from '#rules/shifts.js';
import { MINUTE } from '#rules/time.js';
import { useNow } from '../../hooks/common/useNow';
import { shortName } from '../../utils/draft';
import { dateAfter, dateOf, dateText, hoursOf, hoursText, rotaDay } from '../../utils/shifts';
import { Badge, Button, ListRow, Stack, Text } from '../common';
import { Section } from '../ui/Section';
import { DayDialog } from './DayDialog';

const DAYS_A_PAGE = 14;

function DayRow({ day: { date, shifts, kind }, onPress }) {
  const { t } = useTranslation();
  const hours = shifts.map((shift) => hoursText(hoursOf(shift))).join(', ');
  return (
    <ListRow
      chevron
      title={dateText(date)}
      subtitle={kind === 'hours' && `${t('shifts.kind.hours')} · ${shortName(shifts[0].base)}`}
      right={
        kind === 'off' ? (
          <Badge tone="warning" label={t('shifts.kind.off')} />
        ) : (
          <Text color={hours ? 'text' : 'textMuted'}>{hours || t('shifts.free')}</Text>
        )
      }
      onPress={onPress}
    />
  );
}

export function ComingDays({ rota, driverId }) {
  const { t } = useTranslation();
  const today = dateOf(useNow(MINUTE));
  const [count, setCount] = useState(DAYS_A_PAGE);
  const [opened, setOpened] = useState(null);
  const days = Array.from({ length: count }, (_, ahead) => rotaDay(rota, dateAfter(today, ahead)));
  return (
    <>
      <Button
        variant="outline"
        icon={CalendarOff}
        label={t('shifts.takeOff')}
        onPress={() => setOpened({ date: dateAfter(today, 1), kind: 'off' })}
      />
      <Section title={t('shifts.coming')}>
        <Stack gap="none">
          {days.map((day) => (
            <DayRow key={day.date} day={day} onPress={() => setOpened({ date: day.date })} />
          ))}
        </Stack>
        {count < ROTA_DAYS && (
          <Button
            small
            variant="ghost"
            label={t('controls.showMore')}
            onPress={() => setCount(count + DAYS_A_PAGE)}
          />
        )}
      </Section>
      {opened && (
        <DayDialog
          rota={rota}
          driverId={driverId}
          today={today}
          opened={opened}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}
