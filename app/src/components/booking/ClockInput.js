import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { colors } from '../../constants';
import { Button, Dialog, Text } from '../common';
import { ClockPill } from './ClockPill';

// The system's pickers deal in instants, whereas we want the plain digits that they show.
const DIGITS = {
  // Android reads the calendar's bounds in the phone's zone, whichever zone the picker is given.
  date: {
    toDate: (date, time = '12:00') => DateTime.fromISO(`${date}T${time}`).toJSDate(),
    fromDate: (picked) => DateTime.fromJSDate(picked).toISODate(),
  },
  // UTC skips no hour in spring.
  time: {
    timeZoneName: 'UTC',
    toDate: (time) => new Date(`2000-01-01T${time}:00Z`),
    fromDate: (picked) => picked.toISOString().slice(11, 16),
  },
};

/** A day as `YYYY-MM-DD` or a time as `HH:mm`, chosen with the system's picker. */
export function ClockInput({ mode, label, text, value, min, max, invalid, onChange }) {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  const { toDate, fromDate, timeZoneName } = DIGITS[mode];
  const picker = {
    mode,
    value: toDate(value),
    minimumDate: min ? toDate(min, '00:00') : undefined,
    maximumDate: max ? toDate(max, '23:59') : undefined,
    timeZoneName,
    onValueChange: (_, picked) => onChange(fromDate(picked)),
  };
  const show = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({ ...picker, is24Hour: true })
      : setOpen(true);

  return (
    <>
      <ClockPill mode={mode} invalid={invalid} label={`${label}, ${text}`} onPress={show}>
        <Text variant="strong">{text}</Text>
      </ClockPill>
      <Dialog visible={open} title={label} onClose={() => setOpen(false)}>
        <DateTimePicker
          {...picker}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={i18n.language === 'fr' ? 'fr-FR' : 'en-GB'}
          themeVariant="light"
          accentColor={colors.brand}
          style={styles.picker}
        />
        <Button label={t('controls.done')} onPress={() => setOpen(false)} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
