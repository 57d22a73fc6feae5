import { STRETCHES } from '#region/stretches/index.js';
import { stretchName } from '../roads/closures.js';

const NEVER_OPEN = STRETCHES.filter(({ season }) => season === 'always').map(({ id }) => id);

const CLOSURE_TEXTS = {
  en: (name) => `${name} is closed on that date, so the route goes round.`,
  fr: (name) => `${name} : route fermée à cette date, l’itinéraire fait le tour.`,
};

/** What a rider should know about a quote: why it goes the long way, and where the car stops. */
export function noticesFor(region, { pickup, drop }, closed, language) {
  const direct = region.roads.route(pickup, drop, { closed: NEVER_OPEN });
  const closures = (direct.stretches ?? [])
    .filter((id) => closed.includes(id))
    .map((id) => ({ kind: 'closure', message: CLOSURE_TEXTS[language](stretchName(id)) }));
  const kerbs = new Set([pickup, drop].map((end) => region.places.resortAt(end)?.note?.[language]));
  return [
    ...closures,
    ...[...kerbs].filter(Boolean).map((message) => ({ kind: 'car_free', message })),
  ];
}
