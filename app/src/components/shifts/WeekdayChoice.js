import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes } from '../../constants';
import { weekdayName, WEEKDAYS } from '../../utils/shifts';
import { Row, Stack, Text, Touchable } from '../common';

export function WeekdayChoice({ chosen, onToggle }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text variant="smallStrong" color="textMuted">
        {t('shifts.workingDays')}
      </Text>
      <Row wrap gap="xs" role="group" aria-label={t('shifts.workingDays')}>
        {WEEKDAYS.map((weekday) => {
          const on = chosen.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={on}
              label={weekdayName(weekday, 'long')}
              onPress={() => onToggle(weekday)}
              style={[styles.day, on && styles.on]}
            >
              <Text variant="buttonSmall" color={on ? 'onBrand' : 'textMuted'}>
                {weekdayName(weekday, 'long').slice(0, 3)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: {
    flexGrow: 1,
    minWidth: sizes.touch,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.fill,
  },
  on: { backgroundColor: colors.brand },
});
