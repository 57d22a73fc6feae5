/**
 * A place's score is its weight (categories.js), plus these bonuses, less the cost of every way in
 * which the text differs from its name. All are in the same points.
 */
export const COST = {
  /** The word being typed is the start of a word; more when most of that word is still to come. */
  unfinished: 3,
  unfinishedShare: 7,
  /** An earlier word is cut short. */
  shortened: 20,
  meaning: 1,
  typo: 22,
  secondTypo: 18,
  /** A typo is less likely when what was typed is a word in its own right. */
  typoOfRealWord: 22,
  typoInFirstLetter: 6,
  plural: 12,
  /** One letter for two, or two for one, which nobody can hear: "Perouse" for Perousse. */
  doubledLetter: 18,
  unfinishedWithTypo: 12,
  rejoined: 6,
  /** A town's name is spelt as it sounds, or nearly. */
  phonetic: 20,
  phoneticTypo: 14,
  /** From this cost on, a match is only a guess. */
  poor: 40,

  /** The text names the place's surroundings or its category. */
  surroundings: 6,
  partOfName: 2,
  sameCommune: 8,
  otherTown: 22,
  category: 7,
  looseCategory: 20,

  /** The name has a word that the text lacks. */
  omittedWord: 13,
  omittedCommonWord: 5,
  omittedSmallWord: 2,
  omittedAtMost: 34,
  /** When the text gives the category, the rest of its name matters less. */
  omittedAtMostOfCategory: 18,
  omittedStart: 5,
  outOfOrder: 2,
  alias: 3,

  /** The text has a word that the place lacks. */
  extraSmallWord: 4,
  /** Higher when the small word is only a piece that we cut off: the "a" of "athon". */
  extraPiece: 20,
  extraWord: 40,
  numberAfterStreet: 4,
  textBeforeNumber: 10,

  /** No car gets near the place. Less than a typo, so that a hut is still found by its name. */
  outOfReach: 15,
};

export const BONUS = {
  wholeName: 10,
  namedTown: 6,
  knownNumber: 12,
  /** At the rider's own position; halved at `NEARNESS_HALVED_M`. */
  nearness: 24,
};

export const NEARNESS_HALVED_M = 10_000;

/** Results this far behind the best are noise. */
export const WIDEST_GAP = 75;
