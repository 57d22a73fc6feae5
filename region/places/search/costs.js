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
  slip: 22,
  secondSlip: 18,
  /** A slip is less likely when what was typed is a word in its own right. */
  slipOfRealWord: 22,
  slipInFirstLetter: 6,
  plural: 12,
  unfinishedWithSlip: 12,
  rejoined: 6,
  /** A town's name is spelt as it sounds, or nearly. */
  byEar: 20,
  slipByEar: 14,
  /** From this cost on, a match is only a guess. */
  poor: 40,

  /** The text names the place's surroundings or its sort. */
  surroundings: 6,
  partOfName: 2,
  sameCommune: 8,
  otherTown: 22,
  sort: 7,
  looseSort: 20,

  /** The name has a word that the text lacks. */
  omittedWord: 13,
  omittedCommonWord: 5,
  omittedSmallWord: 2,
  omittedAtMost: 34,
  /** When the text gives the sort of place, the rest of its name matters less. */
  omittedAtMostOfSort: 18,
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

  /** No car gets near the place. Less than a slip, so that a hut is still found by its name. */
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
