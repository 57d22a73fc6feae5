import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { PbfReader } from 'pbf';
import { openShapes, packShapes } from '#region/area/polygons.js';
import { openRegion } from '#region/index.js';
import { tileAt } from '#region/tiles/cut.js';
import { openStarter, openStreets, skipWithoutStreets } from '../../support/region.js';
import { scratchFolder, writeTinyRegion } from '../../support/tinyRegion.js';

const MEGEVE = { lat: 45.85671, lng: 6.61793 };
const { tiles: starter } = await openStarter(['tiles']);

/** The GeoJSON features of one layer, in the tile of zoom `z` that holds a point. */
function featuresAround(tiles, z, { lat, lng }, name) {
  const [x, y] = tileAt(z, lng, lat);
  const bytes = tiles.get(z, x, y);
  const layer = bytes && new VectorTile(new PbfReader(gunzipSync(bytes))).layers[name];
  return Array.from({ length: layer?.length ?? 0 }, (_, i) => layer.feature(i).toGeoJSON(x, y, z));
}

function covers(features, point) {
  const shapes = features.map(({ geometry: { type, coordinates } }) =>
    type === 'Polygon' ? [coordinates] : coordinates,
  );
  return shapes.length > 0 && openShapes(packShapes(shapes))(point) >= 0;
}

const namesOf = (features) => features.map(({ properties }) => properties.name);

function groundIsRight(tiles) {
  const is = (layer, lat, lng, z = 11) =>
    covers(featuresAround(tiles, z, { lat, lng }, layer), { lat, lng });
  for (const z of [6, 9, 10, 13]) assert.ok(is('land', MEGEVE.lat, MEGEVE.lng, z), `zoom ${z}`);
  assert.ok(!is('land', 46.204, 6.143), 'Geneva');
  assert.ok(!is('land', 44.384, 4.991), 'Valréas');
  assert.ok(is('water', 46.45, 6.6), 'Lake Geneva');
  assert.ok(is('water', 45.86, 6.17), 'Lake Annecy');
  assert.ok(is('water', 43.68, 7.26), 'the sea off Nice');
  assert.ok(!is('water', 43.698, 7.262), 'Nice');
  assert.ok(!is('water', 43.739, 7.423), 'Monaco');
  assert.ok(is('massif', 45.33, 6.78), 'the Vanoise');
  assert.ok(is('airfield', 46.2305, 6.106), 'Geneva airport');
}

test('the starter’s land, water and massifs lie where they should', () => groundIsRight(starter));

test('a resort is named once, where it stands, and from further out than a village', () => {
  const labels = featuresAround(starter, 12, MEGEVE, 'label').filter(
    ({ properties }) => properties.name === 'Megève',
  );
  assert.deepEqual(
    labels.map(({ properties }) => properties.kind),
    ['resort'],
  );
  const [lng, lat] = labels[0].geometry.coordinates;
  assert.ok(Math.hypot(lat - MEGEVE.lat, lng - MEGEVE.lng) < 1e-4);
  const farOut = namesOf(featuresAround(starter, 7, MEGEVE, 'label'));
  assert.ok(farOut.includes('Megève') && !farOut.includes('Cordon'));
});

test('there is no tile for empty land or for numbers that name none', () => {
  const [x, y] = tileAt(12, MEGEVE.lng, MEGEVE.lat);
  assert.ok(starter.get(12, x, y));
  for (const numbers of [
    [12, 0, 0],
    [20, x, y],
    [12, x - 1, y + 2 ** 13],
    [12, x + 0.5, y],
    [-1, 0, 0],
  ]) {
    assert.equal(starter.get(...numbers), null, numbers.join('/'));
  }
});

test('at street zoom, hotels, stations and house numbers stand where they are', async () => {
  const root = await scratchFolder();
  const sourceDir = await writeTinyRegion(`${root}/region`);
  const { tile } = await openRegion({ sourceDir, cacheDir: root, parts: ['places'] });
  const { sources, layers } = starter.style({ baseUrl: '' });
  for (const [lat, lng, expected] of [
    [45.8504, 6.60808, { kind: 'hotel', name: 'Hôtel des Marmottes' }],
    [45.86, 6.6102, { kind: 'station', name: 'Gare de Megève', name_en: 'Megève station' }],
    [45.8501, 6.6034, { kind: 'house', name: '10 bis' }],
  ]) {
    const there = featuresAround(
      { get: tile },
      sources.detail.minzoom,
      { lat, lng },
      'detail',
    ).filter(
      ({ geometry: { coordinates } }) =>
        Math.hypot(coordinates[0] - lng, coordinates[1] - lat) < 3e-5,
    );
    assert.deepEqual(
      there.map(({ properties }) => ({ ...properties })),
      [expected],
    );
    const shows = ({ type, filter, minzoom }) =>
      type === 'symbol' && filter[2] === expected.kind && minzoom <= 15.5;
    assert.ok(layers.some(shows), expected.kind);
  }
  assert.equal(tile(sources.detail.minzoom, 0, 0), null);
});

test('the mask covers what is outside the area, Valréas included', () => {
  assert.ok(!covers([starter.outside], MEGEVE));
  assert.ok(covers([starter.outside], { lat: 48.86, lng: 2.35 }));
  assert.ok(covers([starter.outside], { lat: 44.384, lng: 4.991 }));
});

test('the style is valid, and asks for names in the reader’s language', () => {
  const style = starter.style({ baseUrl: 'https://ride.example', language: 'en' });
  assert.deepEqual(validateStyleMin(style), []);
  assert.match(JSON.stringify(style), /name_en/);
});

test('every font of the style has a drawn glyph for each French letter', () => {
  const { layers } = starter.style({ baseUrl: '' });
  const readGlyph = (tag, glyph, pbf) =>
    (glyph[tag] = tag === 2 ? pbf.readBytes() : pbf.readVarint());
  const readStack = (tag, glyphs, pbf) => tag === 3 && glyphs.push(pbf.readMessage(readGlyph, []));

  for (const font of new Set(layers.flatMap(({ layout }) => layout?.['text-font'] ?? []))) {
    for (const letter of 'AzèÉçœ’') {
      const code = letter.codePointAt(0);
      const file = new PbfReader(gunzipSync(starter.glyphs(font, code - (code % 256))));
      const glyphs = file.readFields((tag, all, pbf) => pbf.readMessage(readStack, all), []);
      const [, , field, width, height] = glyphs.find(([, id]) => id === code);
      assert.equal(field.length, (width + 6) * (height + 6));
      assert.ok(
        field[0] < 128 && Math.max(...field) > 191,
        `${letter} has an outside and an inside`,
      );
    }
  }
});

test(
  'at street level, streets and their names come in close up',
  { skip: skipWithoutStreets },
  async () => {
    const { tiles } = await openStreets(['tiles']);
    groundIsRight(tiles);
    const annecy = { lat: 45.9, lng: 6.125 };
    assert.ok(namesOf(featuresAround(tiles, 13, annecy, 'road')).includes('Rue Royale'));
    const classes = featuresAround(tiles, 9, annecy, 'road').map(
      ({ properties }) => properties.class,
    );
    assert.deepEqual(new Set(classes), new Set(['motorway', 'primary', 'secondary']));
    assert.ok(covers(featuresAround(tiles, 11, annecy, 'town'), annecy));
  },
);
