import { use } from 'react';
import { KeptMapContext, KeptMapSlot } from './KeptMap';
import { MapCanvas } from './MapCanvas';

/**
 * The app's map, which fills its parent. Points are `{ lat, lng }`, and every prop is optional.
 *
 * - `pickup`, `stops`, `drop`: pins, with an optional `label`. `user`: the blue dot.
 * - `route`: an encoded polyline. `car`: a position, which glides on the route if it has `alongM`.
 * - `markers`: `{ id, lat, lng, node }`, each node drawn with its middle on the point.
 * - `focus`: the points to keep in view, by default all that is drawn. The camera yields to the
 *   user until they recentre, or a pin or `focusKey` changes.
 * - `insets`: the pixels covered at the `top` and `bottom`.
 * - `centrePin`: a fixed `pickup` or `drop` pin, whose point `onCentreChange` gives after each drag.
 *   `onDrag` tells that one has begun.
 * - `apart`: in a dialog, where it must not take the kept map from the screen beneath.
 */
export function MapView({ apart, ...props }) {
  const slots = use(KeptMapContext);
  return slots && !apart ? <KeptMapSlot slots={slots} map={props} /> : <MapCanvas {...props} />;
}
