import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { stretchOf } from '#rules/glide.js';
import { decodePath } from '#rules/path.js';
import { sizes, spacing } from '../../constants';
import { mapColors, mapSizes } from '../../constants/map';
import { IconButton } from '../common';
import { MapBody } from './MapBody';
import { Pin } from './markers';
import { useCamera } from './useCamera';

/** The drawn car is a little behind its latest fix, and must stay in view too. */
const TRAIL_M = 60;

const placed = (point) => (Number.isFinite(point?.lat) ? point : null);

function pinsOf({ pickup, drop, stops = [] }) {
  const numbered = stops.map(({ index, ...stop }, place) => {
    const number = (index ?? place) + 1;
    return { ...stop, id: `stop-${number}`, kind: 'stop', number };
  });
  return [
    ...numbered,
    { ...drop, id: 'drop', kind: 'drop' },
    { ...pickup, id: 'pickup', kind: 'pickup' },
  ].filter(placed);
}

/** A map itself, whichever body draws it. For its props, see MapView. */
export function MapCanvas({
  route,
  markers = [],
  focus,
  focusKey,
  centrePin,
  interactive = true,
  onPress,
  onDrag,
  onCentreChange,
  onRecentre,
  ...props
}) {
  const { t } = useTranslation();
  const [size, setSize] = useState(null);
  const path = useMemo(() => (route ? decodePath(route) : null), [route]);
  const [user, car] = [placed(props.user), placed(props.car)];
  const { top = 0, bottom = 0 } = props.insets ?? {};
  // On a desktop the sheet is a column, and what stands on it keeps to its corners.
  const beside = size && bottom > 0 ? Math.max(0, size.width - sizes.column) / 2 : 0;
  const insets = { top, bottom, side: beside + spacing.lg };
  const pins = pinsOf(props);

  const lineAhead = () => (path ? stretchOf(path, (car?.alongM ?? 0) - TRAIL_M) : []);
  const { pinAt, isTaken, recentre, ...lens } = useCamera({
    points: (focus ?? [...pins, user, car, ...lineAhead()]).filter(placed),
    subject: [focusKey, ...pins.flatMap(({ lat, lng }) => [lat, lng])].join(),
    labelled: pins.some((pin) => pin.label),
    size,
    insets,
    centrePin,
    onDrag,
    onCentreChange,
  });

  function measure({ nativeEvent: { layout } }) {
    // On the web, a screen under another one measures nothing.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }
  return (
    <View testID="map" pointerEvents="auto" style={styles.map} onLayout={measure}>
      {size && (
        <MapBody
          {...{ size, insets, pins, markers, user, path, car, interactive, onPress }}
          {...lens}
        />
      )}
      {size && centrePin && (
        <View pointerEvents="none" style={[styles.centrePin, { bottom: size.height - pinAt.y }]}>
          <Pin kind={centrePin} />
        </View>
      )}
      {isTaken && (
        <IconButton
          icon={LocateFixed}
          label={t('map.recentre')}
          style={[styles.recentre, { bottom: bottom + spacing.md, right: insets.side }]}
          onPress={() => {
            recentre();
            onRecentre?.();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: mapColors.ground },
  centrePin: { position: 'absolute', left: '50%', marginLeft: -mapSizes.pinLabel / 2 },
  recentre: { position: 'absolute' },
});
