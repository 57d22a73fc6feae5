const shield = document.createElement('div');
// A click on it must not take the focus from a field that has just opened.
shield.addEventListener('mousedown', (event) => event.preventDefault());

let frame;

/**
 * Covers the guarded spot while something new lies under it. A page changes at once, so a second
 * tap could also reach a field or the map. It tells whatever drives the browser to wait, too.
 */
export function showShield(guardedSpot) {
  cancelAnimationFrame(frame);
  const spot = guardedSpot();
  if (!spot) return shield.remove();
  frame = requestAnimationFrame(() => {
    const { view, x, y, radius } = spot;
    const under = document.elementsFromPoint(x, y).find((element) => element !== shield);
    shield.style.cssText = `position: fixed; z-index: 2147483647; inset: 0; clip-path: circle(${radius + 1}px at ${x}px ${y}px)`;
    if (view?.contains(under ?? null)) shield.remove();
    else if (!shield.isConnected) document.body.append(shield);
    showShield(guardedSpot);
  });
}
