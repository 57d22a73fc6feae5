import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** How much of a map its top bar and its sheet cover. `sheetShare` stands in until the sheet is up. */
export function useMapInsets(sheetShare = 0.5) {
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(useWindowDimensions().height * sheetShare);
  return {
    insets: { top, bottom },
    onTopLayout: ({ nativeEvent: { layout } }) =>
      layout.height > 0 && setTop(layout.y + layout.height),
    onSheetHeight: setBottom,
  };
}
