import { useState } from 'react';
import { pinnedPlace } from '../../utils/draft';
import { useAddressAt } from './useAddressSearch';

/** A pin that opens on `start`, and stands for `unmoved` until its map is dragged. */
export function usePin(start, unmoved = start) {
  const [moved, setMoved] = useState(null);
  const [dragging, setDragging] = useState(false);
  const address = useAddressAt(moved);
  const place = moved ? address.data && pinnedPlace(start, address.data) : unmoved;
  const outside = place?.served === false;
  const named = place && !outside ? { ...place, confirmPin: false, rough: false } : null;
  function restAt(point) {
    setMoved(point);
    setDragging(false);
  }
  return {
    address,
    /** It stays through a drag, which would be cut short if the map changed size. */
    named,
    outside,
    /** Null while there is nothing to confirm. */
    place: dragging ? null : named,
    map: {
      // The map may come back from another screen.
      ...(moved && { focus: [moved] }),
      onDrag: () => setDragging(true),
      onCentreChange: restAt,
      onRecentre: () => restAt(null),
    },
  };
}
