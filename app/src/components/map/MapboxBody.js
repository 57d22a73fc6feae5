import Mapbox, { Camera, FillLayer, MapView, MarkerView, ShapeSource } from '@rnmapbox/maps';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { apiUrl } from '../../config/env';
import { MAPBOX_TOKEN } from '../../config/mapbox';
import { spacing } from '../../constants';
import { CAMERA_MS, mapColors, zooms } from '../../constants/map';
import { useBaseStyle } from '../../hooks/map/useBaseStyle';
import { useReduceMotion } from '../../hooks/common/useReduceMotion';
import { Credit } from './Credit';
import { MapboxTrip } from './MapboxTrip';
import { Pin, UserDot } from './markers';
import { lngLat } from './projection';

const MAPBOX_STYLE = 'mapbox://styles/mapbox/outdoors-v12';
const LOGO_WIDTH = 92;
const FOOT = { x: 0.5, y: 1 };
const OVER_ALL = { allowOverlap: true, allowOverlapWithPuck: true, pointerEvents: 'none' };
/** Android does not report these as gestures, so they would move the point under the pin unnoticed. */
const NO_TAP_ZOOM = { doubleTapToZoomInEnabled: false, doubleTouchToZoomOutEnabled: false };
const AT_REST_MS = 200;

if (MAPBOX_TOKEN) Mapbox.setAccessToken(MAPBOX_TOKEN);

const stopAt = (view) => ({ centerCoordinate: lngLat(view), zoomLevel: view.zoom });

/** Mapbox's own style, or ours when that cannot be had. */
function useMapStyle() {
  const ours = useBaseStyle();
  const [state, setState] = useState('loading');
  const styleJSON = useMemo(() => JSON.stringify(ours), [ours]);
  const settle = (outcome) => () => setState((now) => (now === 'loading' ? outcome : now));
  return {
    isOurs: state === 'failed',
    styleProps: {
      ...(state === 'failed' ? { styleJSON } : { styleURL: MAPBOX_STYLE }),
      onDidFinishLoadingStyle: settle('loaded'),
      // It is also called for each tile that fails, when the style itself is fine.
      onMapLoadingError: settle('failed'),
    },
  };
}

/**
 * Answers the listener of camera changes that tells when a drag begins and ends. It ends when they
 * stop: `onMapIdle` would also wait for every tile.
 */
function useDrags(camera, { onGrab, onRelease }) {
  const rest = useDebouncedCallback(onRelease, AT_REST_MS);
  useEffect(() => {
    if (camera) rest.cancel();
  }, [camera, rest]);
  return ({ gestures, properties: { center, zoom } }) => {
    // With no camera of ours, a move is the user's: on Android a fling outlasts its gesture.
    if (camera && !gestures.isGestureActive) return;
    if (!rest.isPending()) onGrab();
    rest({ lng: center[0], lat: center[1], zoom });
  };
}

export function MapboxBody({
  camera,
  size,
  insets,
  pins,
  markers,
  user,
  path,
  car,
  interactive,
  ...tell
}) {
  const { language } = useTranslation().i18n;
  const { isOurs, styleProps } = useMapStyle();
  const still = useReduceMotion();
  const noteMove = useDrags(camera, tell);
  const [opening] = useState(() => stopAt(camera));

  // Props, not calls: the camera is mounted only once the native view has been laid out.
  const stop = useMemo(() => camera && stopAt(camera), [camera]);

  const bottom = insets.bottom + spacing.xl;
  return (
    <>
      <MapView
        {...styleProps}
        style={size}
        projection="mercator"
        localizeLabels={{ locale: language }}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        gestureSettings={NO_TAP_ZOOM}
        scaleBarEnabled={false}
        logoPosition={{ left: insets.side, bottom }}
        attributionPosition={{ left: insets.side + LOGO_WIDTH, bottom }}
        onCameraChanged={noteMove}
        onPress={({ geometry: { coordinates } }) =>
          tell.onPress?.({ lng: coordinates[0], lat: coordinates[1] })
        }
      >
        <Camera
          {...stop}
          animationMode="easeTo"
          animationDuration={still ? 0 : CAMERA_MS}
          defaultSettings={opening}
          minZoomLevel={zooms.least}
          maxZoomLevel={zooms.most}
        />
        {!isOurs && (
          <ShapeSource id="outside" url={`${apiUrl}/map/outside.json`}>
            <FillLayer id="outside-shade" style={{ fillColor: mapColors.outside }} />
          </ShapeSource>
        )}
        <MapboxTrip path={path} car={car} />
        {markers.map((marker) => (
          <MarkerView key={marker.id} coordinate={lngLat(marker)} {...OVER_ALL}>
            {marker.node}
          </MarkerView>
        ))}
        {user && (
          <MarkerView coordinate={lngLat(user)} {...OVER_ALL}>
            <UserDot />
          </MarkerView>
        )}
        {pins.map((pin) => (
          <MarkerView key={pin.id} coordinate={lngLat(pin)} anchor={FOOT} {...OVER_ALL}>
            <Pin {...pin} />
          </MarkerView>
        ))}
      </MapView>
      {isOurs && <Credit insets={insets} />}
    </>
  );
}
