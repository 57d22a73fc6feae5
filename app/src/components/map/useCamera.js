import { useMemo, useState } from 'react';
import { mapSizes, WHOLE_REGION } from '../../constants/map';
import { pointUnder, viewOf } from './projection';

/** Room for a marker that stands on the edge of what is shown, with and without a label. */
const MARGINS = {
  plain: { top: 48, bottom: 40, sides: 48 },
  labelled: { top: 76, bottom: 40, sides: mapSizes.pinLabel / 2 + 6 },
  centred: { top: 0, bottom: 0, sides: 0 },
};

/**
 * Keeps `points` in the clear part of the map until the user moves it, and again once `subject`
 * changes or they recentre. `camera` is null while the map is theirs.
 */
export function useCamera({ points, subject, size, insets, labelled, centrePin, ...tell }) {
  const [taken, setTaken] = useState(null);
  const frame = [size?.width, size?.height, insets.top, insets.bottom].join();
  if (taken && taken.subject !== subject) setTaken(null);
  else if (taken?.frame && taken.frame !== frame) setTaken({ ...taken, frame: null });
  const margin = MARGINS[centrePin ? 'centred' : labelled ? 'labelled' : 'plain'];
  const padding = {
    top: insets.top + margin.top,
    bottom: insets.bottom + margin.bottom,
    sides: margin.sides,
  };
  const pinAt = size && { x: size.width / 2, y: (size.height + insets.top - insets.bottom) / 2 };

  function wantedView() {
    if (!size) return null;
    if (!taken) return viewOf(points.length > 0 ? points : WHOLE_REGION, size, padding);
    // The chosen point stays under the pin when the sheet grows or shrinks.
    return taken.point && !taken.frame ? viewOf([taken.point], size, padding, taken.zoom) : null;
  }
  const { lat, lng, zoom } = wantedView() ?? {};
  const camera = useMemo(() => (zoom ? { lat, lng, zoom } : null), [lat, lng, zoom]);

  return {
    camera,
    pinAt,
    isTaken: Boolean(taken),
    recentre: () => setTaken(null),
    onGrab() {
      setTaken({ subject });
      tell.onDrag?.();
    },
    onRelease(view) {
      if (!centrePin) return;
      const point = pointUnder(pinAt, view, size);
      setTaken({ subject, point, zoom: view.zoom, frame });
      tell.onCentreChange?.(point);
    },
  };
}
