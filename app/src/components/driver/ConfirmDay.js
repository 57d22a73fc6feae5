import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useConfirmation, useDeclining } from '../../hooks/driver/useAgenda';
import { proposedIn } from '../../utils/agenda';
import { wayText } from '../../utils/driving';
import { formatDateTime } from '../../utils/format';
import { Button, Card, ConfirmDialog, ErrorNotice, ListRow, Stack, Text } from '../common';

const deadlineOf = (legs) => formatDateTime(legs.map(({ answerBy }) => answerBy).sort()[0]);

/** One tap takes all that is proposed in a day. */
export function ConfirmDay({ day }) {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  const legs = proposedIn(day);
  if (legs.length === 0) return null;
  return (
    <Stack gap="sm">
      <ErrorNotice error={confirm.error} />
      <Button
        haptic="strong"
        icon={Check}
        label={t('reservation.confirm', { count: legs.length })}
        loading={confirm.isPending}
        onPress={() => confirm.mutate(legs)}
      />
      <Text variant="small" color="textMuted" center>
        {t('reservation.answerBy', { time: deadlineOf(legs) })}
      </Text>
    </Stack>
  );
}

/** For Home: leads to the days that wait for an answer. */
export function ToConfirm({ days }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const legs = days.flatMap(proposedIn);
  if (legs.length === 0) return null;
  return (
    <Card selected onPress={() => navigation.navigate('Days')}>
      <ListRow
        chevron
        icon={CalendarCheck}
        tone="solid"
        title={t('reservation.waiting', { count: legs.length })}
        subtitle={t('reservation.answerBy', { time: deadlineOf(legs) })}
      />
    </Card>
  );
}

export function DeclineDialog({ leg, onClose }) {
  const { t } = useTranslation();
  const decline = useDeclining();
  return (
    <ConfirmDialog
      visible
      danger
      title={t('reservation.decline.title')}
      body={t('reservation.decline.body', {
        time: formatDateTime(leg.pickupAt),
        way: wayText(leg.trip),
      })}
      confirmLabel={t('reservation.decline.confirm')}
      cancelLabel={t('controls.back')}
      loading={decline.isPending}
      error={decline.error}
      onConfirm={() => decline.mutate(leg, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
