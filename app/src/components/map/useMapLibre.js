import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { CAMERA_MS, zooms } from '../../constants/map';
import { loadMapLibre } from './preloadMap.web';
import { lngLat } from './projection';

const viewOfMap = (map) => ({ ...map.getCenter(), zoom: map.getZoom() });

/**
 * Opens MapLibre once it has loaded, in the `div` whose props this answers. `onView` hears where the
 * camera is from the start, so that what lies over the map need not wait for it.
 */
export function useMapLibre({ style, camera, size, title, interactive, ...listeners }) {
  const container = useRef(null);
  const [map, setMap] = useState(null);
  const tell = useEffectEvent((name, value) => listeners[name]?.(value));

  const open = useEffectEvent((library) => {
    const opened = new library.Map({
      container: container.current,
      center: lngLat(camera),
      zoom: camera.zoom,
      minZoom: zooms.least,
      maxZoom: zooms.most,
      maxPitch: 0,
      dragRotate: false,
      touchPitch: false,
      renderWorldCopies: false,
      attributionControl: false,
      locale: { 'Map.Title': title },
    });
    opened.touchZoomRotate.disableRotation();
    opened.keyboard.disableRotation();
    return opened;
  });

  useEffect(() => {
    let opened = null;
    let closed = false;
    let isHeld = false;
    loadMapLibre()
      .then((library) => {
        if (closed) return;
        opened = open(library);
        // Only a move made by the user carries the event that caused it.
        opened.on('move', ({ originalEvent }) => {
          tell('onView', viewOfMap(opened));
          if (!originalEvent || isHeld) return;
          isHeld = true;
          tell('onGrab');
        });
        opened.on('moveend', () => {
          if (isHeld) tell('onRelease', viewOfMap(opened));
          isHeld = false;
        });
        opened.on('click', ({ lngLat: { lat, lng } }) => tell('onPress', { lat, lng }));
        // A tile that fails leaves plain ground, which needs no more said.
        opened.on('error', () => {});
        setMap(opened);
      })
      .catch(() => tell('onFail'));
    return () => {
      closed = true;
      opened?.remove();
    };
  }, []);

  useEffect(() => void map?.setStyle(style), [map, style]);
  // MapLibre would notice only after the camera has set off, aiming by the old size.
  useLayoutEffect(() => void map?.resize().redraw(), [map, size.width, size.height]);
  useLayoutEffect(() => {
    if (!camera) return;
    if (map) map.easeTo({ center: lngLat(camera), zoom: camera.zoom, duration: CAMERA_MS });
    else tell('onView', camera);
  }, [map, camera, size.width, size.height]);

  return {
    ref: container,
    inert: !interactive,
    style: { ...size, overflow: 'hidden', touchAction: 'none', cursor: 'grab' },
  };
}
