import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { AIRPORTS } from '#region/area/airports.js';
import { airportAt } from '#region/area/area.js';
import { RESORTS } from '#region/places/resorts.js';
import { openStarter, openStreets, skipWithoutStreets } from '../../support/region.js';

const points = (table) => Object.entries(table).map(([name, [lat, lng]]) => ({ name, lat, lng }));
const namesOf = (places) => places.map(({ name }) => name);

const INSIDE = points({
  Annemasse: [46.1934, 6.2341],
  Menton: [43.7747, 7.4975],
  Châtel: [46.2672, 6.8413],
  Beausoleil: [43.7432, 7.4237],
  Évian: [46.4009, 6.5903],
  Valence: [44.9333, 4.8917],
});
const OUTSIDE = points({
  Geneva: [46.2044, 6.1432],
  Monaco: [43.7384, 7.4246],
  Courmayeur: [45.7917, 6.9722],
  Valréas: [44.3842, 4.9903],
  Lyon: [45.764, 4.8357],
  Paris: [48.8566, 2.3522],
  'Null Island': [0, 0],
});

for (const [kind, open, skip] of [
  ['starter', openStarter],
  ['streets', openStreets, skipWithoutStreets],
]) {
  describe(`the area of the ${kind} region`, { skip }, () => {
    test('holds the border towns and every resort, and not their neighbours', async () => {
      const { area } = await open(['places']);
      assert.deepEqual(
        namesOf([...INSIDE, ...RESORTS].filter((place) => !area.contains(place))),
        [],
      );
      assert.deepEqual(namesOf(OUTSIDE.filter(area.contains)), []);
    });

    test('has Geneva and Lyon airports outside it', async () => {
      const { area } = await open(['places']);
      assert.deepEqual(
        AIRPORTS.map(({ kerb }) => area.contains(kerb)),
        [false, false, true, true],
      );
    });
  });
}

test('an airport zone holds its kerb, terminals and runway', () => {
  for (const { code, kerb } of AIRPORTS) assert.equal(airportAt(kerb).code, code);
  const others = points({
    'GVA Terminal 2': [46.22835, 6.10222],
    'GVA runway': [46.2381, 6.1089],
    'LYS Terminal 2': [45.72143, 5.07985],
    'LYS runway': [45.72442, 5.08652],
    'GNB runway': [45.36238, 5.32998],
    'CMF runway': [45.63522, 5.8818],
  });
  for (const point of others)
    assert.equal(airportAt(point)?.code, point.name.slice(0, 3), point.name);
});

test('neighbouring villages, and Nice and Annecy airports, are ordinary places', () => {
  const neighbours = points({
    Meyrin: [46.2342, 6.0803],
    Cointrin: [46.2245, 6.1085],
    'Ferney-Voltaire': [46.2558, 6.1081],
    'Le Grand-Saconnex': [46.2322, 6.1225],
    Saugnieu: [45.7205, 5.1065],
    Pusignan: [45.7553, 5.0672],
    'Saint-Étienne-de-Saint-Geoirs': [45.3394, 5.3442],
    Voglans: [45.6193, 5.8884],
    Technolac: [45.6435, 5.8705],
    Nice: [43.65993, 7.20566],
    Annecy: [45.93003, 6.1046],
  });
  assert.deepEqual(namesOf(neighbours.filter(airportAt)), []);
});
