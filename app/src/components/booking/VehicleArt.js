import { useId } from 'react';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { vehiclePaint as paint } from '../../constants/booking';

const SHAPES = {
  sedan: {
    body: 'M5 44c-2-3-2-8-1-12 .4-1.6 1.5-2.3 3-2.5L20 28c7-6 14-10 26-10.5 9-.4 17-.2 22 1.5 5 2 11 6 16 9.5 11 .8 22 2.5 28 5.5 4 2 5 6 3.5 10-.5 1.5-1.5 2-3.5 2H9c-2 0-3-.5-4-2z',
    glass:
      'M27 28.5c6-5 12-7.8 20-8.3h3.5v8.6zM53 20.1c5-.1 10 .2 13.5 1.4 4 1.5 8 4.5 12 7.7L53 28.9z',
    seams: 'M52 30v13M79 31c1.5 4 1.5 8 1 12M35 32.5h5M57 32.8h5',
    headlight: 'M105 33.5c4 1 7 2.2 9 4.3-4 0-7.5-1.3-9-4.3z',
    taillight: 'M4 32l8-.5c-1 2.3-4 3.5-8.4 3.5z',
  },
  van: {
    body: 'M4 43V27c0-6 1-12 3-15 1-1.5 2.5-2 5-2h58c7 0 11 1 15 4.5L98 26c7 1.5 13 4 16 7 2.5 3 2.5 8 1.5 11-.5 1.5-1.5 2-3.5 2H7c-2 0-3-1-3-3z',
    glass:
      'M9 25c0-4 .7-8 2-10.5h23V25zM37 14.5h26v11.2l-26-.6zM66 14.5h6c5 0 8 .8 11 3.3l9.5 8.7-26.5-.7z',
    seams: 'M35.5 27v10M64.5 27v16M56 30h5M68 30h5M10 29.5h25',
    headlight: 'M104 30c4.5 1.2 8 3 10.3 6-4.5-.3-8.5-2-10.3-6z',
    taillight: 'M4 27h3.5v8H4z',
  },
};

const Fade = ({ id, from, to }) => (
  <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
    <Stop offset="0" stopColor={from} />
    <Stop offset="1" stopColor={to} />
  </LinearGradient>
);

export function VehicleArt({ vehicleClass, width = 76 }) {
  // Gradients are named page-wide on the web, where a hidden screen's would not paint.
  const id = useId().replace(/\W/g, '');
  const shape = SHAPES[vehicleClass];
  return (
    <Svg width={width} height={width / 2} viewBox="0 0 120 60" aria-hidden>
      <Defs>
        <Fade id={`${id}body`} from={paint.bodyTop} to={paint.bodyBottom} />
        <Fade id={`${id}glass`} from={paint.glassTop} to={paint.glassBottom} />
      </Defs>
      <Ellipse cx={60} cy={53} rx={57} ry={3} fill={paint.shadow} />
      <Path d={shape.body} fill={`url(#${id}body)`} />
      <Path d={shape.glass} fill={`url(#${id}glass)`} />
      <Path d={shape.seams} fill="none" stroke={paint.trim} strokeWidth={0.8} />
      <Path d={shape.headlight} fill={paint.headlight} />
      <Path d={shape.taillight} fill={paint.taillight} />
      {[27, 95].map((x) => (
        <G key={x}>
          <Circle cx={x} cy={44} r={9} fill={paint.tyre} />
          <Circle cx={x} cy={44} r={5.5} fill={paint.rim} />
          <Circle cx={x} cy={44} r={1.8} fill={paint.trim} />
        </G>
      ))}
    </Svg>
  );
}
