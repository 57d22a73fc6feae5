import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { planGlide, poseAt } from '#rules/glide.js';
import { GLIDE_FRAME_MS } from '../../constants/map';

/**
 * Calls `draw(pose, glide)` at each frame of the car's way to its latest position, and `draw(null)`
 * when there is no car. It never renders: `draw` moves the marker itself.
 */
export function useGlide(car, path, draw) {
  // The whole part counts the glides and the fraction runs through one, so a frame that is still
  // on its way from the UI thread when a new fix arrives is known for an old one.
  const clock = useSharedValue(0);
  const framesPerGlide = useSharedValue(1);
  const running = useRef({ glide: null, number: 0, share: 0 });
  const latestDraw = useRef(draw);
  useLayoutEffect(() => {
    latestDraw.current = draw;
    // A frame may still be on its way from the UI thread when the views that it would move have gone.
    return () => void (latestDraw.current = null);
  });

  const drawAt = useCallback((time) => {
    const { glide, number } = running.current;
    if (!glide || time < number) return;
    running.current.share = time - number;
    latestDraw.current?.(poseAt(glide, time - number), glide);
  }, []);

  useAnimatedReaction(
    () => Math.floor(clock.get() * framesPerGlide.get()),
    (frame, before) => {
      if (frame !== before) scheduleOnRN(drawAt, clock.get());
    },
    [drawAt],
  );

  const { lat, lng, heading, alongM, speed, updatedAt } = car ?? {};
  useEffect(() => {
    const { glide: previous, share } = running.current;
    const position = { lat, lng, heading, alongM, speed, updatedAt };
    const glide = lat === undefined ? null : planGlide(previous, share, position, path);
    const number = running.current.number + 2;
    running.current = { glide, number, share: 0 };
    if (!glide) return void latestDraw.current?.(null);
    drawAt(number);
    framesPerGlide.set(Math.ceil(glide.duration / GLIDE_FRAME_MS));
    clock.set(number);
    clock.set(withTiming(number + 1, { duration: glide.duration, easing: Easing.linear }));
  }, [lat, lng, heading, alongM, speed, updatedAt, path, clock, framesPerGlide, drawAt]);
}
