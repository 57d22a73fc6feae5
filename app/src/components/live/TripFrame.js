import Navigation from 'lucide-react-native/icons/navigation';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMapInsets } from '../../hooks/map/useMapInsets';
import { legOf } from '../../utils/liveTrip';
import { MapView } from '../map';
import { MapSheet } from '../ui/MapSheet';
import { MapTopBar } from '../ui/MapTopBar';
import { StatusPill } from '../ui/StatusPill';

/** The map of a car on its way to `goal`, with a status pill above and a sheet below. */
export function TripFrame({ status, label, position, goal, leading, snapPoints, children }) {
  const { t } = useTranslation();
  const { insets, onTopLayout, onSheetHeight } = useMapInsets();
  // Pulled right up, the sheet leaves too little map to fit anything in, so the camera stays put.
  const bottom = snapPoints ? snapPoints[0] : insets.bottom;
  return (
    <View style={styles.screen}>
      <MapView
        {...{ [legOf(status)]: goal }}
        route={status === 'arrived' ? null : position?.routePolyline}
        car={position}
        insets={{ ...insets, bottom }}
      />
      <MapTopBar onLayout={onTopLayout}>
        {leading}
        {position?.stale ? (
          <StatusPill icon={SatelliteDish} label={t('live.stale')} />
        ) : (
          <StatusPill icon={Navigation} label={label} />
        )}
      </MapTopBar>
      <MapSheet snapPoints={snapPoints} onHeight={onSheetHeight}>
        {children}
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
