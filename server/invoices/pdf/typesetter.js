// PDFKit draws in one font and one direction. A name may need several of each.
import createBidi from 'bidi-js';
import { sort, sum } from 'd3-array';
import { createFontChooser } from './fonts.js';

const LEADING = 1.5;
const UNKNOWN_LETTER = '\uFFFD';
// Given features, PDFKit shapes a run whole. Word by word, Arabic would come out in the wrong order.
const optionsFor = ({ level }) => ({
  ...(level % 2 === 1 && { features: [] }),
  lineBreak: false,
  baseline: 'alphabetic',
});

const bidi = createBidi();
const segmenter = (granularity) => new Intl.Segmenter('fr', { granularity });
const [LETTERS, WORDS] = [segmenter('grapheme'), segmenter('word')];
const split = (by, text) => Array.from(by.segment(text), ({ segment }) => segment);

/** The stretches of a line that share a font and a direction, from left to right. */
function runsOf(line, fontFor) {
  const embedding = bidi.getEmbeddingLevels(line);
  const runs = [];
  for (const { segment, index } of LETTERS.segment(line)) {
    const level = embedding.levels[index];
    const shown = (level % 2 === 1 && bidi.getMirroredCharacter(segment)) || segment;
    const letter = fontFor(shown) ? shown : UNKNOWN_LETTER;
    const [font, last] = [fontFor(letter), runs.at(-1)];
    // Only a letter tells fontkit that a run goes leftwards, so signs before one stand alone.
    const joins =
      last?.font === font && last.level === level && (level % 2 === 0 || /^\p{L}/u.test(last.text));
    if (joins) last.text += letter;
    else runs.push({ text: letter, font, level, index });
  }
  const visualOrder = bidi.getReorderedIndices(line, embedding);
  return sort(runs, ({ index }) => visualOrder.indexOf(index));
}

function wrap(paragraph, fits) {
  if (fits(paragraph)) return [paragraph];
  const pieces = split(WORDS, paragraph).flatMap((word) =>
    fits(word) ? word : split(LETTERS, word),
  );
  const lines = [''];
  for (const piece of pieces) {
    if (fits(lines.at(-1) + piece)) lines.push(lines.pop() + piece);
    else lines.push(piece.trimStart());
  }
  return lines;
}

/** Gives a function that sets paragraphs in a column of `doc`, and answers where they end. */
export function createTypesetter(doc) {
  const chooseFont = createFontChooser();
  return (paragraphs, { x, y, width, size, color, bold, right }) => {
    const runsIn = (line) => runsOf(line, (letter) => chooseFont(letter, bold));
    const widthOf = (run) => doc.font(run.font, size).widthOfString(run.text, optionsFor(run));
    const fits = (line) => sum(runsIn(line), widthOf) <= width;
    const lines = paragraphs.flatMap((text) =>
      wrap(text.normalize().replace(/\p{Cc}+/gu, ' '), fits),
    );

    for (const [row, line] of lines.entries()) {
      const runs = runsIn(line);
      let left = right ? x + width - sum(runs, widthOf) : x;
      for (const run of runs) {
        doc.font(run.font, size).fillColor(color);
        doc.text(run.text, left, y + size * (1 + row * LEADING), optionsFor(run));
        left += widthOf(run);
      }
    }
    return y + lines.length * size * LEADING;
  };
}
