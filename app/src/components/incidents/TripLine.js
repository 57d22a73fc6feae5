import { formatDateTime } from '../../utils/format';
import { Row, Stack, Text } from '../common';

/** A trip in a list of those that an operator's decision touches. */
export const TripLine = ({ trip, children }) => (
  <Row>
    <Stack gap="none" grow>
      <Text variant="smallStrong">{formatDateTime(trip.pickupAt)}</Text>
      <Text variant="small" color="textMuted" numberOfLines={2}>
        {`${trip.pickupAddress} → ${trip.dropAddress}`}
      </Text>
    </Stack>
    {children}
  </Row>
);
