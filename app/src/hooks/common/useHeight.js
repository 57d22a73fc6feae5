import { useState } from 'react';

/** The height of a view, `guess` until it is known, and the `onLayout` that measures it. */
export function useHeight(guess = 0) {
  const [height, setHeight] = useState(guess);
  // On the web, a screen under another one measures nothing.
  const measure = ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height);
  return [height, measure];
}
