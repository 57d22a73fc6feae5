import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayChange } from '../../hooks/driver/useShifts';
import {
  dateText,
  hoursOf,
  hoursText,
  rotaDay,
  USUAL_HOURS,
  usualHoursOn,
} from '../../utils/shifts';
import { ClockInput } from '../booking/ClockInput';
import { ConfirmDialog, Row, Segmented, Stack, Text } from '../common';
import { BaseRow } from './BaseRow';
import { HoursField, isTooLong } from './HoursField';
import { LeftOutNotice } from './LeftOutNotice';

const KINDS = ['off', 'hours', 'usual'];

/** Whoever opens a usual day wants it otherwise: off if it is worked, and worked if it is not. */
function draftOf(rota, date, wanted) {
  const {
    shifts: [shift],
    kind,
  } = rotaDay(rota, date);
  const likely = { usual: shift ? 'off' : 'hours', off: 'usual', hours: 'hours' };
  const { from, to } = shift ? hoursOf(shift) : (rota.week?.days[0] ?? USUAL_HOURS);
  const base = (shift ?? rota.week ?? rota.shifts[0])?.base;
  return { date, until: date, kind: wanted ?? likely[kind], from, to, base };
}

function Dates({ draft: { date, until }, today, onChange }) {
  const { t } = useTranslation();
  const moveFirst = (first) =>
    onChange({ date: first, until: until === date || until < first ? first : until });
  return (
    <Stack gap="xs">
      <Text variant="smallStrong" color="textMuted">
        {t('shifts.dates')}
      </Text>
      <Row wrap gap="sm">
        <ClockInput
          mode="date"
          label={t('shifts.firstDay')}
          text={dateText(date)}
          value={date}
          min={today}
          onChange={moveFirst}
        />
        <ClockInput
          mode="date"
          label={t('shifts.lastDay')}
          text={dateText(until)}
          value={until}
          min={date}
          onChange={(last) => onChange({ until: last })}
        />
      </Row>
    </Stack>
  );
}

/** An exception to the usual week, for one day or a run of them. */
export function DayDialog({ rota, driverId, today, opened, onClose }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(() => draftOf(rota, opened.date, opened.kind));
  const edit = (change) => setDraft({ ...draft, ...change });
  const save = useDayChange(driverId);
  const { date, until, kind, base } = draft;
  const usualOn = (day) => usualHoursOn(rota.week?.days, day);

  function hoursOn(day) {
    if (day < date || day > until) return undefined;
    return { off: null, hours: draft, usual: usualOn(day) }[kind];
  }

  return (
    <ConfirmDialog
      visible
      title={date === until ? dateText(date) : `${dateText(date)} – ${dateText(until)}`}
      confirmLabel={t('controls.save')}
      disabled={kind === 'hours' && (!base || isTooLong(draft, rota.limits))}
      loading={save.isPending}
      error={save.error}
      onConfirm={() =>
        save.mutate(kind === 'hours' ? draft : { date, until, kind }, { onSuccess: onClose })
      }
      onClose={onClose}
    >
      <Segmented
        label={t('shifts.change')}
        options={KINDS.map((value) => ({ value, label: t(`shifts.kind.${value}`) }))}
        value={kind}
        onChange={(value) => edit({ kind: value })}
      />
      <Dates draft={draft} today={today} onChange={edit} />
      {kind === 'hours' && (
        <>
          <HoursField
            label={t('shifts.hours')}
            hours={draft}
            limits={rota.limits}
            onChange={edit}
          />
          <BaseRow base={base} onChange={(point) => edit({ base: point })} />
        </>
      )}
      {kind === 'usual' && date === until && (
        <Text color="textMuted">
          {t('shifts.asUsual', {
            hours: usualOn(date) ? hoursText(usualOn(date)) : t('shifts.free'),
          })}
        </Text>
      )}
      <LeftOutNotice driverId={driverId} hoursOn={hoursOn} />
    </ConfirmDialog>
  );
}
