import { Image, Images, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { useRef } from 'react';
import { View } from 'react-native';
import { stretchOf } from '#rules/glide.js';
import { mapColors, mapSizes, STALE_OPACITY } from '../../constants/map';
import { Car } from './markers';
import { lngLat } from './projection';
import { useGlide } from './useGlide';

const collection = (features) => ({ type: 'FeatureCollection', features });
const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});
const lineOf = (path, fromM, toM) =>
  path ? [feature('LineString', stretchOf(path, fromM, toM).map(lngLat))] : [];

const NOTHING = collection([]);
const ROUND = { lineCap: 'round', lineJoin: 'round' };
const CASING = { ...ROUND, lineColor: mapColors.routeCasing, lineWidth: mapSizes.routeCasing };
const SURFACE = { ...ROUND, lineColor: mapColors.route, lineWidth: mapSizes.route };
const CAR = {
  iconImage: 'car-icon',
  iconRotate: ['get', 'heading'],
  iconRotationAlignment: 'map',
  iconAllowOverlap: true,
  iconIgnorePlacement: true,
};
const only = (type) => ['==', ['geometry-type'], type];

/**
 * The route and the car as Mapbox layers. The long way ahead crosses to the native side once a
 * fix; a frame sends only the car and the few metres between it and the end of its glide.
 */
export function MapboxTrip({ path, car }) {
  const [ahead, moving] = [useRef(null), useRef(null)];
  const sentFor = useRef(null);

  useGlide(car, path, (pose, glide) => {
    const restM = pose ? Math.max(pose.alongM, glide.fromM ?? 0, glide.toM ?? 0) : 0;
    if (!pose || sentFor.current !== glide) {
      ahead.current?.setNativeProps({ shape: collection(lineOf(path, restM)) });
      sentFor.current = glide;
    }
    const features = pose
      ? [...lineOf(path, pose.alongM, restM), feature('Point', lngLat(pose), pose)]
      : [];
    moving.current?.setNativeProps({ shape: collection(features) });
  });

  return (
    <>
      <Images>
        <Image name={CAR.iconImage}>
          <View collapsable={false} style={{ width: mapSizes.car, height: mapSizes.car }}>
            <Car />
          </View>
        </Image>
      </Images>
      <ShapeSource ref={ahead} id="ahead" shape={NOTHING}>
        <LineLayer id="ahead-casing" style={CASING} />
        <LineLayer id="ahead-surface" style={SURFACE} />
      </ShapeSource>
      <ShapeSource ref={moving} id="moving" shape={NOTHING}>
        <LineLayer
          id="moving-casing"
          belowLayerID="ahead-surface"
          filter={only('LineString')}
          style={CASING}
        />
        <LineLayer id="moving-surface" filter={only('LineString')} style={SURFACE} />
        <SymbolLayer
          id="car"
          filter={only('Point')}
          style={{ ...CAR, iconOpacity: car?.stale ? STALE_OPACITY : 1 }}
        />
      </ShapeSource>
    </>
  );
}
