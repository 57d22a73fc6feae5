/** Puts a view at a pixel of the map, without rendering. */
export function moveMarker(view, { x, y }, { heading = 0 }) {
  const transform = [{ translateX: x }, { translateY: y }, { rotate: `${heading}deg` }];
  view.setNativeProps({ style: { transform } });
}

export const reshapeLine = (line, d) => line.setNativeProps({ d });
