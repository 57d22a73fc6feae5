import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ON_TIME_MIN } from '#rules/day.js';
import { after, MINUTE } from '#rules/time.js';
import { colors, radius, sizes, spacing } from '../../constants';
import { clockBeforePickup } from '../../utils/agenda';
import { shortName } from '../../utils/draft';
import { wayText } from '../../utils/driving';
import { formatClock, formatDateTime, formatMinutes, formatMoney } from '../../utils/format';
import { dateOf, dateText, hoursOf, hoursText } from '../../utils/shifts';
import { partyText } from '../../utils/tripDetails';
import { Badge, Button, Card, Row, Stack, Text, Touchable } from '../common';
import { ConfirmDay, DeclineDialog } from './ConfirmDay';
import { ChildSeatsBadge } from './Party';

const TONES = { proposed: 'warning', confirmed: 'success', under_way: 'solid' };

const joined = (parts) => parts.filter(Boolean).join(' · ');

function EmptyDrive({ minutes, words }) {
  const { t } = useTranslation();
  const drive = minutes > 0 && t('days.empty', { duration: formatMinutes(minutes) });
  return (
    <View style={styles.drive}>
      <Text variant="small" color="textMuted">
        {joined([words, drive])}
      </Text>
    </View>
  );
}

function LegFacts({ leg: { trip, status, freeAt, lateMin, tight }, date, opens }) {
  const { t } = useTranslation();
  const late = lateMin > ON_TIME_MIN;
  return (
    <>
      <Row spread wrap gap="sm">
        <Text variant="heading">
          {(dateOf(trip.pickupAt) === date ? formatClock : formatDateTime)(trip.pickupAt)}
          <Text color="textMuted"> – {formatClock(freeAt)}</Text>
        </Text>
        <Badge tone={TONES[status]} label={t(`days.status.${status}`)} />
      </Row>
      <Row>
        <Stack gap="none" grow>
          <Text variant="strong">{wayText(trip)}</Text>
          <Text variant="small" color="textMuted">
            {joined([formatMoney(trip.fare), partyText(trip), trip.flightNumber])}
          </Text>
        </Stack>
        {opens && <ChevronRight size={sizes.icon} color={colors.textMuted} />}
      </Row>
      <ChildSeatsBadge of={trip} />
      {trip.stayMin > 0 && (
        <Badge label={t('days.stays', { duration: formatMinutes(trip.stayMin) })} />
      )}
      {late && <Badge tone="danger" label={t('days.late', { duration: formatMinutes(lateMin) })} />}
      {tight && !late && <Badge tone="warning" label={t('days.tight')} />}
    </>
  );
}

/** A trip can be opened only once it is the driver's. */
function Leg({ leg, date, onDecline }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (leg.status !== 'proposed') {
    const open = () => navigation.navigate('DriverTrip', { tripId: leg.tripId });
    return (
      <Touchable onPress={open} style={styles.leg}>
        <LegFacts opens leg={leg} date={date} />
      </Touchable>
    );
  }
  return (
    <View style={styles.leg}>
      <LegFacts leg={leg} date={date} />
      <Button
        small
        variant="dangerQuiet"
        label={t('offer.decline')}
        aria-label={t('reservation.decline.label', { time: formatClock(leg.pickupAt) })}
        onPress={onDecline}
        style={styles.decline}
      />
    </View>
  );
}

/** A day in the order that it is driven, with the empty drives between its trips. */
function DayCard({ day }) {
  const { t } = useTranslation();
  const [declining, setDeclining] = useState(null);
  const { date, shift, legs, homeMin } = day;
  const total = legs.reduce((sum, { trip }) => sum + trip.fare, 0);
  const leaving = ({ leaveAt, pickupAt }) =>
    leaveAt && t('days.leaveAt', { time: clockBeforePickup(leaveAt, pickupAt) });
  return (
    <Card testID={`day-${date}`}>
      <Stack gap="none">
        <Row spread wrap gap="sm">
          <Text role="heading" aria-level={3} variant="screenTitle">
            {dateText(date)}
          </Text>
          <Text variant="strong">
            {joined([t('earnings.trips', { count: legs.length }), formatMoney(total)])}
          </Text>
        </Row>
        {shift && (
          <Text variant="small" color="textMuted">
            {t('days.shift', { hours: hoursText(hoursOf(shift)), base: shortName(shift.base) })}
          </Text>
        )}
      </Stack>
      <ConfirmDay day={day} />
      <View>
        {legs.map((leg) => (
          <Fragment key={leg.tripId}>
            {(leg.leaveAt || leg.emptyMin > 0 || leg !== legs[0]) && (
              <EmptyDrive minutes={leg.emptyMin} words={leaving(leg)} />
            )}
            <Leg leg={leg} date={date} onDecline={() => setDeclining(leg)} />
          </Fragment>
        ))}
        {shift && (
          <EmptyDrive
            minutes={homeMin}
            words={t('days.home', {
              time: formatClock(after(legs.at(-1).freeAt, homeMin * MINUTE)),
            })}
          />
        )}
      </View>
      {declining && <DeclineDialog leg={declining} onClose={() => setDeclining(null)} />}
    </Card>
  );
}

export const DayCards = ({ days }) =>
  days.map((day) => <DayCard key={day.shift?.id ?? day.legs[0].tripId} day={day} />);

const styles = StyleSheet.create({
  drive: {
    marginLeft: spacing.lg,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
  leg: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.ground,
  },
  decline: { alignSelf: 'flex-end' },
});
