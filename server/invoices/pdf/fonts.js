import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';
import { decompress } from 'wawoff2';

const { resolve } = createRequire(import.meta.url);

/** Unpacked once: fontkit would otherwise do it again for each letter. */
async function load(file) {
  const bytes = readFileSync(resolve(file));
  return file.endsWith('.woff2') ? Buffer.from(await decompress(bytes)) : bytes;
}

const fontsource = (family, subset) =>
  load(`@fontsource/${family}/files/${family}-${subset}-400-normal.woff2`);

const BOLD = await load('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf');

// DejaVu has Europe's alphabets, Arabic and Hebrew. Unifont is coarse, but lacks next to nothing.
const REGULAR = [
  await load('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
  await fontsource('noto-sans-devanagari', 'devanagari'),
  await fontsource('noto-sans-thai', 'thai'),
  await fontsource('unifont', 'latin'),
];

/**
 * Gives the first font that has all of a letter, or none. A font remembers what it has drawn, so each
 * document gets its own, and comes out the same whatever was printed before it.
 */
export function createFontChooser() {
  const regular = REGULAR.map((bytes) => create(bytes));
  const bold = [create(BOLD), ...regular];
  return (letter, isBold) =>
    (isBold ? bold : regular).find((font) =>
      [...letter].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0))),
    );
}
