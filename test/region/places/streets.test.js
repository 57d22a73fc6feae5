import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { openRegion } from '#region/index.js';
import { scratchFolder, writeTinyRegion } from '../../support/tinyRegion.js';

const root = await scratchFolder();
const sourceDir = await writeTinyRegion(path.join(root, 'region'));
const { places } = await openRegion({ sourceDir, cacheDir: root, parts: ['places'] });
const first = (text, options) => places.search(text, options).results[0];

test('a house is found however its address is typed', () => {
  const house = {
    address: '10 Rue des Gentianes, 74120 Megève',
    name: '10 Rue des Gentianes',
    detail: 'Megève',
    kind: 'address',
    lat: 45.8501,
    lng: 6.603,
  };
  for (const text of [
    '10 rue des gentianes',
    '10, R. DES GENTIANES, 74120 MEGEVE, FRANCE',
    'megeve 10 rue gentianes',
    'rue des gentianes 10',
    '10 rue des gentainse megeve',
    '10 ruedes gentianes',
    '10 avenue des gentianes',
    'Chalet Flocon, apt 3, 10 rue des Gentianes',
    '10 rue des gent',
    'Chalet Flocon\n10 rue des Gentianes\n2ème étage\n74120 Megève\nFrance',
    'Chalet Flocon 10 rue des Gentianes 74120 Megève Frankreich Tel: +33 (0)4 50 21 00 00',
    '10, rue des Gentianes, porte B, 74120',
    'megeve 10 gentianes',
  ]) {
    assert.deepEqual(first(text), house, text);
  }
  assert.equal(first('10bis rue des gentianes').lng, 6.6034);
});

test('a number that we lack is kept, placed between its neighbours, and to be confirmed', () => {
  const { name, lng, confirmPin } = first('6 rue des gentianes');
  assert.deepEqual([name, lng, confirmPin], ['6 Rue des Gentianes', 6.602, true]);
});

test('hotels mapped as ways, and places that only the address files know, are found', () => {
  assert.equal(first('marmottes').kind, 'lodging');
  assert.equal(first('7 imp du cadastre').lat, 45.83);
  assert.equal(first('granges neuves').kind, 'hamlet');
  assert.equal(first('hotel de la capitale'), undefined);
});

test('a road through two communes is a street of each, and the nearer comes first', () => {
  assert.equal(first('route des cretes', { near: { lat: 45.93, lng: 6.6 } }).detail, 'Combloux');
  assert.equal(first('route des cretes', { near: { lat: 45.85, lng: 6.6 } }).detail, 'Megève');
  assert.equal(
    first('route des cretes combloux', { near: { lat: 45.85, lng: 6.6 } }).detail,
    'Combloux',
  );
});

test('a street that the named town lacks gives that town, not the street elsewhere', () => {
  for (const text of ['10 rue des Gentianes, Combloux', 'route de Megève, Combloux']) {
    assert.equal(first(text).name, 'Combloux', text);
  }
});

test('a hotel is found in its pasted address, whatever is added to its name', () => {
  for (const text of [
    'Hôtel des Marmottes, Route des Crêtes, 74120 Megève, France',
    'Best Western Marmottes & Spa 4*, Megève',
  ]) {
    assert.equal(first(text).name, 'Hôtel des Marmottes', text);
  }
});

test('a place that no car reaches says so, and follows a namesake that one does', () => {
  const details = (isOutOfReach) =>
    places
      .search('route des cretes', { language: 'en', isOutOfReach })
      .results.map(({ detail }) => detail);
  assert.deepEqual(details(), ['Megève', 'Combloux']);
  assert.deepEqual(
    details(({ lat }) => lat < 45.9),
    ['Combloux', 'No access by car · Megève'],
  );
});

test('a station is asked for and named in either language', () => {
  assert.equal(first('megeve train station', { language: 'en' }).name, 'Megève station');
  assert.equal(first('gare megeve', { language: 'fr' }).name, 'Gare de Megève');
});

test('Paris is not the hamlet of Les Paris', () => {
  assert.deepEqual(places.search('Paris'), { results: [], outsideArea: true });
  assert.equal(first('Les Paris').kind, 'hamlet');
});

test('a position is named by its house, hotel, street, hamlet or commune, and stays put', () => {
  for (const [lat, lng, name] of [
    [45.85005, 6.6029, '10 Rue des Gentianes'],
    [45.8504, 6.6081, 'Hôtel des Marmottes'],
    [45.88, 6.6105, 'Route des Crêtes'],
    [45.872, 6.58, 'Les Paris'],
    [45.81, 6.64, 'Megève'],
  ]) {
    const place = places.describe({ lat, lng });
    assert.deepEqual([place.name, place.lat, place.lng], [name, lat, lng]);
  }
});
