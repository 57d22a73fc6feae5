/** Reads a position written in degrees: `45.405, 6.633`, `N 45° 24.3' E 6° 38.0'`, `45°24'18"N…`. */
import Coordinates from 'coordinate-parser';

const LONGEST_TEXT = 120;
const CAPTIONS =
  /\b(gps|position|coord\p{L}*|lat(itude)?|l(on|ng|ong)(gitude)?)(?!\p{L})[\s.:=]*/giu;
const HEMISPHERES = [
  [/\bnor(th|d)\b/gi, 'N'],
  [/\bs(outh|ud)\b/gi, 'S'],
  // In German and Dutch, O is east. Nobody gives us a place to the "ouest" of Greenwich.
  [/(?<![a-z])(ea?st|oo?st|o)(?![a-z])/gi, 'E'],
  [/\b(w|ou)est\b/gi, 'W'],
];

const hasTwo = (text, pattern) => text.match(pattern)?.length === 2;

/** In "45,405, 6,633" and "45,405,6,633", each number's first comma is its decimal mark. */
const withDecimalPoints = (text) =>
  text.includes('.') ? text : text.replace(/(\d+),(\d+)/g, '$1.$2');

/** @returns {{ lat: number, lng: number } | null} null unless the whole text is a position. */
export function readDegrees(typed) {
  if (typed.length > LONGEST_TEXT || !/\d/.test(typed)) return null;
  const lettered = HEMISPHERES.reduce((text, [name, letter]) => text.replace(name, letter), typed);
  const text = withDecimalPoints(lettered.replace(CAPTIONS, ' '))
    .trim()
    // The parser wants the latitude first.
    .replace(/^(\d[^a-z]*[ew])([^a-z]*[ns])$|^([ew][^a-z]*)([ns][^a-z]*)$/i, '$2$4 $1$3');

  // The parser takes any two numbers, and "74 120" is a postcode.
  const marks = [/\d\.\d\d/g, /[°º˚]/g, /\d:\d+:\d/g];
  const isMarked = marks.some((mark) => hasTwo(text, mark)) || /[ns].*\d.*[ew]/i.test(text);
  if (!isMarked || /(?![nsew])[a-z]/i.test(text)) return null;
  try {
    const position = new Coordinates(text);
    return { lat: position.getLatitude(), lng: position.getLongitude() };
  } catch {
    return null;
  }
}
