import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinutes } from '../../utils/format';
import {
  hoursText,
  rotaDay,
  USUAL_HOURS,
  usualHoursOn,
  weekdayName,
  WEEKDAYS,
} from '../../utils/shifts';
import { BottomBar, Button, ErrorNotice, Screen, SwitchRow, Text } from '../common';
import { LeaveGuard } from '../ui/LeaveGuard';
import { BaseRow } from './BaseRow';
import { HoursField, isTooLong } from './HoursField';
import { LeftOutNotice } from './LeftOutNotice';
import { WeekdayChoice } from './WeekdayChoice';

/** A day that is switched off keeps its hours, in case it is switched on again. */
function draftOf({ week, shifts }) {
  const days = week?.days ?? [];
  const hoursFor = (weekday) =>
    days.find((day) => day.weekday === weekday) ?? days[0] ?? USUAL_HOURS;
  return {
    base: week?.base ?? shifts[0]?.base ?? null,
    chosen: days.map(({ weekday }) => weekday),
    varies: new Set(days.map(hoursText)).size > 1,
    common: hoursFor(null),
    own: Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, hoursFor(weekday)])),
  };
}

const daysOf = ({ chosen, varies, common, own }) =>
  WEEKDAYS.filter((weekday) => chosen.includes(weekday)).map((weekday) => ({
    ...(varies ? own[weekday] : common),
    weekday,
  }));

export function WeekEditor({ rota, driverId, name, save }) {
  const { t } = useTranslation();
  const [saved] = useState(() => draftOf(rota));
  const [draft, setDraft] = useState(saved);
  const edit = (change) => setDraft({ ...draft, ...change });
  const { base, chosen, varies, common, own } = draft;
  const { limits, week } = rota;
  const days = daysOf(draft);
  const complete = base && (days.length > 0 || week) && !days.some((day) => isTooLong(day, limits));

  const toggle = (weekday) =>
    edit({ chosen: WEEKDAYS.filter((day) => chosen.includes(day) !== (day === weekday)) });
  const setCommon = (hours) =>
    edit({ common: hours, own: Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, hours])) });
  const hoursOn = (date) =>
    rotaDay(rota, date).kind === 'usual' ? usualHoursOn(days, date) : undefined;

  return (
    <Screen
      title={t('shifts.week')}
      subtitle={name}
      footer={
        <BottomBar
          above={
            <>
              {draft !== saved && <LeftOutNotice driverId={driverId} hoursOn={hoursOn} />}
              <ErrorNotice error={save.error} />
            </>
          }
        >
          <Button
            label={t('controls.save')}
            disabled={!complete}
            loading={save.isPending}
            onPress={() => save.mutate({ base, days })}
          />
        </BottomBar>
      }
    >
      <BaseRow base={base} onChange={(point) => edit({ base: point })} />
      <WeekdayChoice chosen={chosen} onToggle={toggle} />
      {varies ? (
        days.map(({ weekday, ...hours }) => (
          <HoursField
            key={weekday}
            label={weekdayName(weekday, 'long')}
            hours={hours}
            limits={limits}
            onChange={(changed) => edit({ own: { ...own, [weekday]: changed } })}
          />
        ))
      ) : (
        <HoursField label={t('shifts.hours')} hours={common} limits={limits} onChange={setCommon} />
      )}
      <SwitchRow
        label={t('shifts.varies')}
        value={varies}
        onChange={(value) => edit({ varies: value })}
      />
      <Text variant="small" color="textMuted">
        {t('shifts.limits', {
          driving: formatMinutes(limits.maxDrivingMin),
          rest: formatMinutes(limits.restMin),
        })}
      </Text>
      <LeaveGuard when={draft !== saved && !save.isSuccess} />
    </Screen>
  );
}
