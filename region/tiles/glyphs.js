// Mapbox on phones draws a label only from glyphs that the style's server gives it: signed distance
// fields at 24 px, in files of 256 characters. They are made here from the app's own typeface.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { gzipSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { FONTS } from './labelLayers.js';

const SIZE_PX = 24;
const BORDER_PX = 3;
/** The field falls by 255 over this distance, and stands at `EDGE` on the outline. */
const RADIUS_PX = 8;
const EDGE = 191;
/** Renderers expect a glyph's top to be counted from this far above the baseline. */
const ASCENT_PX = 26;
const CURVE_STEPS = 5;
/** Latin, its extension, and punctuation such as the curly apostrophe. */
const RANGE_STARTS = [0, 256, 8192];

/** A TrueType outline as straight `[x1, y1, x2, y2]` segments, with y growing downwards. */
function segmentsOf({ commands }) {
  const segments = [];
  let [pen, start] = [];
  const lineTo = (x, y) => {
    if (x !== pen[0] || y !== pen[1]) segments.push([...pen, x, y]);
    pen = [x, y];
  };
  for (const { type, x, y, x1, y1 } of commands) {
    if (type === 'M') pen = start = [x, y];
    else if (type === 'Z') lineTo(...start);
    else if (type === 'L') lineTo(x, y);
    else {
      const [x0, y0] = pen;
      for (let step = 1; step <= CURVE_STEPS; step++) {
        const t = step / CURVE_STEPS;
        const along = (a, b, c) => (1 - t) ** 2 * a + 2 * t * (1 - t) * b + t * t * c;
        lineTo(along(x0, x1, x), along(y0, y1, y));
      }
    }
  }
  return segments;
}

/** The distance from a point to the outline: positive within the letter, negative outside. */
function depthAt(segments, x, y) {
  let [nearest, winding] = [Infinity, 0];
  for (const [x1, y1, x2, y2] of segments) {
    const [dx, dy] = [x2 - x1, y2 - y1];
    const t = Math.max(0, Math.min(1, ((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy)));
    nearest = Math.min(nearest, (x1 + t * dx - x) ** 2 + (y1 + t * dy - y) ** 2);
    if (y1 > y !== y2 > y && x < x1 + (dx * (y - y1)) / dy) winding += Math.sign(dy);
  }
  return (winding === 0 ? -1 : 1) * Math.sqrt(nearest);
}

function writeGlyph({ font, code }, pbf) {
  const glyph = font.charToGlyph(String.fromCodePoint(code));
  const path = glyph.getPath(0, 0, SIZE_PX);
  const segments = segmentsOf(path);
  const { x1, y1, x2, y2 } = path.getBoundingBox();
  const [left, top] = [Math.floor(x1), Math.floor(y1)];
  const [width, height] = [Math.ceil(x2) - left, Math.ceil(y2) - top];

  pbf.writeVarintField(1, code);
  if (segments.length > 0) {
    const columns = width + 2 * BORDER_PX;
    const field = Uint8ClampedArray.from({ length: columns * (height + 2 * BORDER_PX) }, (_, i) => {
      const x = left - BORDER_PX + (i % columns) + 0.5;
      const y = top - BORDER_PX + Math.floor(i / columns) + 0.5;
      return EDGE + (255 * depthAt(segments, x, y)) / RADIUS_PX;
    });
    pbf.writeBytesField(2, field);
  }
  pbf.writeVarintField(3, width);
  pbf.writeVarintField(4, height);
  pbf.writeSVarintField(5, left);
  pbf.writeSVarintField(6, -top - ASCENT_PX);
  pbf.writeVarintField(7, Math.round((glyph.advanceWidth * SIZE_PX) / font.unitsPerEm));
}

function rangeFile(name, start, glyphs) {
  const pbf = new PbfWriter();
  pbf.writeMessage(1, () => {
    pbf.writeStringField(1, name);
    pbf.writeStringField(2, `${start}-${start + 255}`);
    for (const glyph of glyphs) pbf.writeMessage(3, writeGlyph, glyph);
  });
  return gzipSync(pbf.finish());
}

const sectionOf = (name, start) => `glyphs ${name} ${start}`;

/** The gzipped glyph files of the style's fonts, as sections of the pack. */
export function packGlyphs() {
  // Loaded here, because only a build needs it.
  const require = createRequire(import.meta.url);
  const opentype = require('opentype.js');
  const files = Object.values(FONTS).flatMap((name) => {
    const file = require.resolve(
      `@expo-google-fonts/plus-jakarta-sans/${name.split('_')[1]}/${name}.ttf`,
    );
    const font = opentype.parse(new Uint8Array(readFileSync(file)).buffer);
    return RANGE_STARTS.map((start) => {
      const glyphs = Array.from({ length: 256 }, (_, i) => ({ font, code: start + i })).filter(
        ({ code }) => font.charToGlyphIndex(String.fromCodePoint(code)) > 0,
      );
      return [sectionOf(name, start), rangeFile(name, start, glyphs)];
    });
  });
  return Object.fromEntries(files);
}

/**
 * Returns `glyphs(font, start)`. A range that we lack is an empty file and not an error, since a
 * renderer drops a tile's labels, all of them, when one request for glyphs fails.
 */
export const openGlyphs = (sections) => (name, start) =>
  sections[sectionOf(name, start)] ?? rangeFile(name, start, []);
