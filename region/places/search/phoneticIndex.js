/** Finds the towns, ours and the known ones outside, that some words sound like. */
import { group } from 'd3-array';
import { listAt, packLists } from '../../pack/lists.js';
import { SMALL_WORDS } from '../words.js';
import { Lexicon, packLexicon } from './lexicon.js';
import { phoneticKeyOf } from './phoneticKey.js';

const SHORTEST_SOUND = 3;
const typosAllowedIn = (sound) => (sound.length >= 9 ? 2 : sound.length >= 5 ? 1 : 0);

/** A name is also said without its article, or without its tail: "Thonon" les Bains. */
function spokenForms(key) {
  const words = key.split(' ');
  const bare = SMALL_WORDS.has(words[0]) ? words.slice(1) : words;
  const tailAt = bare.findIndex((word) => ['les', 'sur', 'en'].includes(word));
  return [words, bare, ...(tailAt > 0 ? [bare.slice(0, tailAt)] : [])];
}

/** `towns` are `{ key, standing, isOurs }`. Of two that sound alike, the higher `standing` wins. */
export function packPhoneticIndex(towns) {
  const spoken = towns.flatMap(({ key, isOurs }, town) =>
    (isOurs ? spokenForms(key) : [key.split(' ')]).map((words) => ({
      sound: phoneticKeyOf(words),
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

/** Returns `townsSoundingLike(words)`, which gives `{ words, typos, isOurs }`, likeliest first. */
export function openPhoneticIndex({ lexicon, towns, keys, standings, areOurs }) {
  const sounds = new Lexicon(lexicon);
  return (words) => {
    const sound = phoneticKeyOf(words);
    const soundAlikes = [];
    sounds.similar(sound, typosAllowedIn(sound), (id, typos) => {
      for (const town of listAt(towns, id)) soundAlikes.push({ town, typos });
    });
    const rankOf = ({ town }) => 2 * standings[town] + areOurs[town];
    soundAlikes.sort((a, b) => a.typos - b.typos || rankOf(b) - rankOf(a));
    return soundAlikes
      .filter(({ typos }) => typos === soundAlikes[0].typos)
      .map(({ town, typos }) => ({
        words: String.fromCharCode(...listAt(keys, town)).split(' '),
        typos,
        isOurs: areOurs[town] === 1,
      }));
  };
}
