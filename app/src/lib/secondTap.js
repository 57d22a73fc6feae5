import { showShield } from './tapShield';

/** How long after a tap the next one at that spot may be the same gesture, or a bump in the road. */
const DOUBLE_TAP_MS = { usual: 550, weighty: 1000 };
/** Nobody reads a control and aims at it faster. */
const READING_MS = 400;
/** What appears this soon after a tap is its effect. Its own control may wait on a slow answer. */
const EFFECT_WITHIN_MS = { others: 1000, own: 10_000 };
/** How far apart the two taps of one gesture land. */
const SLIP = { finger: 32, mouse: 12 };

/**
 * The last tap that counted. A `control` is any object that stands for one control in one meaning.
 * @type {{ control: object, view: unknown, x: number, y: number, radius: number, at: number, until: number } | null}
 */
let last = null;

const guardedSpot = () => (last && performance.now() < last.until ? last : null);

function guard(spot, forMs) {
  last = { ...spot, until: Math.max(spot.until ?? 0, performance.now() + forMs) };
  showShield(guardedSpot);
}

/**
 * Whether a press counts. It does not when it lands where the last one just did, on something else.
 * Any other spot, the same control again, the keyboard and screen readers are never held up.
 */
export function acceptTap(control, event, { weighty } = {}) {
  const { pageX: x, pageY: y, pointerType, detail } = event?.nativeEvent ?? {};
  const pointed = Boolean(x || y) && detail !== 0;
  if (!pointed) return true;
  const spot = guardedSpot();
  const samePlace = spot && Math.hypot(x - spot.x, y - spot.y) < spot.radius;
  if (samePlace && spot.control !== control) return false;
  const radius = pointerType === 'mouse' ? SLIP.mouse : SLIP.finger;
  guard(
    { control, view: event.currentTarget, x, y, radius, at: performance.now() },
    weighty ? DOUBLE_TAP_MS.weighty : DOUBLE_TAP_MS.usual,
  );
  return true;
}

/** A control has come or gone. If the last tap did that, there must be time to see the result. */
export function noteControlChange(control) {
  if (!last?.control) return;
  const own = last.control === control;
  if (performance.now() - last.at > EFFECT_WITHIN_MS[own ? 'own' : 'others']) return;
  guard(own ? { ...last, view: null } : last, READING_MS);
}

/** For what opens by itself, such as an offer, under a finger that was on its way elsewhere. */
export const guardWholeScreen = () => guard({ x: 0, y: 0, radius: 10_000 }, READING_MS);
