/** A context is where entries lie: a commune, perhaps a resort or village in it, and a postcode. */
import { TERMINALS } from '../../area/airports.js';
import { DEPARTMENTS } from '../../sources.js';
import { isTown } from '../categories.js';
import { keyOf, namesOf } from '../words.js';

/**
 * Returns `contextOf(entry)`, and for each context what is `shown` and what is `searched`.
 * `byTown` maps the key of each town's names to its contexts. The airports' contexts come first.
 */
export function contextsOf(entries, communes) {
  const communeIds = new Map(communes.map((commune, id) => [commune, id]));
  const townNames = new Map(communes.map((commune) => [commune, [...commune.formerNames]]));
  for (const entry of entries) {
    if (isTown(entry.category)) townNames.get(entry.commune).push(...namesOf(entry));
  }

  const shown = TERMINALS.map(() => null);
  const searched = TERMINALS.map(({ commune, postcode, city }) => ({
    names: [commune.fr, commune.en, postcode, ...city],
    otherNames: [],
  }));
  const byTown = new Map();
  const ids = new Map();
  const idOfEntry = new Map(TERMINALS.map((_, id) => [entries[id], id]));

  for (const entry of entries.slice(TERMINALS.length)) {
    const { commune } = entry;
    const town = isTown(entry.category) ? entry : entry.locality;
    const postcode = entry.postcode || (commune.postcodes.length === 1 ? commune.postcodes[0] : '');
    const isShown = town && (town === entry || entry.isSurelyThere);
    const locality = isShown && !commune.name.startsWith(town.name) ? town.name : '';
    const key = `${commune.code};${town?.name};${locality};${postcode}`;
    if (!ids.has(key)) {
      const id = shown.length;
      ids.set(key, id);
      shown.push([communeIds.get(commune), locality, postcode]);

      const department = commune.code.slice(0, 2);
      const names = [commune.name, ...(town ? namesOf(town) : [])];
      if (commune.centre.name.length < commune.name.length) names.push(commune.centre.name);
      const codes = [postcode, ...commune.postcodes, department];
      searched.push({
        names: [...names, ...codes],
        otherNames: [...townNames.get(commune), DEPARTMENTS[department]],
      });
      for (const name of names.map(keyOf))
        byTown.set(name, (byTown.get(name) ?? new Set()).add(id));
    }
    idOfEntry.set(entry, ids.get(key));
  }
  return { contextOf: (entry) => idOfEntry.get(entry), shown, searched, byTown };
}
