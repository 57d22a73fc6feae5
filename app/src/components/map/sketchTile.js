// Turns a vector tile into SVG shapes and names, by the same style that the map libraries read.
import { VectorTile } from '@mapbox/vector-tile';
import { createExpression, featureFilter, isExpression } from '@maplibre/maplibre-gl-style-spec';
import { PbfReader } from 'pbf';

const pathOf = (lines) =>
  lines.map((line) => `M${line.map(({ x, y }) => `${x} ${y}`).join('L')}`).join('');

/** A function from a feature to the value of a style's property. */
function readerOf(property, zoom) {
  if (!isExpression(property)) return () => property;
  const { value: expression } = createExpression(property, 'property');
  return (feature) => expression.evaluate({ zoom }, feature);
}

function shapeOf({ id, type, paint, layout }, features, zoom) {
  const painted = (name) => readerOf(paint[`${type}-${name}`], zoom)();
  return {
    id,
    d: features.map((feature) => (feature.d ??= pathOf(feature.loadGeometry()))).join(''),
    colour: painted('color'),
    opacity: painted('opacity'),
    width: painted('width'),
    dashes: painted('dasharray'),
    cap: layout?.['line-cap'],
  };
}

/** A dot is a line of no length with round ends, drawn over a wider one for its rim. */
function dotsOf({ id, paint }, features, zoom) {
  const d = features.map((feature) => `${pathOf(feature.loadGeometry())}h0`).join('');
  const width = 2 * readerOf(paint['circle-radius'], zoom)();
  const dots = { id, d, cap: 'round', colour: paint['circle-color'], width };
  const rims = {
    id: `${id}-rim`,
    colour: paint['circle-stroke-color'],
    width: width + 2 * paint['circle-stroke-width'],
  };
  return [{ ...dots, ...rims }, dots];
}

function namesOf({ layout, paint }, features, zoom, order) {
  const [textOf, colourOf] = [layout['text-field'], paint['text-color']].map((property) =>
    readerOf(property, zoom),
  );
  const size = readerOf(layout['text-size'], zoom)();
  const look = {
    size,
    drop: layout['text-anchor'] === 'top' ? size * (layout['text-offset'][1] + 0.5) : 0,
    font: layout['text-font'][0],
    halo: paint['text-halo-color'],
    padding: readerOf(layout['text-padding'], zoom)(),
  };
  return features.map((feature) => {
    const [[{ x, y }]] = feature.loadGeometry();
    return {
      ...look,
      text: textOf(feature),
      colour: colourOf(feature),
      across: x / feature.extent,
      down: y / feature.extent,
      order,
      rank: feature.properties.rank ?? 0,
    };
  });
}

/**
 * Gives `sketch(style, zoom)`, which answers `{ extent, shapes, names }`. Shapes are in the tile's
 * own units, `extent` to a side. Names along roads are left out.
 */
export function openTile(bytes) {
  const { layers } = new VectorTile(new PbfReader(new Uint8Array(bytes)));
  const featuresOf = Object.fromEntries(
    Object.entries(layers).map(([name, layer]) => [
      name,
      Array.from({ length: layer.length }, (_, i) => layer.feature(i)),
    ]),
  );
  let last = {};

  return (style, zoom) => {
    if (last.style === style && last.zoom === zoom) return last;
    last = { style, zoom, extent: Object.values(layers)[0]?.extent, shapes: [], names: [] };
    style.layers.forEach((layer, order) => {
      const { minzoom = 0, maxzoom = Infinity } = layer;
      if (zoom < minzoom || zoom >= maxzoom || layer.layout?.['symbol-placement']) return;
      const { filter } = featureFilter(layer.filter, 'filter');
      const features = featuresOf[layer['source-layer']]?.filter((one) => filter({ zoom }, one));
      if (!features?.length) return;
      if (layer.type === 'symbol') last.names.push(...namesOf(layer, features, zoom, order));
      else if (layer.type === 'circle') last.shapes.push(...dotsOf(layer, features, zoom));
      else last.shapes.push(shapeOf(layer, features, zoom));
    });
    return last;
  };
}
