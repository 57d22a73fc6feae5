import { useState } from 'react';
import { pinnedPlace } from '../../utils/draft';
import { useAddressAt } from './useAddressSearch';

/** A pin that opens on `start`, and stands for `unmoved` until its map is dragged. */
export function usePin(start, unmoved = start) {
  const [moved, setMoved] = useState(null);
  const [dragging, setDragging] = useState(false);
  const address = useAddressAt(moved);
  const rested = moved ? address.data && pinnedPlace(start, address.data) : unmoved;
  const place = dragging ? null : rested;
  const outside = place?.served === false;
  function restAt(point) {
    setMoved(point);
    setDragging(false);
  }
  return {
    address,
    pending: dragging || address.isLoading,
    outside,
    /** Null while there is nothing to confirm. */
    place: place && !outside ? { ...place, confirmPin: false, rough: false } : null,
    map: {
      // The map may come back from another screen.
      ...(moved && { focus: [moved] }),
      onDrag: () => setDragging(true),
      onCentreChange: restAt,
      onRecentre: () => restAt(null),
    },
  };
}
