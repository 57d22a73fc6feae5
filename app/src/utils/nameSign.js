/** A bold capital is about this wide for its size, and a line this high. */
const LETTER_WIDTH = 0.72;
export const LINE_HEIGHT = 1.2;

/** Chinese, Japanese and Korean letters are square. */
const widthOf = (text) =>
  [...text].reduce((sum, letter) => sum + (letter >= '\u2E80' ? 1 : LETTER_WIDTH), 0);

function wrap(words, most) {
  const lines = [];
  for (const word of words) {
    const longer = (lines.at(-1) ?? '') + word;
    if (lines.length > 0 && longer.trim().length <= most) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines.map((line) => line.trim());
}

/** The `lines` and `fontSize` that make a name largest on a sign, with no word broken. */
export function fitName(name, { width, height }) {
  const words = name.match(/[^\s-]+[\s-]*/g) ?? [name];
  const layouts = Array.from(name, (_, most) => {
    const lines = wrap(words, most + 1);
    const widest = Math.max(...lines.map(widthOf));
    const fontSize = Math.floor(Math.min(width / widest, height / lines.length / LINE_HEIGHT));
    return { lines, fontSize };
  });
  return layouts.reduce((best, layout) => (layout.fontSize >= best.fontSize ? layout : best));
}
