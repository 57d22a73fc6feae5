import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { checkCoverage, readAddresses } from '#region/places/import/addresses.js';
import { ADDRESS_HEADER, scratchFolder } from '../../support/tinyRegion.js';

const file = path.join(await scratchFolder(), 'adresses-04.csv');
const read = (text, options) => writeFile(file, text).then(() => readAddresses(file, options));

const CLEAN = `${ADDRESS_HEADER}
a;3;;Rue de l'Église;04260;04006;Allos;;6.62;44.24
b;3;bis;Rue de l'Église;04260;04006;Allos;;6.63;44.25
c;99999;;Rue de l'Église;04260;04006;Allos;;6.64;44.26
`;

const FORMS = {
  'as published': CLEAN,
  'with a byte-order mark and Windows line ends': `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`,
  'with mixed line ends and empty rows': `${CLEAN.replace('\n', '\r\n\n')};;;;\n`,
  'with commas between fields': CLEAN.replaceAll(';', ','),
  'after a French spreadsheet': CLEAN.replaceAll(';04', ';4').replaceAll('.', ','),
  'with a stray quote before a name': CLEAN.replace('Rue', '"Rue'),
  'with a stray quote on two lines': CLEAN.replace('Rue', '"Rue').replace('44.26', '44.26"'),
  'with every field in quotes': CLEAN.replace(/[^;\n]+/g, '"$&"').replace('Allos', 'Allos; "" '),
  'without a last line break': CLEAN.trimEnd(),
  'with stray spaces and capitals': CLEAN.replace('Rue de', ' Rue\u00a0de').replace('bis', 'BIS '),
};
for (const [form, text] of Object.entries(FORMS)) {
  test(`an address file is read ${form}`, async () => {
    const houses = [3, 0, 44.24, 6.62, 3, 1, 44.25, 6.63];
    assert.deepEqual(await read(text), [
      {
        name: "Rue de l'Église",
        insee: '04006',
        formerCommune: '',
        postcode: '04260',
        lat: 44.24,
        lng: 6.62,
        houses,
      },
    ]);
  });
}

test('an address file that cannot be trusted is refused with the cause', async () => {
  await assert.rejects(read(CLEAN.replace('nom_voie', 'rue')), /lacks the column nom_voie/);
  await assert.rejects(read(CLEAN.replace('lon;lat', 'lat;lon')), /3 of its 3 addresses lack/);
  await assert.rejects(read(CLEAN.repeat(30).slice(0, -20)), /cut short/);
  await assert.rejects(read(ADDRESS_HEADER), /holds no address/);
  await assert.rejects(read(Buffer.from(CLEAN, 'latin1')), /not valid for encoding utf-8/);
});

for (const lineEnd of ['\n', '\r\n', '\r']) {
  test(`rows that are left out are counted and placed, with ${JSON.stringify(lineEnd)}`, async () => {
    const good = Array(1500).fill(CLEAN.split('\n')[1]);
    const bad = good[0].replace('44.24', '');
    const told = [];
    const onSkipped = (message) => told.push(message);
    await read([ADDRESS_HEADER, ...good, ''].join(lineEnd), { onSkipped });
    await read([ADDRESS_HEADER, '', ...good, bad, bad, ''].join(lineEnd), { onSkipped });
    assert.equal(told.length, 1);
    assert.match(told[0], /adresses-04\.csv, 2 of its 1502 addresses .* line 1503\./);
  });
}

test('a file cut between two lines, or of another department, is refused, and a sample is not', async () => {
  const codes = Array.from({ length: 280 }, (_, i) => String(74001 + i));
  const check = (listed) =>
    checkCoverage(
      file,
      listed.map((insee) => ({ insee })),
      codes,
    );
  await assert.rejects(check(codes.slice(0, 140)), /cut short.*74140.*140 that follow/);
  await assert.rejects(check(codes.slice(0, 252)), /cut short/);
  await assert.rejects(check(['73065']), /no address of department 74/);
  await check(codes);
  await check(codes.filter((_, i) => i % 30 === 0));
});
