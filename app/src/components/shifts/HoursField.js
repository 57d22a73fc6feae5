import { useTranslation } from 'react-i18next';
import { formatMinutes } from '../../utils/format';
import { endsNextDay, lengthMin } from '../../utils/shifts';
import { ClockInput } from '../booking/ClockInput';
import { Row, Stack, Text } from '../common';

export const isTooLong = (hours, limits) => lengthMin(hours) > limits.maxShiftMin;

export function HoursField({ label, hours, limits, onChange }) {
  const { t } = useTranslation();
  const tooLong = isTooLong(hours, limits);
  const length = formatMinutes(lengthMin(hours));
  return (
    <Stack gap="xs">
      <Row spread wrap gap="sm">
        <Text variant="smallStrong" color="textMuted">
          {label}
        </Text>
        <Text variant="small" color="textMuted">
          {t(endsNextDay(hours) ? 'shifts.overnight' : 'shifts.length', { length })}
        </Text>
      </Row>
      <Row wrap gap="sm">
        {['from', 'to'].map((end) => (
          <ClockInput
            key={end}
            mode="time"
            label={t(`shifts.ends.${end}`, { label })}
            text={hours[end]}
            value={hours[end]}
            invalid={tooLong}
            onChange={(time) => onChange({ from: hours.from, to: hours.to, [end]: time })}
          />
        ))}
      </Row>
      {tooLong && (
        <Text role="alert" variant="small" color="dangerText">
          {t('shifts.tooLong', { most: formatMinutes(limits.maxShiftMin) })}
        </Text>
      )}
    </Stack>
  );
}
