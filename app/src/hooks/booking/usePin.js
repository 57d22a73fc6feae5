import { useState } from 'react';
import { pinnedPlace } from '../../utils/draft';
import { useAddressAt } from './useAddressSearch';

/** A pin that opens on `start`, and stands for `unmoved` until its map is dragged. */
export function usePin(start, unmoved = start) {
  const [moved, setMoved] = useState(null);
  const address = useAddressAt(moved);
  const place = moved ? address.data && pinnedPlace(start, address.data) : unmoved;
  const outside = place?.served === false;
  return {
    address,
    outside,
    /** Null while there is nothing to confirm. */
    place: place && !outside ? { ...place, confirmPin: false, rough: false } : null,
    map: { onCentreChange: setMoved, onRecentre: () => setMoved(null) },
  };
}
