import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { MAX_OFFERS, SEARCH_LIFE } from '#rules/limits.js';
import { msBetween, SECOND } from '#rules/time.js';
import { colors, radius, sizes, spacing } from '../../constants';
import { useLoop } from '../../hooks/common/useLoop';
import { useNow } from '../../hooks/common/useNow';
import { formatCountdown } from '../../utils/format';
import { Row, Stack, Text } from '../common';
import { StatusPill } from '../ui/StatusPill';

const RING_DELAYS = [0, 0.5];

function PulseRings() {
  const progress = useLoop(2400);
  return RING_DELAYS.map((delay) => {
    const phase = Animated.modulo(Animated.add(progress, delay), 1);
    const between = (...outputRange) => phase.interpolate({ inputRange: [0, 1], outputRange });
    const transform = [{ scaleX: between(1, 1.25) }, { scaleY: between(1, 1.9) }];
    return (
      <Animated.View key={delay} style={[styles.ring, { opacity: between(0.4, 0), transform }]} />
    );
  });
}

/** The dark pill over the map, with the time left in the search. */
export function SearchClock({ search }) {
  const { t } = useTranslation();
  const left = Math.min(SEARCH_LIFE, msBetween(useNow(), search.endsAt));
  return (
    <View style={styles.clock}>
      <PulseRings />
      <StatusPill label={t('status.searching')}>
        <Text
          role="timer"
          aria-live="off"
          variant="buttonSmall"
          color="brandLight"
          style={styles.time}
        >
          {formatCountdown(left / SECOND)}
        </Text>
      </StatusPill>
    </View>
  );
}

function stageOf({ offersMade, offerOpen }) {
  if (offerOpen) return 'asking';
  if (offersMade >= MAX_OFFERS) return 'team';
  return offersMade === 0 ? 'looking' : 'lookingFurther';
}

function OpenOffer() {
  const opacity = useLoop(1200).interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.4, 1] });
  return <Animated.View style={[styles.step, styles.open, { opacity }]} />;
}

/** How far dispatch has got: one bar for each driver who may be asked. */
export function SearchProgress({ search }) {
  const { t } = useTranslation();
  const { offersMade, offerOpen } = search;
  const stage = stageOf(search);
  const title = t(`waiting.${stage}.title`, { number: offersMade, total: MAX_OFFERS });
  return (
    <Stack>
      <Stack gap="xs" aria-live="polite">
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        <Text variant="small" color="textMuted">
          {t(`waiting.${stage}.body`)}
        </Text>
      </Stack>
      <Row
        gap="xs"
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={MAX_OFFERS}
        aria-valuenow={offersMade}
      >
        {Array.from({ length: MAX_OFFERS }, (_, index) =>
          index === offersMade - Number(offerOpen) ? (
            <OpenOffer key={index} />
          ) : (
            <View key={index} style={[styles.step, index < offersMade && styles.asked]} />
          ),
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  clock: { flexShrink: 1, minHeight: sizes.touch },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  ring: { position: 'absolute', inset: 0, borderRadius: radius.xl, backgroundColor: colors.brand },
  step: {
    flex: 1,
    height: spacing.xs + 2,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  asked: { backgroundColor: colors.brandDark },
  open: { backgroundColor: colors.brandLight },
});
