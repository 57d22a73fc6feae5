import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { bookedMinutes } from '#rules/stops.js';
import { msBetween } from '#rules/time.js';
import { colors, radius, shadows, sizes, spacing } from '../../constants';
import { useAcceptOffer, useDeclineOffer } from '../../hooks/driver/useOffers';
import { useHeight } from '../../hooks/common/useHeight';
import { useNow } from '../../hooks/common/useNow';
import { guardWholeScreen } from '../../lib/secondTap';
import { showBanner } from '../../store/banner';
import { useDuty } from '../../store/duty';
import { interrupt } from '../../store/interruption';
import { endsOf } from '../../utils/draft';
import { formatDateTime, formatKm, formatMinutes, formatMoney } from '../../utils/format';
import {
  Badge,
  BottomBar,
  Button,
  column,
  Divider,
  ErrorNotice,
  Row,
  Stack,
  Stat,
  Text,
} from '../common';
import { MapView } from '../map';
import { RouteEnds } from '../trip/RouteEnds';
import { MapTopBar } from '../ui/MapTopBar';
import { StatusPill } from '../ui/StatusPill';
import { CountdownRing } from './CountdownRing';
import { Party, Requests } from './Party';

const TICK_MS = 200;

const useTimeLeft = (offer, everyMs) => msBetween(useNow(everyMs), offer.expiresAt);

const Countdown = ({ offer }) => (
  <CountdownRing leftMs={Math.max(0, useTimeLeft(offer, TICK_MS))} />
);

function Terms({ offer }) {
  const { t } = useTranslation();
  return (
    <>
      <Row spread>
        <Stack gap="none" grow>
          <Text variant="label" color="textMuted">
            {t('trip.fare')}
          </Text>
          <Text variant="display">{formatMoney(offer.fare)}</Text>
        </Stack>
        <Countdown offer={offer} />
      </Row>
      <Row top gap="xl">
        <Stat label={t('offer.away')} value={formatMinutes(Math.max(1, offer.etaMin))} />
        <Stat
          label={t('offer.trip')}
          value={`${formatKm(offer.distanceKm)} · ${formatMinutes(bookedMinutes(offer))}`}
        />
      </Row>
      {offer.scheduledFor && (
        <Badge
          tone="warning"
          icon={CalendarClock}
          label={t('offer.bookedFor', { time: formatDateTime(offer.scheduledFor) })}
        />
      )}
      <Requests of={offer} />
      <Divider />
      <RouteEnds from={offer.pickupAddress} stops={offer.stops} to={offer.dropAddress} />
      <Party of={offer} />
    </>
  );
}

/** Clears the way for the card, for as long as it is on show. */
function useWholeScreen(shown) {
  useLayoutEffect(() => {
    if (!shown) return undefined;
    guardWholeScreen();
    Keyboard.dismiss();
    return interrupt();
  }, [shown]);
}

/** Covers whatever screen the driver is on, until it is answered, lapses or its trip goes. */
export function OfferCard({ offer, onAccepted }) {
  const { t } = useTranslation();
  const top = useSafeAreaInsets().top + spacing.md + sizes.touch;
  const car = useDuty((duty) => duty.car);
  const [covered, measureCard] = useHeight();
  const onGone = ({ message }) => showBanner({ title: message, tone: 'warning' });
  const accept = useAcceptOffer(offer, { onAccepted, onGone });
  const decline = useDeclineOffer(offer);
  const shown = useTimeLeft(offer) > 0 || accept.isPending;
  useWholeScreen(shown);
  if (!shown) return null;

  return (
    <View role="dialog" aria-modal aria-label={t('offer.title')} style={styles.cover}>
      <MapView
        {...endsOf(offer)}
        stops={offer.stops}
        car={car}
        interactive={false}
        insets={{ top, bottom: covered }}
      />
      <MapTopBar style={styles.bar}>
        <StatusPill icon={BellRing} label={t('offer.title')} />
      </MapTopBar>
      <View style={styles.card} onLayout={measureCard}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.terms}>
          <Terms offer={offer} />
        </ScrollView>
        <BottomBar above={<ErrorNotice error={accept.error ?? decline.error} />}>
          <Row gap="sm">
            <Button
              variant="outline"
              label={t('offer.decline')}
              loading={decline.isPending}
              disabled={accept.isPending}
              onPress={decline.mutate}
            />
            <Button
              sheen
              haptic="strong"
              label={t('offer.accept')}
              loading={accept.isPending}
              disabled={decline.isPending}
              onPress={accept.mutate}
              style={styles.accept}
            />
          </Row>
        </BottomBar>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  bar: { justifyContent: 'center' },
  card: {
    ...column,
    maxHeight: '80%',
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
    ...shadows.lg,
  },
  terms: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.lg },
  accept: { flex: 1 },
});
