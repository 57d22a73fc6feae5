import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { bookedFor, MAX_FLIGHT_DELAY } from '#rules/delays.js';
import { landingOf } from '#rules/flights.js';
import { after, MINUTE, msBetween } from '#rules/time.js';
import { spacing } from '../../constants';
import { serverNow } from '../../lib/serverClock';
import { formatClock, formatDateTime, formatMinutes } from '../../utils/format';
import { Card, Row, Text } from '../common';
import { TimeChoiceDialog } from './TimeChoiceDialog';

const USUAL_DELAYS_MIN = [15, 30, 45, 60, 90, 120, 180, 240, 300];
const MOST_SHOWN = 6;

/** Asks when a trip's flight now lands, and gives `onChoose` the pickup time that follows from it. */
export function LandingDialog({ trip, body, saving, onChoose, onClose, children }) {
  const { t } = useTranslation();
  const landing = landingOf(trip);
  const pickupFor = (time) => after(trip.scheduledFor, msBetween(landing, time));
  const isAllowed = (pickup) =>
    pickup > serverNow() && pickup - bookedFor(trip) <= MAX_FLIGHT_DELAY;
  const choices = USUAL_DELAYS_MIN.map((minutes) => ({
    minutes,
    time: after(landing, minutes * MINUTE),
  }))
    .filter(({ time }) => isAllowed(pickupFor(time)))
    .slice(0, MOST_SHOWN);
  const choose = (time) => onChoose(pickupFor(time).toISOString());
  return (
    <TimeChoiceDialog
      title={t('lateFlight.title', { flight: trip.flightNumber })}
      body={`${t('lateFlight.known', { landing: formatClock(landing), pickup: formatClock(trip.scheduledFor) })} ${body}`}
      field={{
        label: t('lateFlight.landing'),
        initial: landing,
        hint: (time) => t('lateFlight.newPickup', { time: formatDateTime(pickupFor(time)) }),
      }}
      saving={saving}
      onChoose={choose}
      onClose={onClose}
    >
      {children}
      <Row wrap gap="sm">
        {choices.map(({ minutes, time }) => (
          <Card
            key={+time}
            disabled={saving.isPending}
            onPress={() => choose(time)}
            style={styles.choice}
          >
            <Text variant="heading">{formatClock(time)}</Text>
            <Text variant="small" color="textMuted">{`+${formatMinutes(minutes)}`}</Text>
          </Card>
        ))}
      </Row>
    </TimeChoiceDialog>
  );
}

const styles = StyleSheet.create({
  choice: { flexBasis: '30%', flexGrow: 1, alignItems: 'center', gap: 0, padding: spacing.md },
});
