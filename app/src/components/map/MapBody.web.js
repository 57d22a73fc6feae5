import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBaseStyle } from '../../hooks/map/useBaseStyle';
import { Credit } from './Credit';
import { Drawing } from './Drawing';
import { PlainBody } from './PlainBody';
import { useMapLibre } from './useMapLibre';

function MapLibreBody(props) {
  const { t } = useTranslation();
  const drawing = useRef(null);
  const container = useMapLibre({
    ...props,
    style: useBaseStyle(),
    title: t('map.title'),
    onView: (view) => drawing.current?.look(view),
  });
  return (
    <>
      <div {...container} />
      <Drawing ref={drawing} {...props} />
      <Credit insets={props.insets} />
    </>
  );
}

/** MapLibre under our own drawing, or the drawing alone in a browser without WebGL. */
export function MapBody(props) {
  const [failed, setFailed] = useState(false);
  if (failed) return <PlainBody {...props} />;
  return <MapLibreBody {...props} onFail={() => setFailed(true)} />;
}
