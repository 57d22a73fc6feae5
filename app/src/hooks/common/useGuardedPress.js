import { useLayoutEffect, useMemo } from 'react';
import { acceptTap, noteControlChange } from '../../lib/secondTap';

/** An `onPress` that ignores a second tap meant for what stood here before, or for an old `meaning`. */
export function useGuardedPress(onPress, { meaning, weighty } = {}) {
  const control = useMemo(() => ({ meaning }), [meaning]);
  useLayoutEffect(() => {
    noteControlChange(control);
    return () => noteControlChange(control);
  }, [control]);
  return (event) => {
    if (acceptTap(control, event, { weighty })) onPress();
  };
}
