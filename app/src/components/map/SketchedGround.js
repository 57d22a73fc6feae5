import { useQueries } from '@tanstack/react-query';
import axios from 'axios';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, G, Path, Rect, Text } from 'react-native-svg';
import { useBaseStyle } from '../../hooks/map/useBaseStyle';
import { Credit } from './Credit';
import { tilesIn } from './projection';

/** A letter's width as a share of the font's size, which is near enough to keep names apart. */
const LETTER_WIDTH = 0.58;
const HALO_PX = 2.6;

const keyOf = ({ z, x, y }) => `${z}-${x}-${y}`;

async function loadTile(url) {
  const [{ openTile }, { data }] = await Promise.all([
    // Few browsers come here, so the others need not load the decoder.
    import('./sketchTile'),
    // Not through our client: a map that fails must not put the whole app offline.
    axios(url, { responseType: 'arraybuffer' }),
  ]);
  return openTile(data);
}

/** The tiles in view that have arrived, each with its place on the screen and its sketch. */
function useSketches(style, view, size) {
  const tiles = Object.values(style.sources)
    .filter(({ minzoom = 0 }) => minzoom <= view.zoom)
    .flatMap(({ tiles: [template], maxzoom }) =>
      tilesIn(view, size, Math.min(maxzoom, Math.floor(view.zoom))).map((tile) => ({
        ...tile,
        url: template.replace(/\{(\w)\}/g, (_, name) => tile[name]),
      })),
    );
  const loaded = useQueries({
    queries: tiles.map((tile) => ({
      queryKey: ['mapTile', keyOf(tile)],
      queryFn: () => loadTile(tile.url),
      staleTime: Infinity,
    })),
  });
  // In steps, so that a camera which follows a car only moves what is already sketched.
  const zoom = Math.round(view.zoom * 2) / 2;
  return tiles.flatMap((tile, i) =>
    loaded[i].data ? { ...loaded[i].data(style, zoom), ...tile } : [],
  );
}

/** The names that fit, the weightiest first. */
function spacedNames(sketches, size) {
  const all = sketches
    .flatMap(({ names, left, top, side }) =>
      names.map((name) => ({
        ...name,
        x: left + name.across * side,
        y: top + name.down * side + name.drop,
      })),
    )
    .filter(({ x, y }) => x > 0 && y > 0 && x < size.width && y < size.height)
    .sort((a, b) => b.order - a.order || a.rank - b.rank);
  const widthOf = ({ text, size: fontSize }) => text.length * fontSize * LETTER_WIDTH;
  const clash = (a, b) =>
    Math.abs(a.x - b.x) < (widthOf(a) + widthOf(b)) / 2 + a.padding &&
    Math.abs(a.y - b.y) < (a.size + b.size) / 2 + a.padding;
  const placed = [];
  for (const name of all) if (!placed.some((other) => clash(name, other))) placed.push(name);
  return placed;
}

function Tile({ id, left, top, side, extent, shapes }) {
  const scale = side / extent;
  const paintOf = ({ colour, opacity, width, dashes, cap }) =>
    width === undefined
      ? { fill: colour, fillOpacity: opacity }
      : {
          fill: 'none',
          stroke: colour,
          strokeOpacity: opacity,
          strokeWidth: width / scale,
          strokeDasharray: dashes?.map((length) => (length * width) / scale),
          strokeLinecap: cap,
          strokeLinejoin: 'round',
        };
  return (
    <>
      <ClipPath id={id}>
        {/* On whole pixels, or the ground would show through between two tiles. */}
        <Rect
          x={Math.floor(left)}
          y={Math.floor(top)}
          width={Math.ceil(side) + 1}
          height={Math.ceil(side) + 1}
        />
      </ClipPath>
      <G clipPath={`url(#${id})`}>
        <G transform={`translate(${left} ${top}) scale(${scale})`}>
          {shapes.map((shape) => (
            <Path key={shape.id} d={shape.d} {...paintOf(shape)} />
          ))}
        </G>
      </G>
    </>
  );
}

function Name({ text, x, y, size, font, colour, halo }) {
  const look = { x, y: y + size / 3, fontSize: size, fontFamily: font, textAnchor: 'middle' };
  return (
    <>
      <Text {...look} stroke={halo} strokeWidth={HALO_PX} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...look} fill={colour}>
        {text}
      </Text>
    </>
  );
}

/** Our base map drawn as SVG, where no map library can run. Without tiles it draws nothing. */
export function SketchedGround({ view, size, insets }) {
  const style = useBaseStyle();
  const mapId = useId();
  const sketches = useSketches(style, view, size);
  if (sketches.length === 0) return null;
  const backgroundColor = style.layers[0].paint['background-color'];
  return (
    <>
      <View aria-hidden pointerEvents="none" style={[StyleSheet.absoluteFill, { backgroundColor }]}>
        <Svg testID="map-ground" {...size}>
          {sketches
            .filter(({ shapes }) => shapes.length > 0)
            .map((sketch) => (
              <Tile key={keyOf(sketch)} id={mapId + keyOf(sketch)} {...sketch} />
            ))}
          {spacedNames(sketches, size).map((name) => (
            <Name key={`${name.text} ${name.across} ${name.down}`} {...name} />
          ))}
        </Svg>
      </View>
      <Credit insets={insets} />
    </>
  );
}
