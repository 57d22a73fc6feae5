import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { RESORTS } from '#region/places/resorts.js';
import { openStarter, openStreets, skipWithoutStreets } from '../../support/region.js';

const NICE = { lat: 43.7, lng: 7.26 };
const MEGEVE = { lat: 45.857, lng: 6.618 };

const TOWNS = {
  MEGEVE: 'Megève',
  ' samoens ': 'Samoëns',
  'st gervais': 'Saint-Gervais-les-Bains',
  chamonnix: 'Chamonix',
  'Chamonix, France': 'Chamonix',
  valthorens: 'Val Thorens',
  'val disere': "Val-d'Isère",
  'Val d’Isère': "Val-d'Isère",
  'alpes d huez': "Alpe d'Huez",
  'les 2 alpes': 'Les Deux Alpes',
  'courchevel 1650': 'Courchevel Moriond',
  'meribel village': 'Méribel Village',
  'mont genevre': 'Montgenèvre',
  'bains aix': 'Aix-les-Bains',
  74120: 'Megève',
  '06400': 'Cannes',
  seynod: 'Seynod',
  Bernex: 'Bernex',
  Vienne: 'Vienne',
  grenoble: 'Grenoble',
  'morzine ski resort': 'Morzine',
  'chalet zzyzx morzine': 'Morzine',
  morzeen: 'Morzine',
  'la cloosa': 'La Clusaz',
  shammony: 'Chamonix',
  korshevel: 'Courchevel 1850',
  'val disair': "Val-d'Isère",
  teen: 'Tignes le Lac',
  'lay jay': 'Les Gets',
  anessy: 'Annecy',
  'san jervay': 'Saint-Gervais-les-Bains',
  'chalet zzyzx la cloosa': 'La Clusaz',
  'lee on airport': 'Lyon Saint-Exupéry Airport',
  'courcheval 1650': 'Courchevel Moriond',
  'from geneva airport': 'Geneva Airport',
  'Geneva Airport (GVA), Route de l’Aéroport 21, 1215 Genève, Switzerland': 'Geneva Airport',
  'F-74400 Chamonix': 'Chamonix',
  '74 120': 'Megève',
  'Megève, Rhône-Alpes': 'Megève',
  "Nice, Provence-Alpes-Côte d'Azur, France": 'Nice',
  "Nice, Côte d'Azur": 'Nice',
  GVA: 'Geneva Airport',
  'Geneva airport': 'Geneva Airport',
  'aeroport geneve': 'Geneva Airport',
  'Geneva Airport, Switzerland': 'Geneva Airport',
  'lyon st exupery': 'Lyon Saint-Exupéry Airport',
  'chambery airp': 'Chambéry Savoie Airport',
};

const STREETS = {
  'crs berriat grenoble': 'Cours Berriat',
  'rue de paris nice': 'Rue de Paris',
  'avenue de geneve': 'Avenue de Genève',
  'rue du 8 mai 1945 cluses': 'Rue du 8 Mai 1945',
  '37 prom des anglais': '37 Promenade des Anglais',
  'altapura val thorens': 'Altapura',
  'moutiers station': 'Moûtiers - Salins - Brides-les-Bains station',
  'gare tgv valence': 'Valence TGV Rhône-Alpes Sud station',
  '11 bd Jean Pain, CS 91066, 38021 Grenoble Cedex 1': '11 Boulevard Jean Pain',
  '1 Rue Jean Jaurès, 74000 Annecy, Auvergne-Rhône-Alpes, France': '1 Rue Jean Jaurès',
  '12-14 rue Royale, Annecy': '12 Rue Royale',
  'rue de la gare nantes en ratier': 'Impasse de la Gare',
  'Vitrolles 05110': 'Vitrolles',
  'Les Paris': 'Les Paris',
  'hotel alpina shammony': 'Alpina Eclectic Hotel',
  'Aime la Plagne station': 'Aime - La Plagne station',
  '14 rue del annexion annecy': "14 Rue de l'Annexion",
  'Rue des Écoles, Vienne': 'Vienne',
  'rue de la boucherie vence': 'Vence',
  'route de Grenoble, Chamonix': 'Chamonix',
  'rue Pasteur 74120': 'Megève',
  'MMV Les Menuires': 'Les Menuires',
  'Caprice des Neiges Bonneval': 'Caprice des Neiges',
  'col de l iseran': "Col de l'Iseran",
};

const OUTSIDE = [
  'Paris',
  'paris, france',
  '10 rue de Rivoli Paris',
  '75001',
  'Monaco',
  'Monte Carlo',
  'Courmayeur',
  'Valréas',
  'Verbier',
  'Londres',
  'Marseile',
  'Zurich airport',
  'Gare de Lyon',
  'Aix en Provence',
  'St Tropez',
  'Tremblay-en-France',
  'Bernex Suisse',
  'Hôtel de Paris, Monaco',
  'Verbiay',
  'Zermat',
  'Courmayer',
  'Oulx station',
  '10 Downing Street, London SW1A 2AA',
];

