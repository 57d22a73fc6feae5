import { wayText } from '../../utils/driving';
import { formatMoney } from '../../utils/format';
import { Row, Stack, Text } from '../common';

/** One completed trip and its fare. */
export function EarnedRow({ trip, when }) {
  return (
    <Row>
      <Stack gap="none" grow>
        <Text>{wayText(trip)}</Text>
        <Text variant="small" color="textMuted">
          {when}
        </Text>
      </Stack>
      <Text variant="strong">{formatMoney(trip.finalFare)}</Text>
    </Row>
  );
}
