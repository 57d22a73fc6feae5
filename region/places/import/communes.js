import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { DEPARTMENTS } from '../../sources.js';

export const REGISTER = pathToFileURL(
  createRequire(import.meta.url).resolve('@etalab/decoupage-administratif/data/communes.json'),
);

/** Nobody asks to be driven overseas, so those towns count as small beside our communes. */
const MOST_OVERSEAS_POPULATION = 5000;

/**
 * INSEE's register of communes. `inside` maps the codes of our area, former ones too, to
 * `{ code, name, population, postcodes, formerNames }`; `outside` lists the rest of France.
 */
export function readRegister() {
  const inside = new Map();
  const outside = [];
  const rows = JSON.parse(readFileSync(REGISTER, 'utf8'));
  for (const { type, code, nom: name, population = 0, departement, ...row } of rows) {
    if (type !== 'commune-actuelle') continue;
    if (!(departement in DEPARTMENTS)) {
      const most = departement > '96' ? MOST_OVERSEAS_POPULATION : Infinity;
      outside.push({ name, population: Math.min(population, most) });
      continue;
    }
    const commune = { code, name, population, postcodes: row.codesPostaux ?? [], formerNames: [] };
    inside.set(code, commune);
    for (const former of row.anciensCodes ?? [])
      if (!inside.has(former)) inside.set(former, commune);
  }
  for (const { type, chefLieu, nom } of rows) {
    if (type === 'commune-deleguee' || type === 'commune-associee') {
      inside.get(chefLieu)?.formerNames.push(nom);
    }
  }
  return { inside, outside };
}
