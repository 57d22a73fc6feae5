import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CAMERA_MS, zooms } from '../../constants/map';
import { useBaseStyle } from '../../hooks/map/useBaseStyle';
import { Credit } from './Credit';
import { Drawing } from './Drawing';
import { PlainBody } from './PlainBody';
import { loadMapLibre } from './preloadMap';
import { lngLat } from './projection';

const viewOfMap = (map) => ({ ...map.getCenter(), zoom: map.getZoom() });

function MapLibreBody({ camera, interactive, onGrab, onRelease, onPress, onFail, ...drawn }) {
  const { t } = useTranslation();
  const style = useBaseStyle();
  const container = useRef(null);
  const drawing = useRef(null);
  const [map, setMap] = useState(null);
  const tell = useEffectEvent((name, value) =>
    ({ onGrab, onRelease, onPress, onFail })[name]?.(value),
  );

  const open = useEffectEvent((library) => {
    const opened = new library.Map({
      container: container.current,
      style,
      center: lngLat(camera),
      zoom: camera.zoom,
      minZoom: zooms.least,
      maxZoom: zooms.most,
      maxPitch: 0,
      interactive,
      dragRotate: false,
      touchPitch: false,
      renderWorldCopies: false,
      attributionControl: false,
      locale: { 'Map.Title': t('map.title') },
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
          drawing.current?.look(viewOfMap(opened));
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
  useLayoutEffect(() => {
    if (!camera) return;
    if (map) map.easeTo({ center: lngLat(camera), zoom: camera.zoom, duration: CAMERA_MS });
    else drawing.current.look(camera);
  }, [map, camera]);

  const handling = interactive && { touchAction: 'none', cursor: 'grab' };
  return (
    <>
      <div ref={container} style={{ ...drawn.size, overflow: 'hidden', ...handling }} />
      <Drawing ref={drawing} {...drawn} />
      <Credit insets={drawn.insets} />
    </>
  );
}

/** MapLibre under our own drawing, or the drawing alone in a browser without WebGL. */
export function MapBody(props) {
  const [failed, setFailed] = useState(false);
  if (failed) return <PlainBody {...props} />;
  return <MapLibreBody {...props} onFail={() => setFailed(true)} />;
}
