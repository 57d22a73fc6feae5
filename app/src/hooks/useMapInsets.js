import { useState } from 'react';

/** How much of a map its top bar and its sheet cover. */
export function useMapInsets() {
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  return {
    insets: { top, bottom },
    onTopLayout: ({ nativeEvent: { layout } }) =>
      layout.height > 0 && setTop(layout.y + layout.height),
    onSheetHeight: setBottom,
  };
}
