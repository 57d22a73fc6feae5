import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, tones } from '../../constants';
import { legLooks, linkColors, timelineColors } from '../../constants/desk';
import { dotted, driverName, routeText, shortPlace } from '../../utils/desk';
import { formatClock, formatMinutes } from '../../utils/format';
import { linkOf, timesOf } from '../../utils/timeline';
import { Text, Touchable } from '../common';

/** From these widths on, a block has room for where it goes, and then for both its ends. */
const ROOM_FOR = { drop: 72, route: 190 };

/** A tight link may have no empty drive to colour. On the web, a sheet's style would lose to the block's own. */
const TIGHT_EDGE = { borderLeftWidth: 5, borderLeftColor: linkColors.tight };

function captionOf(trip, width) {
  const place = width >= ROOM_FOR.route ? routeText(trip) : shortPlace(trip.dropAddress);
  return width >= ROOM_FOR.drop
    ? `${formatClock(trip.pickupAt)} ${place}`
    : formatClock(trip.pickupAt);
}

function Block({ box, metrics, look, caption, style, ...touchable }) {
  const shape = {
    height: metrics.block,
    minWidth: metrics.block,
    backgroundColor: look.ground,
    borderColor: look.border,
  };
  return (
    <Touchable style={[styles.block, box, shape, style]} {...touchable}>
      <Text variant="captionStrong" color={look.text} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {caption}
      </Text>
    </Touchable>
  );
}

function Leg({ leg, scale, metrics, isPicked, onPick }) {
  const { t } = useTranslation();
  const { leave, from, to } = timesOf(leg);
  const link = linkOf(leg);
  const box = scale.box(from, to);
  const { trip, lateMin } = leg;
  const look = legLooks[leg.status] ?? legLooks.planned;
  const linkText = {
    late: () => t('timeline.late', { time: formatMinutes(lateMin) }),
    tight: () => t('timeline.tight'),
  };
  return (
    <>
      <View
        style={[
          styles.link,
          link && styles.worry,
          scale.box(leave, from),
          { backgroundColor: linkColors[link ?? 'empty'] },
        ]}
      />
      <Block
        box={box}
        metrics={metrics}
        look={link === 'late' ? legLooks.late : look}
        caption={link === 'late' ? `+${formatMinutes(lateMin)}` : captionOf(trip, box.width)}
        label={dotted(
          formatClock(trip.pickupAt),
          routeText(trip),
          trip.riderName,
          t(`timeline.leg.${leg.status}`),
          linkText[link]?.(),
        )}
        aria-pressed={isPicked}
        onPress={() => onPick(leg.tripId)}
        style={[link === 'tight' && TIGHT_EDGE, isPicked && styles.picked]}
      />
    </>
  );
}

/** Where the picked trip would lie in this driver's day. */
function Opening({ fit, picked, scale, metrics, onMove }) {
  const { t } = useTranslation();
  const { from, to } = timesOf(picked);
  const start = timesOf({ ...picked, lateMin: fit.lateMin }).from;
  const tone = tones[fit.fits ? 'success' : 'warning'];
  return (
    <Block
      box={scale.box(start, start + to - from)}
      metrics={metrics}
      look={{ ...tone, border: colors[tone.text] }}
      caption={t(`assign.short.${fit.reason ?? 'fits'}`)}
      label={t('timeline.moveTo', { name: driverName(fit) })}
      onPress={() => onMove({ tripId: picked.tripId, driverId: fit.id })}
      style={styles.opening}
    />
  );
}

const hasRoom = (fit) => fit?.assignable && fit.displaced.length === 0;

/** One row of the timeline: a driver's day, or a line of trips that have none. */
export const Track = memo(function Track({
  driver,
  legs,
  fit,
  picked,
  onPick,
  onMove,
  ...drawing
}) {
  const { scale, metrics } = drawing;
  const holdsPicked = legs.some(({ tripId }) => tripId === picked?.tripId);
  return (
    <View style={[styles.track, { height: metrics.row }]}>
      {driver?.shifts.map(({ id, from, to }) => (
        <View key={id} style={[styles.shift, scale.box(from, to)]} />
      ))}
      {driver?.homeDrives.map(({ from, to }) => (
        <View key={from} style={[styles.link, styles.home, scale.box(from, to)]} />
      ))}
      {legs.map((leg) => (
        <Leg
          key={leg.tripId}
          leg={leg}
          isPicked={leg.tripId === picked?.tripId}
          onPick={onPick}
          {...drawing}
        />
      ))}
      {picked && !holdsPicked && hasRoom(fit) && (
        <Opening fit={fit} picked={picked} onMove={onMove} {...drawing} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  track: { justifyContent: 'center', borderBottomWidth: 1, borderBottomColor: colors.fill },
  shift: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    borderRadius: spacing.xs,
    backgroundColor: timelineColors.shift,
  },
  link: { position: 'absolute', height: 3, borderRadius: 2 },
  worry: { height: 7 },
  home: { backgroundColor: colors.border },
  block: {
    position: 'absolute',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    borderWidth: 1,
    borderRadius: 6,
    overflow: 'hidden',
  },
  picked: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 1, outlineColor: colors.ink },
  opening: { borderStyle: 'dashed' },
});
