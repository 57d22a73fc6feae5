import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radius, shadows, spacing } from '../../constants';
import { useBottomInset } from '../../hooks/common/useBottomInset';
import { column } from '../common';

const MAX_SHARE = 0.7;
const AT_REST_MS = 80;
const GRIP = 5;
export const SHEET_HANDLE = GRIP + 2 * spacing.md;

const Ground = ({ style }) => <View style={[style, styles.ground]} />;
const Handle = () => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);

/** The value for the sheet to animate, and where it last came to rest, in px from the top. */
function useRestingPosition() {
  const position = useSharedValue(null);
  const [restingAt, setRestingAt] = useState(null);
  const timer = useRef(null);
  const moved = useCallback((to) => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setRestingAt(to), AT_REST_MS);
  }, []);
  useAnimatedReaction(
    () => (position.value === null ? null : Math.round(position.value)),
    (now, before) => {
      if (now !== before) scheduleOnRN(moved, now);
    },
  );
  return [position, restingAt];
}

/**
 * The sheet over a map. `onHeight` tells how much of the map it hides, its footer included.
 * With fields, it belongs in a `KeyboardFrame`: the library would lift the sheet but not the footer.
 */
export function MapSheet({ snapPoints, footer, onHeight, children }) {
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const [room, setRoom] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.lg + (footer ? 0 : bottom);
  const sheet = useRef(null);
  const [position, restingAt] = useRestingPosition();

  const shown = restingAt === null ? 0 : Math.round(room - restingAt);
  const report = useEffectEvent((height) => onHeight?.(height));
  useEffect(() => {
    if (shown > 0) report(shown + footerHeight);
  }, [footerHeight, shown]);

  return (
    <View style={styles.layer} pointerEvents="box-none">
      <View
        style={styles.room}
        pointerEvents="box-none"
        // The sheet scrolls only once it is fully up, and a mouse cannot swipe it there.
        onWheel={({ deltaY }) => deltaY > 0 && sheet.current?.expand()}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      >
        {room > 0 && (
          <BottomSheet
            ref={sheet}
            animatedPosition={position}

            snapPoints={snapPoints}
            enableDynamicSizing={!snapPoints}
            maxDynamicContentSize={room * MAX_SHARE}
            topInset={top}

            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={Ground}
            handleComponent={Handle}
          >
            <BottomSheetScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={StyleSheet.flatten([styles.content, { paddingBottom }])}
            >
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        )}
      </View>
      <View
        style={styles.footer}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, overflow: 'hidden' },
  room: { ...column, flex: 1 },
  footer: column,
  ground: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
    ...shadows.lg,
  },
  handle: { alignItems: 'center', paddingVertical: spacing.md },
  grip: { width: 44, height: GRIP, borderRadius: radius.pill, backgroundColor: colors.brand },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
