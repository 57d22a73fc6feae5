import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenRoad } from '../../hooks/operator/useClosures';
import { formatDateTime } from '../../utils/format';
import { Button, Dialog, ErrorNotice, Stack, Text } from '../common';
import { RoadOrderDialog } from './RoadOrderDialog';

/** Ends the closure of a road, or leads on to an order for a period. */
export function OpenRoadDialog({ stretch, onClose }) {
  const { t } = useTranslation();
  const open = useOpenRoad();
  const [forPeriod, setForPeriod] = useState(false);
  if (forPeriod) return <RoadOrderDialog stretch={stretch} onClose={onClose} />;
  return (
    <Dialog visible title={stretch.name} onClose={onClose}>
      <Text color="textMuted">
        {t('roads.opening.body', { time: formatDateTime(stretch.reopensAt) })}
      </Text>
      <ErrorNotice error={open.error} />
      <Stack gap="xs">
        <Button
          label={t('roads.opening.confirm')}
          loading={open.isPending}
          onPress={() => open.mutate(stretch.id, { onSuccess: onClose })}
        />
        <Button
          variant="ghost"
          label={t('roads.opening.period')}
          onPress={() => setForPeriod(true)}
        />
      </Stack>
    </Dialog>
  );
}
