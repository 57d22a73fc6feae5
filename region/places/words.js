/** How names and queries are cut into words, and what we know about the common ones. */

const setOf = (text) => new Set(text.split(/\s+/));
const pairsOf = (text) => new Map(text.split(/,\s*/).map((pair) => pair.split(' ')));

/** Words that people leave out or get wrong without meaning another place. */
export const SMALL_WORDS = setOf(
  'a au aux d de des du en et l la le les sur sous the of in at to on and near',
);

/** Words that people add to an address, and that tell nothing within our area. */
export const FILLER_WORDS = setOf('france fr french alps cedex no from');

export const STREET_WORDS = setOf(
  `rue route chemin avenue impasse allee place boulevard montee quai cours passage voie traverse
   promenade square ruelle lotissement esplanade faubourg corniche sentier descente`,
);

export const LODGING_WORDS = setOf('hotel residence chalet chalets auberge gite immeuble');

/** Short forms that mean one thing only, and are spelt out in names and queries alike. */
const SPELT_OUT = pairsOf('st saint, ste sainte, sts saints, stes saintes, mt mont');

/** What else a typed word may stand for: French abbreviations, numbers and English. */
export const MEANINGS = pairsOf(
  `r rue, av avenue, ave avenue, bd boulevard, bld boulevard, blvd boulevard, bvd boulevard,
   boul boulevard, ch chemin, che chemin, chem chemin, rte route, rt route, imp impasse, all allee,
   pl place, crs cours, qu quai, sq square, fg faubourg, fbg faubourg, mte montee, prom promenade,
   pass passage, trav traverse, lot lotissement, res residence, resid residence, ham hameau,
   gd grand, gde grande, pt pont, pte porte, gal general, gen general, mal marechal, dr docteur,
   pdt president, cdt commandant, ctre centre, hte haute, ht haut, s sur, ss sous, chu hopital,
   saint sainte, sainte saint, 2 deux, deux 2, two deux, 3 trois, trois 3, three trois, 4 quatre,
   quatre 4, 7 sept, sept 7, 8 huit, huit 8, 11 onze, onze 11, 14 quatorze, quatorze 14,
   airport aeroport, street rue, road route, rd route, lake lac, church eglise, castle chateau,
   hospital hopital, beach plage, harbour port, bridge pont, museum musee, school ecole,
   university universite, center centre, mount mont, valleys vallees, valley vallee, old vieux,
   pharmacy pharmacie, market marche, stadium stade, tourist tourisme, park parc, alps alpes`,
);

const LIGATURES = { œ: 'oe', æ: 'ae', ß: 'ss' };

/** Lower-case words without accents. Letters and digits part, as in "Arc1800" or "12bis". */
export function wordsOf(text) {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[œæß]/g, (ligature) => LIGATURES[ligature]);
  return (plain.match(/[a-z]{1,40}|\d{1,40}/g) ?? []).map(spellOut);
}

export const spellOut = (word) => SPELT_OUT.get(word) ?? word;

export const SHORT_FORMS = [...SPELT_OUT.keys()];

export const namesOf = ({ name, aliases = [] }) => [name, ...aliases];

/** Equal for two spellings of one name. */
export const keyOf = (text) => wordsOf(text).join(' ');

/** Equal for two names that differ only in their small words. */
export const looseKeyOf = (text) =>
  wordsOf(text)
    .filter((word) => !SMALL_WORDS.has(word))
    .join(' ');

export const isNumber = (word) => /^\d/.test(word);
export const isPostcode = (word) => /^\d{5}$/.test(word);
export const isStreetWord = (word) => STREET_WORDS.has(MEANINGS.get(word) ?? word);

/** What may follow a house number. Its position in this list is what the pack stores. */
export const NUMBER_SUFFIXES = ['', 'bis', 'ter', 'quater', 'quinquies', ...'abcdefghijk'];
