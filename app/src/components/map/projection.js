import { zooms } from '../../constants/map';

// Web Mercator, north up, as both map libraries draw it. A view is `{ lat, lng, zoom }`.
const TILE_PX = 512;
const RADIANS = Math.PI / 180;
/** However much the sheet covers, the camera keeps this much to fit its points in. */
const LEAST_ROOM_PX = 40;

const worldPx = (zoom) => TILE_PX * 2 ** zoom;

const toWorld = ({ lat, lng }) => ({
  x: lng / 360,
  y: -Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI),
});

const fromWorld = ({ x, y }) => ({
  lat: Math.atan(Math.sinh(-y * 2 * Math.PI)) / RADIANS,
  lng: x * 360,
});

/** Gives the function that turns a point into pixels from the map's top left corner. */
export function projector(view, size) {
  const [centre, scale] = [toWorld(view), worldPx(view.zoom)];
  return (point) => {
    const { x, y } = toWorld(point);
    return {
      x: (x - centre.x) * scale + size.width / 2,
      y: (y - centre.y) * scale + size.height / 2,
    };
  };
}

export function pointUnder({ x, y }, view, size) {
  const [centre, scale] = [toWorld(view), worldPx(view.zoom)];
  return fromWorld({
    x: centre.x + (x - size.width / 2) / scale,
    y: centre.y + (y - size.height / 2) / scale,
  });
}

/** The tiles of zoom `z` that a view shows, each with its top left corner and its side in pixels. */
export function tilesIn(view, size, z) {
  const side = worldPx(view.zoom) / 2 ** z;
  const centre = toWorld(view);
  const spanOf = (middle, length) => {
    const origin = length / 2 - (middle + 0.5) * worldPx(view.zoom);
    const [first, last] = [0, length].map((edge) => Math.floor((edge - origin) / side));
    const numbers = Array.from({ length: last - first + 1 }, (_, i) => first + i);
    return numbers.map((number) => [number, origin + number * side]);
  };
  return spanOf(centre.x, size.width).flatMap(([x, left]) =>
    spanOf(centre.y, size.height).map(([y, top]) => ({ z, x, y, left, top, side })),
  );
}

/** The closest view that shows every point inside `padding` (`{ top, bottom, sides }`). */
export function viewOf(points, size, padding, closest = zooms.street) {
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of points.map(toWorld)) {
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  const width = Math.max(size.width - 2 * padding.sides, LEAST_ROOM_PX);
  const height = Math.max(size.height - padding.top - padding.bottom, LEAST_ROOM_PX);
  const fitting = Math.log2(Math.min(width / (right - left), height / (bottom - top)) / TILE_PX);
  const zoom = Math.max(zooms.least, Math.min(closest, fitting));
  const y = (top + bottom) / 2 + (padding.bottom - padding.top) / 2 / worldPx(zoom);
  return { ...fromWorld({ x: (left + right) / 2, y }), zoom };
}

export const lngLat = ({ lat, lng }) => [lng, lat];

/** Points closer than this on the screen add nothing to the line but work. */
const FINEST_PX = 1.5;

/** A line of pixels as the `d` of an SVG path. */
export function outline(pixels) {
  let d = '';
  let last = null;
  for (const [index, pixel] of pixels.entries()) {
    const isNear = last && Math.abs(pixel.x - last.x) + Math.abs(pixel.y - last.y) < FINEST_PX;
    if (isNear && index < pixels.length - 1) continue;
    d += `${last ? 'L' : 'M'}${pixel.x.toFixed(1)} ${pixel.y.toFixed(1)}`;
    last = pixel;
  }
  return d;
}
