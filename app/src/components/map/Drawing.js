import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { stretchOf } from '#rules/glide.js';
import { mapColors, mapSizes, STALE_OPACITY } from '../../constants/map';
import { Car, Pin, UserDot } from './markers';
import { outline, projector } from './projection';
import { moveMarker, reshapeLine } from './redraw';
import { useGlide } from './useGlide';

/** Larger than any marker. Its middle is the marker's point. */
const BOX = 200;
const STROKE = { d: '', fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

/**
 * The line, the pins and the car, drawn over a base map or over nothing. It needs no tiles and no
 * WebGL, and a moving car repaints none of the map. `ref.look(view)` tells it where the camera is.
 */
export function Drawing({ ref, size, pins, markers, user, path, car }) {
  const [casing, line] = [useRef(null), useRef(null)];
  const views = useRef({});
  const scene = useRef({ view: null, pose: null });

  function draw(change) {
    const { view, pose } = Object.assign(scene.current, change);
    if (!view) return;
    const project = projector(view, size);
    const points = {
      user,
      car: pose,
      ...Object.fromEntries([...pins, ...markers].map((point) => [point.id, point])),
    };
    for (const [name, marker] of Object.entries(views.current)) {
      if (marker && points[name]) moveMarker(marker, project(points[name]), points[name]);
    }
    if (!path) return;
    const d = outline(stretchOf(path, pose?.alongM ?? 0).map(project));
    for (const stroke of [casing, line]) reshapeLine(stroke.current, d);
  }
  useImperativeHandle(ref, () => ({ look: (view) => draw({ view }) }));
  useLayoutEffect(() => draw());
  useGlide(car, path, (pose) => draw({ pose }));

  const marker = (name, look, style) => (
    <View
      key={name}
      ref={(view) => void (views.current[name] = view)}
      testID={`map-${name}`}
      collapsable={false}
      style={[styles.box, style]}
    >
      {look}
    </View>
  );
  return (
    <View aria-hidden pointerEvents="none" style={styles.drawing}>
      {path && (
        <Svg testID="map-route" width={size.width} height={size.height}>
          <Path
            ref={casing}
            stroke={mapColors.routeCasing}
            strokeWidth={mapSizes.routeCasing}
            {...STROKE}
          />
          <Path ref={line} stroke={mapColors.route} strokeWidth={mapSizes.route} {...STROKE} />
        </Svg>
      )}
      {markers.map(({ id, node }) => marker(id, node))}
      {user && marker('user', <UserDot />)}
      {car && marker('car', <Car />, car.stale && styles.stale)}
      {pins.map((pin) => marker(pin.id, <Pin {...pin} />, styles.standing))}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, overflow: 'hidden' },
  box: {
    position: 'absolute',
    left: -BOX / 2,
    top: -BOX / 2,
    width: BOX,
    height: BOX,
    alignItems: 'center',
    justifyContent: 'center',
  },
  standing: { justifyContent: 'flex-end', paddingBottom: BOX / 2 },
  stale: { opacity: STALE_OPACITY },
});
