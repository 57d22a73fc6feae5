import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { HOUR, MINUTE } from '#rules/time.js';
import { colors } from '../../constants';
import { deskSizes, timelineColors } from '../../constants/desk';
import { NATIVE_DRIVER } from '../../hooks/common/useLoop';
import { useNow } from '../../hooks/common/useNow';
import { useWide } from '../../hooks/common/useWide';
import { serverNow } from '../../lib/serverClock';
import { inRowOrder, spanOf, timesOf } from '../../utils/timeline';
import { HourAxis, HourLines, NowLine } from './Hours';
import { DriverName, UnplannedName } from './RowNames';
import { Track } from './Track';

const FOLDED_LANES = 3;
/** Rows are mounted in batches of this many, one batch beyond each edge of the window. */
const BATCH = 6;

/** Turns instants into pixels. `box(from, to)` is the style that places something between two. */
function useScale(day, room, leastHour, zoom) {
  const now = useNow(MINUTE);
  const { from, to } = useMemo(() => spanOf(day, now), [day, now]);
  return useMemo(() => {
    const width = Math.max(room, ((to - from) / HOUR) * leastHour) * zoom;
    const x = (instant) =>
      Math.min(1, Math.max(0, (new Date(instant) - from) / (to - from))) * width;
    return {
      from,
      to,
      width,
      x,
      box: (start, end) => ({ left: x(start), width: x(end) - x(start) }),
    };
  }, [from, to, room, leastHour, zoom]);
}

function Chart({ size, day, lanes, zoom, picked, candidates, onPick, onMove }) {
  const wide = useWide();
  const metrics = deskSizes.timeline[wide ? 'wide' : 'narrow'];
  const [room, setRoom] = useState(size.width - metrics.names);
  const scale = useScale(day, room, metrics.hour, zoom);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [topBatch, setTopBatch] = useState(0);
  const [unfolded, setUnfolded] = useState(false);
  const tracks = useRef(null);

  const centreOn = (instant) =>
    tracks.current?.scrollTo({ x: Math.max(0, scale.x(instant) - room / 3), animated: false });
  const pickedAt = picked?.pickupAt;
  const showWhatMatters = useEffectEvent(() =>
    centreOn(pickedAt ?? (serverNow() < scale.to ? serverNow() : scale.from)),
  );
  // A phone shows three hours, so it follows each pick. A desktop must not shift under the mouse.
  const followed = !wide && pickedAt;
  useEffect(() => void showWhatMatters(), [zoom, room]);
  useEffect(() => {
    if (followed) showWhatMatters();
  }, [followed]);

  const drivers = useMemo(() => inRowOrder(day.drivers), [day.drivers]);
  const fitOf = useMemo(
    () => new Map(candidates?.map((candidate) => [candidate.id, candidate])),
    [candidates],
  );
  const shownLanes = unfolded ? lanes : lanes.slice(0, FOLDED_LANES);
  const first = Math.max(0, (topBatch - 1) * BATCH - shownLanes.length);
  const mounted = drivers.slice(first, first + Math.ceil(size.height / metrics.row) + 3 * BATCH);
  const skipped = <View style={{ height: first * metrics.row }} />;
  const track = { scale, metrics, picked, onPick };
  const pickedTimes = picked && timesOf(picked);

  return (
    <>
      <HourAxis
        scale={scale}
        scrollX={scrollX}
        inset={metrics.names}
        onPress={scale.width > room + 1 && centreOn}
      />
      <ScrollView
        testID="timeline"
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setTopBatch(Math.floor(nativeEvent.contentOffset.y / metrics.row / BATCH))
        }
        contentContainerStyle={[
          styles.rows,
          { minHeight: (shownLanes.length + drivers.length) * metrics.row },
        ]}
      >
        <View style={[styles.names, { width: metrics.names }]}>
          {lanes.length > 0 && (
            <UnplannedName
              count={day.unplanned.length}
              height={shownLanes.length * metrics.row}
              unfolded={unfolded}
              onToggle={lanes.length > FOLDED_LANES && (() => setUnfolded(!unfolded))}
            />
          )}
          {skipped}
          {mounted.map((driver) => (
            <DriverName key={driver.id} driver={driver} height={metrics.row} />
          ))}
        </View>
        <Animated.ScrollView
          ref={tracks}
          horizontal
          tabIndex={0}
          scrollEventThrottle={1}
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}
          onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
            useNativeDriver: NATIVE_DRIVER,
          })}
        >
          <View style={[styles.tracks, { width: scale.width }]}>
            <HourLines scale={scale} />
            {picked && (
              <View style={[styles.pickedTime, scale.box(pickedTimes.booked, pickedTimes.to)]} />
            )}
            {shownLanes.map((legs) => (
              <Track key={legs[0].tripId} legs={legs} {...track} />
            ))}
            {skipped}
            {mounted.map((driver) => (
              <Track
                key={driver.id}
                driver={driver}
                legs={driver.legs}
                fit={fitOf.get(driver.id)}
                onMove={onMove}
                {...track}
              />
            ))}
            <NowLine scale={scale} />
          </View>
        </Animated.ScrollView>
      </ScrollView>
    </>
  );
}

/** A row for each driver, under the trips that have none. Only the rows near the window are mounted. */
export function Timeline(props) {
  const [size, setSize] = useState(null);
  // On the web, a screen under another one measures nothing.
  const measure = ({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout);
  return (
    <View style={styles.frame} onLayout={measure}>
      {size && <Chart size={size} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  rows: { flexGrow: 1, flexDirection: 'row' },
  names: { borderRightWidth: 1, borderRightColor: colors.hairline },
  tracks: { overflow: 'hidden' },
  pickedTime: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: timelineColors.chosenTime,
  },
});
