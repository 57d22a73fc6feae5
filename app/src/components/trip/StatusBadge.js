import { useTranslation } from 'react-i18next';
import { Badge } from '../common';

const TONES = {
  searching: 'warning',
  completed: 'success',
  cancelled: 'neutral',
  no_driver: 'danger',
};

export function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} tone={TONES[status] ?? 'brand'} />;
}
