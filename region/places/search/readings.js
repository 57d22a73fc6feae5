/** The ways to read a query. A reading is `{ words, cost, house?, pieces? }`. */
import { listLength } from '../../pack/lists.js';
import {
  MEANINGS,
  NUMBER_SUFFIXES,
  SHORT_FORMS,
  SMALL_WORDS,
  isNumber,
  isStreetWord,
  spellOut,
} from '../words.js';
import { COST } from './costs.js';

const MOST_SPLITS = 3;
const MOST_READINGS = 8;

/** Up to three ways to cut a word into known ones, the likeliest first: "alpedhuez". */
function splitsOf({ lexicon, wordLabels, labelEntries }, text, isLast) {
  function rarityOf(piece, isEnd) {
    const word = lexicon.find(spellOut(piece));
    const isShortWord = SMALL_WORDS.has(piece) || SHORT_FORMS.includes(piece);
    if (word >= 0 && (piece.length > 2 || isShortWord || isEnd)) {
      return Math.log(labelEntries.length / (listLength(wordLabels, word) + 1));
    }
    const [from, to] = lexicon.startingWith(piece);
    const isKnown = (isEnd && isLast && to > from) || (piece.length > 1 && MEANINGS.has(piece));
    return isKnown ? Math.log(labelEntries.length) + 1 : Infinity;
  }

  const upTo = [[{ words: [], rarity: 0 }]];
  for (let end = 1; end <= text.length; end++) {
    const splits = [];
    for (let start = end === text.length ? 1 : 0; start < end; start++) {
      if (upTo[start].length === 0) continue;
      const piece = text.slice(start, end);
      const added = rarityOf(piece, end === text.length);
      if (added === Infinity) continue;
      for (const { words, rarity } of upTo[start]) {
        splits.push({ words: [...words, spellOut(piece)], rarity: rarity + added });
      }
    }
    upTo.push(splits.sort((a, b) => a.rarity - b.rarity).slice(0, MOST_SPLITS));
  }
  return upTo.at(-1).map(({ words }) => words);
}

/** The words as typed, then with one of them cut apart or two of them joined. */
function spacingsOf(index, words) {
  const spacings = [{ words, cost: 0 }];
  const isKnown = (word, isLast) => {
    const [from, to] = index.lexicon.startingWith(word);
    return isLast ? to > from : index.lexicon.find(word) >= 0;
  };
  const respaced = (at, count, pieces, cost) => ({
    words: words.toSpliced(at, count, ...pieces),
    pieces,
    cost,
  });
  words.forEach((word, i) => {
    if (isNumber(word)) return;
    const isLast = i === words.length - 1;
    if (word.length === 3 && !isLast) {
      // "del" and "ala" are two small words run together.
      const pieces = splitsOf(index, word, isLast).find(
        (split) => split.length === 2 && split.every((piece) => SMALL_WORDS.has(piece)),
      );
      if (pieces && !SMALL_WORDS.has(word))
        spacings.push(respaced(i, 1, pieces, 2 * COST.rejoined));
    } else if (word.length >= 4) {
      const splits = splitsOf(index, word, isLast);
      if (!isKnown(word, isLast)) {
        spacings.push(...splits.map((pieces) => respaced(i, 1, pieces, COST.rejoined)));
      } else if (splits[0]?.every((piece) => isKnown(piece, false))) {
        spacings.push(respaced(i, 1, splits[0], 2 * COST.rejoined));
      }
    }
    const joined = word + words[i + 1];
    if (!isLast && isKnown(joined, i === words.length - 2 && words[i + 1].length > 2)) {
      spacings.push(respaced(i, 2, [joined], 2 * COST.rejoined));
    }
  });
  return spacings.sort((a, b) => a.cost - b.cost);
}

/** The readings in which a number is that of a house. */
function withHouseNumber(reading, townWords) {
  const { words, cost } = reading;
  const houses = words.flatMap((word, at) => {
    if (!/^\d{1,4}$/.test(word) || Number(word) === 0) return [];
    // In "12 d'Annecy" or "3 ch des Prés", what follows the number is no suffix.
    const suffix = Math.max(0, NUMBER_SUFFIXES.indexOf(words[at + 1]));
    const isSuffix = suffix > 0 && (words[at + 1] !== 'd' || isStreetWord(words[at + 2]));
    const house = { number: Number(word), suffix: isSuffix ? suffix : 0 };
    return [{ house, before: words.slice(0, at), after: words.slice(at + (isSuffix ? 2 : 1)) }];
  });

  // A pasted address may start with a hotel or a flat: "Apt 3, 62 allée du Majestic".
  const beforeStreet = houses.find(({ after }) => isStreetWord(after[0]));
  const leading = houses.find(({ before, after }) => before.length === 0 && after.length > 0);
  const trailing = houses.findLast(({ before }) => before.some(isStreetWord));
  const afterTown = houses.find(
    ({ before, after }) => before.join() === townWords.join() && after.length > 0,
  );
  const { house, before, after } = beforeStreet ?? leading ?? trailing ?? afterTown ?? {};
  if (!house) return [];
  if (before.length === 0) return [{ ...reading, words: after, house }];
  const around = {
    ...reading,
    words: [...before, ...after],
    cost: cost + COST.numberAfterStreet,
    house,
  };
  const mayDropStart = beforeStreet && townWords.every((word) => after.includes(word));
  return mayDropStart
    ? [around, { ...reading, words: after, cost: cost + COST.textBeforeNumber, house }]
    : [around];
}

/** `townWords` name the town that the query is about, which no reading may drop. */
export function readingsOf(index, words, townWords) {
  return spacingsOf(index, words)
    .slice(0, MOST_READINGS)
    .flatMap((reading) => [...withHouseNumber(reading, townWords), reading]);
}
