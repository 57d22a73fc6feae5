import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { zooms } from '../../constants/map';
import { Drawing } from './Drawing';
import { pointUnder } from './projection';
import { SketchedGround } from './SketchedGround';

function dragged(view, { changeX, changeY }, size) {
  const centre = { x: size.width / 2 - changeX, y: size.height / 2 - changeY };
  return { ...view, ...pointUnder(centre, view, size) };
}

function pinched(view, { scaleChange }) {
  const zoom = view.zoom + Math.log2(scaleChange);
  return { ...view, zoom: Math.min(zooms.most, Math.max(zooms.least, zoom)) };
}

/** The map where no map library can run: a phone with no Mapbox token, or a browser with no WebGL. */
export function PlainBody({ camera, interactive, onGrab, onRelease, onPress, ...drawn }) {
  const drawing = useRef(null);
  const [handled, setHandled] = useState(camera);
  const view = camera ?? handled;
  useLayoutEffect(() => drawing.current.look(view), [view]);

  const moving = (gesture, move) =>
    gesture
      .enabled(interactive)
      .runOnJS(true)
      .onStart(() => {
        setHandled(view);
        onGrab();
      })
      .onChange((event) => setHandled((before) => move(before, event, drawn.size)))
      .onEnd(() => onRelease(view));
  const gesture = Gesture.Race(
    Gesture.Simultaneous(moving(Gesture.Pan(), dragged), moving(Gesture.Pinch(), pinched)),
    Gesture.Tap()
      .withTestId('map-tap')
      .enabled(Boolean(onPress))
      .runOnJS(true)
      .onEnd((event) => onPress(pointUnder(event, view, drawn.size))),
  );
  return (
    <GestureHandlerRootView style={drawn.size}>
      <GestureDetector gesture={gesture}>
        <View style={drawn.size} collapsable={false}>
          <SketchedGround view={view} size={drawn.size} insets={drawn.insets} />
          <Drawing ref={drawing} {...drawn} />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
