import assert from 'node:assert/strict';
import { test } from 'node:test';
import { phoneticKeyOf } from '#region/places/search/phoneticKey.js';
import { wordsOf } from '#region/places/words.js';

const sound = (text) => phoneticKeyOf(wordsOf(text));

test('a name and its spelling by ear have one sound', () => {
  for (const [name, soundAlikes] of [
    ['Chamonix', 'shammony'],
    ['Megève', 'mejev'],
    ['Méribel', 'merrybell'],
    ['Samoëns', 'samwen'],
    ["Alpe d'Huez", 'alp dwez'],
    ['Sallanches', 'sallonsh'],
    ['Le Grand-Bornand', 'le gran bornon'],
  ]) {
    assert.equal(sound(soundAlikes), sound(name), name);
  }
});

test('towns that sound different are kept apart', () => {
  const names = ['Cluses', 'Clusaz', 'Vence', 'Valence', 'Tignes', 'Thônes', 'Gap', 'Gets'];
  assert.equal(new Set(names.map(sound)).size, names.length);
});
