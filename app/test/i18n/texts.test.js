import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { FARE_LINE_KINDS } from '#rules/fares.js';
import { PURPOSES, VEHICLE_CLASSES } from '#rules/limits.js';
import { TRIP_STATUSES } from '#rules/tripStates.js';
import { i18n } from '../../src/i18n';

const SOURCE = path.join(path.dirname(require.resolve('../../package.json')), 'src');

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const textsIn = (language) => new Map(flatten(i18n.getResourceBundle(language, 'translation')));
const [en, fr] = [textsIn('en'), textsIn('fr')];
const has = (key) => en.has(key) || en.has(`${key}_other`);

const source = readdirSync(SOURCE, { recursive: true })
  .filter((file) => file.endsWith('.js'))
  .map((file) => readFileSync(path.join(SOURCE, file), 'utf8'))
  .join('\n');
const found = (pattern) => [...source.matchAll(pattern)].map((match) => match[1]);

test('both languages have the same keys', () => {
  expect([...fr.keys()].sort()).toEqual([...en.keys()].sort());
});

test('a text takes the same values in both languages', () => {
  const valuesOf = (text) => String(text?.match(/{{\w+}}/g)?.sort());
  const differing = [...en.keys()].filter((key) => valuesOf(en.get(key)) !== valuesOf(fr.get(key)));
  expect(differing).toEqual([]);
});

test('every key that the source names exists', () => {
  const named = found(/\bt\(\s*'([\w.]+)'/g);
  expect(named.length).toBeGreaterThan(100);
  expect(named.filter((key) => !has(key))).toEqual([]);
});

test('every group from which the source picks a key exists', () => {
  const keys = [...en.keys()];
  const missing = found(/\bt\(\s*`([\w.]+)\$/g).filter(
    (start) => !keys.some((key) => key.startsWith(start)),
  );
  expect(missing).toEqual([]);
});

test.each([
  ['status', TRIP_STATUSES],
  ['purpose', PURPOSES],
  ['vehicleClass', VEHICLE_CLASSES],
  ['fareLine', FARE_LINE_KINDS],
])('every %s of the rules has a text', (group, values) => {
  expect(values.filter((value) => !has(`${group}.${value}`))).toEqual([]);
});
