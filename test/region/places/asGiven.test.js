import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { FRENCH_SECTOR } from '#region/area/airports.js';
import { RESORTS } from '#region/places/resorts.js';
import { SKI_AREAS } from '#region/places/search/skiAreas.js';
import { metresBetween } from '#rules/geo.js';
import { openStarter, openStreets, skipWithoutStreets } from '../../support/region.js';

const CHALET = { lat: 45.40501, lng: 6.63377 };

const POSITIONS = String.raw`
  45.40501° N, 6.63377° E
  45,40501°N 6,63377°E
  45,40501, 6,63377
  N45.40501 E6.63377
  (45.40501; 6.63377)
  6.63377, 45.40501
  6.63377 E, 45.40501 N
  GPS: 45.40501 6.63377
  Latitude : 45.40501, Longitude : 6.63377
  45°24'18.0"N 6°38'01.6"E
  45° 24′ 18″ nord, 6° 38′ 02″ est
  45° 24’ 18,0” N, 6° 38’ 1,6” O
  N 45° 24.301' E 006° 38.026'
  45 24 18 N 6 38 02 E
  8FQ8CJ4M+2G
  8fq8cj4m+2g4
  CJ4M+2G Courchevel
  CJ4M+2G4, 73120 Courchevel, France
  Courchevel CJ4M+2G
  https://plus.codes/8FQ8CJ4M+2G
  https://maps.google.com/?q=45.40501,6.63377
  https://maps.google.com/?q=45.40501, 6.63377
  maps.google.fr/maps?q=loc:45.40501+6.63377&ll=45.5,6.5
  https://maps.google.com/?q=8FQ8CJ4M+2G
  https://www.google.com/maps/search/?api=1&query=45.40501%2C6.63377
  https://www.google.com/maps/search/45.40501,+6.63377?entry=tts
  https://www.google.com/maps/@45.40501,6.63377,17z
  https://www.google.com/maps/place/CJ4M%2B2G+Courchevel
  https://www.google.com/maps/place/45%C2%B024'18.0%22N+6%C2%B038'01.6%22E/@45.41,6.62,17z
  https://www.google.com/maps/place/Chalet/@45.41,6.62,17z/data=!4m6!3m5!8m2!3d45.40501!4d6.63377?g_ep=${'E'.repeat(900)}
  https://www.google.com/maps/dir/?api=1&origin=46.23,6.108&destination=45.40501,6.63377
  https://www.google.com/maps/dir/46.23,6.108/45.40501,6.63377/@45.8,6.3,9z/data=!3m1!4b1
  https://www.google.com/maps/dir/Annecy/Chalet/@45.8,6.3,9z/data=!2m2!1d6.12!2d45.89!2m2!1d6.63377!2d45.40501
  https://consent.google.com/m?continue=https%3A%2F%2Fmaps.google.com%2F%3Fq%3D45.40501%2C6.63377
  https://maps.apple.com/?address=Rue%20du%20Lac&ll=45.40501,6.63377&q=Dropped%20Pin
  https://maps.apple.com/place?coordinate=45.40501,6.63377&name=Chalet
  https://maps.apple.com/?saddr=46.23,6.108&daddr=45.40501,6.63377
  https://www.openstreetmap.org/?mlat=45.40501&mlon=6.63377#map=12/45.5/6.5
  https://www.openstreetmap.org/#map=19/45.40501/6.63377
  https://www.openstreetmap.org/directions?route=46.23%2C6.108%3B45.40501%2C6.63377
  https://waze.com/ul?ll=45.40501%2C6.63377&navigate=yes
  https://www.waze.com/live-map/directions?to=ll.45.40501%2C6.63377
  https://www.bing.com/maps?cp=45.40501~6.63377&lvl=16
  geo:45.40501,6.63377;u=35
  geo:0,0?q=45.40501,6.63377(Chalet)
  We are here (https://maps.google.com/?q=45.40501,6.63377).`
  .trim()
  .split('\n');

const NAMES = {
  'vliegveld Grenoble': 'Grenoble Alpes Isère Airport',
  'grenoble vliegv': 'Grenoble Alpes Isère Airport',
  'Genfer Flughafen': 'Geneva Airport',
  'aeroporto di Ginevra': 'Geneva Airport',
  'aeropuerto de Ginebra': 'Geneva Airport',
  'luchthaven Lyon': 'Lyon Saint-Exupéry Airport',
  'Geneva Airport French Side': 'Geneva Airport, French sector',
  'aéroport de Genève côté France': 'Geneva Airport, French sector',
  'GVA secteur France': 'Geneva Airport, French sector',
  'Geneva Airport, French sector (GVA)': 'Geneva Airport, French sector',
  'Geneva airport, France': 'Geneva Airport',
  'geneva airport swiss side': 'Geneva Airport',
  'the 3 valleys ski area': 'Courchevel 1850',
  'espace kily': "Val-d'Isère",
  'three vall': 'Courchevel 1850',
  'Méribel, Three Valleys': 'Méribel',
  'Espace Killy Tignes': 'Tignes le Lac',
  'https://maps.google.com/?q=Val+Thorens': 'Val Thorens',
  'https://www.google.com/maps/dir/Annecy/Meg%C3%A8ve/@45.8,6.3,9z': 'Megève',
};

