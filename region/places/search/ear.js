/** Finds the towns, ours and the known ones outside, that some words sound like. */
import { group } from 'd3-array';
import { listAt, packLists } from '../../pack/lists.js';
import { SMALL_WORDS } from '../words.js';
import { Lexicon, packLexicon } from './lexicon.js';
import { soundOf } from './sound.js';

const SHORTEST_SOUND = 3;
const slipsAllowedIn = (sound) => (sound.length >= 9 ? 2 : sound.length >= 5 ? 1 : 0);

/** A name is also said without its article, or without its tail: "Thonon" les Bains. */
function spokenForms(key) {
  const words = key.split(' ');
  const bare = SMALL_WORDS.has(words[0]) ? words.slice(1) : words;
  const tailAt = bare.findIndex((word) => ['les', 'sur', 'en'].includes(word));
  return [words, bare, ...(tailAt > 0 ? [bare.slice(0, tailAt)] : [])];
}

/** `towns` are `{ key, standing, isOurs }`. */
export function packEar(towns) {
  const spoken = towns.flatMap(({ key, isOurs }, town) =>
    (isOurs ? spokenForms(key) : [key.split(' ')]).map((words) => ({
      sound: soundOf(words),
      town,
    })),
  );
  const bySound = group(spoken, ({ sound }) => sound);
  const sounds = [...bySound.keys()].filter(({ length }) => length >= SHORTEST_SOUND).sort();
  return {
    lexicon: packLexicon(sounds),
    towns: packLists(
      sounds.map((sound) => [...new Set(bySound.get(sound).map(({ town }) => town))]),
    ),
    keys: packLists(
      towns.map(({ key }) => Buffer.from(key)),
      Uint8Array,
    ),
    standings: Uint8Array.from(towns, ({ standing }) => standing),
    areOurs: Uint8Array.from(towns, ({ isOurs }) => isOurs),
  };
}

/** Returns `hear(words)`: the nearest-sounding towns as `{ words, slips, isOurs }`, likeliest first. */
export function openEar({ lexicon, towns, keys, standings, areOurs }) {
  const sounds = new Lexicon(lexicon);
  return (words) => {
    const sound = soundOf(words);
    const heard = [];
    sounds.similar(sound, slipsAllowedIn(sound), (id, slips) => {
      for (const town of listAt(towns, id)) heard.push({ town, slips });
    });
    const rankOf = ({ town }) => 2 * standings[town] + areOurs[town];
    heard.sort((a, b) => a.slips - b.slips || rankOf(b) - rankOf(a));
    return heard
      .filter(({ slips }) => slips === heard[0].slips)
      .map(({ town, slips }) => ({
        words: String.fromCharCode(...listAt(keys, town)).split(' '),
        slips,
        isOurs: areOurs[town] === 1,
      }));
  };
}
