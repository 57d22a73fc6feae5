import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../utils/format';
import { Badge, Card, Row, Stack, Text } from '../common';

const TONES = { waiting: 'warning', answered: 'success', closed: 'neutral' };

function stateOf({ status, awaitingReply }) {
  if (status === 'closed') return 'closed';
  return awaitingReply ? 'waiting' : 'answered';
}

export function ThreadCard({ thread, showRider, ...card }) {
  const { t } = useTranslation();
  const state = stateOf(thread);
  const from = showRider && (thread.riderName || t('role.rider'));
  return (
    <Card {...card}>
      <Stack gap="xs">
        <Text variant="strong" numberOfLines={2}>
          {thread.subject}
        </Text>
        <Text color="textMuted" numberOfLines={2}>
          {thread.lastMessage}
        </Text>
      </Stack>
      <Row spread wrap gap="sm">
        <Text variant="small" color="textMuted">
          {[from, formatDateTime(thread.updatedAt)].filter(Boolean).join(' · ')}
        </Text>
        <Badge label={t(`support.state.${state}`)} tone={TONES[state]} />
      </Row>
    </Card>
  );
}
