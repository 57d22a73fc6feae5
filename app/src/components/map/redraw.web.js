/** Puts an element at a pixel of the map, without rendering, and notes the point that it marks. */
export function moveMarker(element, { x, y }, { lat, lng, heading = 0 }) {
  element.style.transform = `translate(${x}px, ${y}px) rotate(${heading}deg)`;
  Object.assign(element.dataset, { lat, lng, heading });
}

/** On the web, react-native-svg reads a shape's new attributes from `style`. */
export const reshapeLine = (line, d) => line.setNativeProps({ style: { d } });
