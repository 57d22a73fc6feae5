import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../constants';
import { useLocationStep } from '../../hooks/driver/useDutyControls';
import { useHeight } from '../../hooks/common/useHeight';
import { BottomBar, Stack } from '../common';
import { MapView } from '../map';
import { MapSheet, SHEET_HANDLE } from '../ui/MapSheet';
import { MapTopBar } from '../ui/MapTopBar';
import { StatusPill } from '../ui/StatusPill';
import { useManualPosition } from './DutyNotices';

const MOST_AT_REST = 0.6;
const USUAL_SUMMARY = 200;

/**
 * The frame of the driver's map screens: a bar on top, a sheet, and one `action` under the thumb.
 * At rest the sheet shows its `summary`, and `peek` pixels of what follows.
 */
export function DriverMap({ map, leading, status, action, summary, peek = 0, children }) {
  const { t } = useTranslation();
  const awaitsManualPosition = useLocationStep() === 'place';
  const top = useSafeAreaInsets().top + spacing.md + sizes.touch;
  const { height } = useWindowDimensions();
  const [footer, measureFooter] = useHeight();
  const [summaryHeight, measureSummary] = useHeight(USUAL_SUMMARY);
  const wanted = SHEET_HANDLE + summaryHeight + spacing.md + peek;
  const atRest = Math.round(Math.min(wanted, height * MOST_AT_REST));
  return (
    <View style={styles.screen}>
      <MapView insets={{ top, bottom: atRest + footer }} onPress={useManualPosition()} {...map} />
      <MapTopBar>
        {leading}
        <StatusPill
          {...(awaitsManualPosition ? { icon: MapPinned, label: t('duty.place.asked') } : status)}
        />
      </MapTopBar>
      <MapSheet
        snapPoints={[atRest, '88%']}
        footer={
          <View onLayout={measureFooter}>
            <BottomBar>{action}</BottomBar>
          </View>
        }
      >
        <Stack onLayout={measureSummary}>{summary}</Stack>
        {children}
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
