import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { dateAfter, dateText } from '../../utils/shifts';
import { ClockInput } from '../booking/ClockInput';
import { IconButton, Row } from '../common';

export function DayPicker({ date, onChange, style }) {
  const { t } = useTranslation();
  const step = (days) => ({ variant: 'plain', onPress: () => onChange(dateAfter(date, days)) });
  return (
    <Row gap="none" style={style}>
      <IconButton icon={ChevronLeft} label={t('board.dayBefore')} {...step(-1)} />
      <ClockInput
        mode="date"
        label={t('board.date')}
        text={dateText(date)}
        value={date}
        onChange={onChange}
      />
      <IconButton icon={ChevronRight} label={t('board.dayAfter')} {...step(1)} />
    </Row>
  );
}
