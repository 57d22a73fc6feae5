import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../constants';
import { useLocationStep } from '../../hooks/useDutyControls';
import { BottomBar } from '../common';
import { MapView } from '../map';
import { MapSheet } from '../ui/MapSheet';
import { MapTopBar } from '../ui/MapTopBar';
import { StatusPill } from '../ui/StatusPill';
import { usePlacing } from './DutyNotices';

const MOST_AT_REST = 0.42;

/** The frame of the driver's map screens: a bar on top, a sheet, and one `action` under the thumb. */
export function DriverMap({ map, leading, status, action, restHeight, children }) {
  const { t } = useTranslation();
  const placing = useLocationStep() === 'place';
  const top = useSafeAreaInsets().top + spacing.md + sizes.touch;
  const { height } = useWindowDimensions();
  const [footer, setFooter] = useState(0);
  const atRest = Math.round(Math.min(restHeight, height * MOST_AT_REST));
  return (
    <View style={styles.screen}>
      <MapView insets={{ top, bottom: atRest + footer }} onPress={usePlacing()} {...map} />
      <MapTopBar>
        {leading}
        <StatusPill {...(placing ? { icon: MapPinned, label: t('duty.place.asked') } : status)} />
      </MapTopBar>
      <MapSheet
        snapPoints={[atRest, '88%']}
        footer={
          <View
            onLayout={({ nativeEvent: { layout } }) => layout.height && setFooter(layout.height)}
          >
            <BottomBar>{action}</BottomBar>
          </View>
        }
      >
        {children}
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