const STREET_NAMES = {
  'Moutiers Eurostar': 'Moûtiers - Salins - Brides-les-Bains station',
  'Moutiers ski train': 'Moûtiers - Salins - Brides-les-Bains station',
  'Bahnhof Bourg St Maurice': 'Bourg-Saint-Maurice station',
  'estación de tren de Annecy': 'Annecy station',
  'stazione di Modane': 'Modane station',
  '139 Chemin de la Perouse 74270': '139 Chemin de la Perousse',
  '139 Chemin de la Perouse, Marlioz': '139 Chemin de la Perousse',
};

for (const [kind, open, expected, skip] of [
  ['starter', openStarter, NAMES],
  ['streets', openStreets, { ...NAMES, ...STREET_NAMES }, skipWithoutStreets],
]) {
  describe(`places as people give them, in the ${kind} region`, { skip }, async () => {
    const { places, area, roads, kerbside } = await open(['places', 'roads']);
    const search = (text, near) => places.search(text, { language: 'en', near });

    test('degrees, plus codes and map links give their point', () => {
      const isFound = ([place]) => place && metresBetween(place, CHALET) < 15;
      assert.deepEqual(
        POSITIONS.filter((text) => !isFound(search(text).results)),
        [],
      );
    });

    test('a point outside is flagged, in whatever form', () => {
      for (const text of ['geo:48.85,2.35', '45.40501° N, 6.63377° W', '8FW4V75V+8Q']) {
        assert.deepEqual(search(text), { results: [], outsideArea: true }, text);
      }
    });

    test('a map’s middle, or a short code without its town, is to be confirmed', () => {
      assert.ok(search('https://www.google.com/maps/@45.40501,6.63377,17z').results[0].confirmPin);
      const [place] = search('CJ4M+2G', { lat: 45.48, lng: 6.53 }).results;
      assert.ok(place.confirmPin && metresBetween(place, CHALET) < 15);
      assert.match(search('CJ4M+2G').hint, /Add the town/);
    });

    test('a shortened link says what to paste, and the name shared with it is searched', () => {
      for (const link of [
        'https://maps.app.goo.gl/Ab3dE',
        'goo.gl/maps/x',
        'https://osm.org/go/0B',
      ]) {
        const { results, outsideArea, hint } = search(link);
        assert.deepEqual([results, outsideArea], [[], false]);
        assert.match(hint, /shortened.*paste/);
      }
      assert.match(places.search('https://maps.apple/p/x', { language: 'fr' }).hint, /collez/);
      assert.equal(search('Morzine\nhttps://maps.app.goo.gl/Ab3dE').results[0].name, 'Morzine');
    });

    test('a position cut anywhere, or mixed with another, gives whole rows or none', () => {
      const piece = fc
        .tuple(fc.constantFrom(...POSITIONS), fc.nat(8), fc.nat(120))
        .map(([text, from, to]) => text.slice(from, to));
      const isSound = ({ address, lat, lng }) => address !== '' && lat > 43 && lng > 4;
      fc.assert(
        fc.property(piece, piece, (a, b) =>
          [a, a + b].every((text) => search(text).results.every(isSound)),
        ),
        { seed: 5, numRuns: 300 },
      );
    });

    test('airports, stations, ski areas and streets are found in visitors’ words', () => {
      const answers = Object.keys(expected).map((text) => {
        const { results, outsideArea } = search(text);
        return [text, outsideArea ? 'outside' : results[0]?.name];
      });
      assert.deepEqual(Object.fromEntries(answers), expected);
    });

    test('each name of a ski area gives its resorts', () => {
      for (const { names, resorts } of SKI_AREAS) {
        assert.deepEqual(
          resorts.filter((one) => !RESORTS.some(({ name }) => name === one)),
          [],
        );
        for (const text of names) {
          const found = search(text).results.map(({ name }) => name);
          assert.deepEqual(found.slice(0, resorts.length), resorts.slice(0, 8), text);
        }
      }
    });

    test('no warning stands above towns of ours that start with the text', () => {
      for (const text of ['saint martin', 'st julien', 'Mer', 'saint jean', 'saint-bonn', 'ara']) {
        const { results, outsideArea } = search(text);
        assert.ok(results.length > 0 && !outsideArea, text);
      }
    });

    test('an end in the French sector or a car-free resort moves to its kerb, and no other', () => {
      const french = kerbside({ address: 'Pin', lat: 46.2338, lng: 6.1116 });
      assert.deepEqual(french, { address: 'Pin', ...FRENCH_SECTOR.kerb });
      assert.match(area.airportAt(french).meetingPoint.en, /French sector/);
      assert.match(area.airportAt({ lat: 46.2311, lng: 6.1103 }).meetingPoint.en, /Swiss side/);

      const avoriaz = kerbside({ lat: 46.1925, lng: 6.7765 });
      assert.deepEqual(avoriaz, { lat: 46.19255, lng: 6.77028 });
      assert.equal(search('46.1925, 6.7765').results[0].lng, avoriaz.lng);
      assert.ok(roads.route(french, avoriaz).distanceM > 60_000);
      assert.ok(roads.route(avoriaz, french).distanceM > 60_000);
      assert.deepEqual(kerbside(CHALET), CHALET);
    });
  });
}

test(
  'a street close by outweighs a better spelling far away, unless a town is typed',
  { skip: skipWithoutStreets },
  async () => {
    const { places } = await openStreets(['places', 'roads']);
    const first = (text) => places.search(text, { near: { lat: 46.03, lng: 6 } }).results[0].detail;
    assert.equal(first('139 Chemin de la Perouse'), 'Marlioz');
    assert.equal(first('139 Chemin de la Perouse, Arbin'), 'Arbin');
  },
);
