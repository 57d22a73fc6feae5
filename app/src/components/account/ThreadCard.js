import { useTranslation } from 'react-i18next';
import { writerOf } from '../../utils/desk';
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
  return (
    <Card {...card}>
      <Stack gap="xs">
        {showRider && (
          <Text variant="smallStrong" color="brandDark" numberOfLines={1}>
            {writerOf(thread)}
          </Text>
        )}
        <Text variant="strong" numberOfLines={2}>
          {thread.accountDeleted ? t('inbox.erased') : thread.subject}
        </Text>
        <Text color="textMuted" numberOfLines={2}>
          {thread.lastMessage}
        </Text>
      </Stack>
      <Row spread wrap gap="sm">
        <Text variant="small" color="textMuted">
          {formatDateTime((showRider && thread.waitingSince) || thread.updatedAt)}
        </Text>
        <Badge label={t(`support.state.${state}`)} tone={TONES[state]} />
      </Row>
    </Card>
  );
}
