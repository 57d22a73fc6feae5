import { endsOf, shortName } from '../../utils/draft';
import { formatMoney } from '../../utils/format';
import { Row, Stack, Text } from '../common';

/** One completed trip and its fare. */
export function EarnedRow({ trip, when }) {
  const { pickup, drop } = endsOf(trip);
  return (
    <Row>
      <Stack gap="none" grow>
        <Text>
          {shortName(pickup)} → {shortName(drop)}
        </Text>
        <Text variant="small" color="textMuted">
          {when}
        </Text>
      </Stack>
      <Text variant="strong">{formatMoney(trip.finalFare)}</Text>
    </Row>
  );
}
