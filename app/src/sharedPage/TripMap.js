import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { planGlide, poseAt, stretchOf } from '#rules/glide.js';
import { decodePath } from '#rules/path.js';
import { CAR_ART } from '../components/map/carArt';
import { outline, projector } from '../components/map/projection';
import { useCamera } from '../components/map/useCamera';
import { useMapLibre } from '../components/map/useMapLibre';
import { GLIDE_FRAME_MS, mapSizes } from '../constants/map';

const HEADER_PX = 56;
const CROSSHAIR = 'M2 12h3m14 0h3M12 2v3m0 14v3M5 12a7 7 0 1 0 0-.1M9 12a3 3 0 1 0 0-.1';

/** Where to draw the car, as it glides to each new position. */
function usePose(car, path) {
  const [pose, setPose] = useState(null);
  const running = useRef({ glide: null, share: 0 });
  useLayoutEffect(() => {
    if (!car) return undefined;
    const glide = planGlide(running.current.glide, running.current.share, car, path);
    const start = performance.now();
    const timer = setInterval(draw, GLIDE_FRAME_MS);
    function draw() {
      const share = Math.min(1, (performance.now() - start) / glide.duration);
      running.current = { glide, share };
      setPose(poseAt(glide, share));
      if (share === 1) clearInterval(timer);
    }
    draw();
    return () => clearInterval(timer);
  }, [car, path]);
  return car && pose;
}

function Drawing({ project, goal, leg, path, car }) {
  const pose = usePose(car, path);
  function placeAt(point) {
    const { x, y } = project(point);
    return `translate(${x} ${y}) rotate(${point.heading ?? 0})`;
  }
  const line = path && outline(stretchOf(path, pose?.alongM ?? 0).map(project));
  return (
    <svg className="drawing" aria-hidden="true">
      {line && (
        <g data-testid="map-route">
          <path className="casing" d={line} />
          <path className="route" d={line} />
        </g>
      )}
      {pose && (
        <g
          className="car"
          data-testid="map-car"
          data-lat={pose.lat}
          data-lng={pose.lng}
          transform={`${placeAt(pose)} translate(${-mapSizes.car / 2} ${-mapSizes.car / 2})`}
        >
          {CAR_ART.map((part, index) => (
            <path key={index} {...part} />
          ))}
        </g>
      )}
      <g className={`pin ${leg}`} data-testid={`map-${leg}`} transform={placeAt(goal)}>
        <path d="M0 -1v-12" />
        <circle cy="-24" r="11" />
        <circle cy="-24" r="2" />
      </g>
    </svg>
  );
}

/** The car on its line at once, and the base map beneath them when it has come. */
export function TripMap({ size, bottom, goal, leg, car, route, reader: { t, language } }) {
  const path = useMemo(() => (route ? decodePath(route) : null), [route]);
  const { isTaken, recentre, ...lens } = useCamera({
    points: [goal, car, ...(path ? stretchOf(path, car?.alongM ?? 0) : [])].filter(Boolean),
    subject: `${goal.lat} ${goal.lng}`,
    size,
    insets: { top: HEADER_PX, bottom },
  });
  const [view, setView] = useState(lens.camera);
  const base = useMapLibre({
    ...lens,
    size,
    interactive: true,
    style: `/map/style.json?language=${language}`,
    title: t('map.title'),
    onView: setView,
  });
  return (
    <>
      <div {...base} />
      <Drawing project={projector(view, size)} {...{ goal, leg, path, car }} />
      <div className="on-sheet" style={{ bottom }}>
        <small>{t('map.credit')}</small>
        {isTaken && (
          <button aria-label={t('map.recentre')} onClick={recentre}>
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <path d={CROSSHAIR} />
            </svg>
          </button>
        )}
      </div>
    </>
  );
}
