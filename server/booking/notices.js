import { detourText } from '../roads/wording.js';

/** What a rider should know about a quote: why it goes the long way, and where the car stops. */
export function noticesFor({ places }, points, way, language) {
  const kerbs = new Set(points.map((point) => places.resortAt(point)?.note?.[language]));
  return [
    ...way.avoided.map((closure) => ({ kind: 'closure', message: detourText(closure, language) })),
    ...[...kerbs].filter(Boolean).map((message) => ({ kind: 'car_free', message })),
  ];
}
