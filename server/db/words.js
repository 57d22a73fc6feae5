import { sql } from 'drizzle-orm';

// Indexes are built on these expressions, so a change here needs a migration.

const ACCENTS = String.raw`[\u0300-\u036f]`;
const SEPARATORS = String.raw`[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+`;

/** The letters that Unicode does not take apart. */
const LIGATURES = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ł: 'l' };

function folded(text) {
  const bare = sql`regexp_replace(lower(normalize(${text}, nfkd)), '${sql.raw(ACCENTS)}', '', 'g')`;
  const spelt = Object.entries(LIGATURES).reduce(
    (inner, [letter, spelling]) => sql`replace(${inner}, ${sql.raw(`'${letter}', '${spelling}'`)})`,
    bare,
  );
  return sql`regexp_replace(${spelt}, '${sql.raw(SEPARATORS)}', ' ', 'g')`;
}

/** The words of these columns, without case, accents or punctuation, for a GIN index. */
export function wordsOf(...columns) {
  const texts = columns.map((column) => sql`coalesce(${column}, '')`);
  return sql`to_tsvector('simple', ${folded(sql.join(texts, sql` || ' ' || `))})`;
}

const asPrefixes = (typed) =>
  sql`regexp_replace(plainto_tsquery('simple', ${folded(typed)})::text, '''( |$)', ''':* ', 'g')::tsquery`;

/** For one of the `spellings`, each of its words starts one of `words`. */
export const startWords = (spellings, words) =>
  sql`${words} @@ (${sql.join(spellings.map(asPrefixes), sql` || `)})`;
