import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, spacing } from '../../constants';
import { endsOf } from '../../utils/draft';
import { column, KeyboardFrame, Stack } from '../common';
import { MapView } from '../map';
import { MapTopBar } from '../ui/MapTopBar';

const MAP_HEIGHT = 200;

export const mapOfTrip = (trip) => ({
  ...endsOf(trip),
  stops: trip.stops,
  route: trip.routePolyline,
});

/** A page that begins with a still map of the route, which scrolls away to leave room for forms. */
export function MapPage({ ref, map, overMap, footer, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardFrame style={styles.page}>
      <ScrollView ref={ref} tabIndex={0} keyboardShouldPersistTaps="handled">
        <View style={{ height: MAP_HEIGHT + top + radius.sheet }}>
          <MapView
            {...map}
            interactive={false}
            insets={{ top: top + sizes.touch, bottom: radius.sheet }}
          />
          <MapTopBar>{overMap}</MapTopBar>
        </View>
        <View style={styles.sheet}>
          <Stack gap="lg" style={styles.content}>
            {children}
          </Stack>
        </View>
      </ScrollView>
      <View style={[styles.statusBar, { height: top }]} />
      {footer}
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.ground },
  sheet: {
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
  },
  content: { ...column, padding: spacing.lg, paddingTop: spacing.xl },
  // The page scrolls under the clock and the battery, which need a ground of their own.
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.ground },
});
