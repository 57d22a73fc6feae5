import { useTranslation } from 'react-i18next';
import { sizes } from '../../constants';
import { spacedPhone } from '../../utils/phone';
import { Avatar, Row, Stack, Text } from '../common';

export function RiderRow({ rider }) {
  const { t } = useTranslation();
  const name = rider?.name || t('proof.rider');
  return (
    <Row>
      <Avatar name={name} size={sizes.touch} />
      <Stack gap="none" grow>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        {rider?.phone ? (
          <Text selectable variant="small" color="textMuted">
            {spacedPhone(rider.phone)}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}
