import { overlap, score } from '@adult-dating-chat/rules/matching/compatibility';
import * as traits from '@adult-dating-chat/rules/matching/traits';

import * as layout from './Bucket.js';

// V8 folds a module's own constants into the loop, but reads an import afresh for every row.
const { HIGH_INTERESTS, LIFESTYLE, LOW_INTERESTS, RECORD, SUMMARY } = layout;
const { intentionIn, interestCountIn, isTimed, lifestyleCountIn } = layout;
const { countBits } = traits;

// The score is a sum, so each term can be looked up. Points round up: the sieve loses nobody.
const POINTS = 2 ** 20;
const toPoints = (term) => Math.ceil(term * POINTS);

const SET_BITS = 6;
const SET_SIZES = 1 << SET_BITS;

/** By the size of the viewer's set, a table of points by the other's size and the number shared. */
function tablesFor(term) {
  const tables = [];
  return (mine) =>
    (tables[mine] ??= Int32Array.from({ length: SET_SIZES ** 2 }, (_, slot) => {
      const [theirs, shared] = [slot >> SET_BITS, slot % SET_SIZES];
      return shared > Math.min(mine, theirs) ? 0 : toPoints(term(overlap(shared, mine, theirs)));
    }));
}

const interestTable = tablesFor((similarity) => score(similarity, 0, 0, 0));
const lifestyleTable = tablesFor((similarity) => score(0, 0, similarity, 0));
const INTENTION_POINTS = toPoints(score(0, 1, 0, 0));
const MOST_LIFESTYLE_POINTS = toPoints(score(0, 0, 1, 0));

/** The points of taste that someone this `near` needs for a score of `bar`. */
export const pointsNeeded = (bar, near) =>
  Math.floor(Math.max(0, bar - score(0, 0, 0, near)) * POINTS) | 0;

/** The hot loop of a deck. It rules out almost everyone with whole numbers and no division. */
export class Sieve {
  constructor({ lowInterests, highInterests, lifestyle, intention }) {
    this.lowInterests = lowInterests;
    this.highInterests = highInterests;
    this.lifestyle = lifestyle;
    this.intention = intention;
    this.interestPoints = interestTable(countBits(lowInterests, highInterests));
    this.lifestylePoints = lifestyleTable(countBits(lifestyle, 0));
  }

  /** The first row from `start` with the points `needed` or maybe a boost, else the bucket's size. */
  next({ words, size }, start, needed) {
    const { lowInterests, highInterests, lifestyle, intention, interestPoints, lifestylePoints } =
      this;
    const neededBeforeLifestyle = needed - MOST_LIFESTYLE_POINTS;
    for (let row = start; row < size; row++) {
      const at = row * RECORD;
      const summary = words[at + SUMMARY];
      if (isTimed(summary)) return row;
      const shared = countBits(
        words[at + LOW_INTERESTS] & lowInterests,
        words[at + HIGH_INTERESTS] & highInterests
      );
      // An intention is one bit. A branch on it would be mispredicted for a third of all rows.
      const ifSameIntention = (0 - (intentionIn(summary) & intention)) >> 31;
      const points =
        interestPoints[(interestCountIn(summary) << SET_BITS) | shared] +
        (INTENTION_POINTS & ifSameIntention);
      if (points < neededBeforeLifestyle) continue;
      const alike = countBits(words[at + LIFESTYLE] & lifestyle, 0);
      if (points + lifestylePoints[(lifestyleCountIn(summary) << SET_BITS) | alike] >= needed) {
        return row;
      }
    }
    return size;
  }
}
