import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { openLink } from '../../lib/openLink';
import { formatPhone } from '../../utils/phone';
import { Avatar, IconButton, Row, Stack, Text } from '../common';
import { ChatButton } from '../trip';

export function RiderRow({ trip }) {
  const { t } = useTranslation();
  const { name, phone } = trip.rider ?? {};
  const shownName = name || t('proof.rider');
  // A tablet has no dialler, and the number is on show.
  const call = () => openLink(`tel:${phone}`).catch(() => {});
  return (
    <Row gap="sm">
      <Avatar name={shownName} size={44} />
      <Stack gap="none" grow>
        <Text variant="strong" numberOfLines={2}>
          {shownName}
        </Text>
        {phone ? (
          <Text selectable variant="small" color="textMuted">
            {formatPhone(phone)}
          </Text>
        ) : null}
      </Stack>
      {phone ? (
        <IconButton icon={Phone} variant="quiet" label={t('driverTrip.call')} onPress={call} />
      ) : null}
      {trip.status !== 'scheduled' && <ChatButton trip={trip} />}
    </Row>
  );
}
