import { Refusal } from '../base/refusal.js';
import { timeText } from '../base/wording.js';
import { stretchName } from './closures.js';

const DETOUR_TEXTS = {
  en: ({ road, until }) => `${road} is closed until ${until}, so the route goes round.`,
  fr: ({ road, until }) => `${road} : route fermée jusqu’au ${until}, l’itinéraire est dévié.`,
};

export const closureWords = ({ stretchId, until }, language) => ({
  road: stretchName(stretchId),
  until: until && timeText(until, language),
});

export const detourText = (closure, language) =>
  DETOUR_TEXTS[language](closureWords(closure, language));

/** Says that no road is open and, given the `closure`, which would help and when it reopens. */
export function closureRefusal(closure, earliestArrival) {
  if (!closure) return new Refusal('no_route');
  const closed = closure.until ? 'no_route.closed_until' : 'no_route.never_open';
  return new Refusal(
    earliestArrival ? 'no_route.arrival' : closed,
    (language) => ({
      ...closureWords(closure, language),
      when: earliestArrival && timeText(earliestArrival, language),
    }),
    { stretchId: closure.stretchId, reopensAt: closure.until, earliestArrival },
  );
}