for (const [kind, open, expected, skip] of [
  ['starter', openStarter, TOWNS],
  ['streets', openStreets, { ...TOWNS, ...STREETS }, skipWithoutStreets],
]) {
  describe(`the places of the ${kind} region`, { skip }, async () => {
    const { places } = await open(['places']);
    const search = (text, near) => places.search(text, { language: 'en', near });

    test('text is read as people type it', () => {
      for (const [text, name] of Object.entries(expected)) {
        const { results, outsideArea } = search(text);
        assert.deepEqual([results[0]?.name, outsideArea], [name, false], text);
      }
    });

    test('the eight resorts are in the first three after four letters, from anywhere', () => {
      for (const { name } of RESORTS.slice(0, 8)) {
        const starts = [name.slice(0, 4), name.slice(0, 5), name.replace(/^L\w+ /, '').slice(0, 4)];
        for (const [text, near] of starts.flatMap((start) => [
          [start],
          [start, NICE],
          [start, MEGEVE],
        ])) {
          const { results, outsideArea } = search(text, near);
          assert.ok(!outsideArea && results.slice(0, 3).some((place) => place.name === name), text);
        }
      }
    });

    test('every resort is found first by its name', () => {
      const missed = RESORTS.filter(({ name }) => search(name).results[0].name !== name);
      assert.deepEqual(missed, []);
    });

    test('a place outside is flagged, and no namesake is offered for it', () => {
      for (const text of OUTSIDE)
        assert.deepEqual(search(text), { results: [], outsideArea: true }, text);
    });

    test('Geneva and Lyon are flagged, and offer their airport', () => {
      const cities = {
        Geneva: 'GVA',
        Genève: 'GVA',
        'rue du Rhône, Genève': 'GVA',
        Lyon: 'LYS',
        'Lyon Part-Dieu': 'LYS',
      };
      for (const [text, code] of Object.entries(cities)) {
        const { results, outsideArea } = search(text);
        assert.deepEqual([results.map((place) => place.code), outsideArea], [[code], true], text);
      }
    });

    test('a small namesake of a town outside is offered only with the flag', () => {
      const towns = ['Sion', 'Nyon', 'Martigny', 'Vitrolles', 'Rochefort'];
      const streets = ['rue de la gare Nantes', 'avenue de la gare, Châteauroux, France'];
      for (const text of [...towns, ...streets]) assert.ok(search(text).outsideArea, text);
    });

    test('coordinates are a place too', () => {
      const [{ address, lat, lng }] = search('45.857, 6.618').results;
      assert.deepEqual({ lat, lng }, MEGEVE);
      assert.match(address, /Megève/);
      assert.deepEqual(search('48,8566 2,3522'), { results: [], outsideArea: true });
    });

    test('any text gives whole rows, or none', () => {
      const word = fc.constantFrom(
        'rue',
        'de',
        '12',
        'bis',
        'paris',
        'megeve',
        '74120',
        'constructor',
        'd',
      );
      const text = fc.oneof(
        fc.string({ unit: 'binary', maxLength: 300 }),
        fc.array(word).map((words) => words.join(' ')),
      );
      const isWhole = ({ name, detail, address, lat, lng }) =>
        Boolean(name && detail && address && lat && lng);
      fc.assert(
        fc.property(text, (typed) => search(typed).results.every(isWhole)),
        { seed: 3, numRuns: 200 },
      );
    });

    test('a car-free resort says where the car stops', () => {
      const [avoriaz] = search('avoriaz').results;
      assert.match(avoriaz.note, /car-free/);
      assert.match(places.resortAt({ lat: 46.1905, lng: 6.776 }).note.fr, /sans voitures/);
      assert.deepEqual(places.resortAt(MEGEVE), { name: 'Megève', note: null });
      assert.equal(places.resortAt(NICE), null);
    });

    test('a position has an address, a commune and resorts nearby', () => {
      assert.match(places.describe(MEGEVE).address, /Megève/);
      assert.equal(places.describe({ lat: 46.2381, lng: 6.1089 }).code, 'GVA');
      assert.equal(
        places.describe({ lat: 48.85, lng: 2.35 }, { language: 'en' }).detail,
        'Outside our service area',
      );
      assert.equal(places.communeAt(MEGEVE).name, 'Megève');
      assert.equal(places.communeAt(places.airports()[0]).name, 'Aéroport de Genève');
      assert.deepEqual(
        places.nearestResorts(MEGEVE, 2).map(({ name }) => name),
        ['Praz-sur-Arly', 'Combloux'],
      );
      assert.equal(places.nearestResorts(undefined, 1)[0].name, 'Chamonix');
    });
  });
}
