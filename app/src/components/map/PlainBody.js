import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { Drawing } from './Drawing';
import { pointUnder } from './projection';

/** The floor, where no map library can run: the drawing alone, always on its focus. */
export function PlainBody({ camera, onPress, ...drawn }) {
  const drawing = useRef(null);
  useLayoutEffect(() => drawing.current.look(camera), [camera]);
  const press = ({ nativeEvent: { locationX: x, locationY: y } }) =>
    onPress?.(pointUnder({ x, y }, camera, drawn.size));
  return (
    <View
      style={drawn.size}
      onStartShouldSetResponder={() => Boolean(onPress)}
      onResponderRelease={press}
    >
      <Drawing ref={drawing} {...drawn} />
    </View>
  );
}
