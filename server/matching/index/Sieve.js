import { INTEREST_COUNT } from '@adult-dating-chat/rules/limits';
import { overlap, score } from '@adult-dating-chat/rules/matching/compatibility';

import * as layout from './columns.js';

// V8 folds a module's own constants into the loop, but reads an import afresh each time.
const { BLOCK_ROWS, blockOf, lowestBit, TIMED } = layout;

export const SIFT_ROWS = 1024;
// The score needed is rounded down to a step, so that few lists of ways are ever worked out.
const STEPS = 256;
const EVERYONE = -1;
const MOST_TALLIED = 6;
const WAY = 3;

/** Leaves in `atLeast[n]` the rows of a block that are set in `n` or more of the `wanted` columns. */
function tally(words, block, wanted, atLeast) {
  // Spelt out, so that the tallies stay in registers.
  let one = 0;
  let two = 0;
  let three = 0;
  let four = 0;
  let five = 0;
  let six = 0;
  for (let place = 0; place < wanted.length; place++) {
    const column = words[block + wanted[place]];
    six |= five & column;
    five |= four & column;
    four |= three & column;
    three |= two & column;
    two |= one & column;
    one |= column;
  }
  atLeast[1] = one;
  atLeast[2] = two;
  atLeast[3] = three;
  atLeast[4] = four;
  atLeast[5] = five;
  atLeast[6] = six;
}

/** The most tags that someone with this tally can share with a viewer who has `mine`. */
const mostShared = (tallied, mine) => (tallied === MOST_TALLIED ? mine : tallied);

/**
 * The least demanding ways for tags alone to score `needed`, for a viewer with this many. Each is
 * `[shared interests, shared lifestyle tags, column of few interests]`, fewest shared first.
 */
function waysToScore(needed, interestCount, lifestyleCount) {
  // Every interest of their own lowers the overlap. Their own lifestyle tags are taken as none.
  function mostInterests(sharedTally, alikeTally) {
    if (sharedTally < 0 || alikeTally < 0) return -1;
    const shared = mostShared(sharedTally, interestCount);
    const alike = mostShared(alikeTally, lifestyleCount);
    const lifestyle = overlap(alike, lifestyleCount, alike);
    for (let theirs = Math.max(shared, INTEREST_COUNT.max); theirs >= sharedTally; theirs--) {
      const interests = overlap(Math.min(shared, theirs), interestCount, theirs);
      if (score(interests, 0, lifestyle, 0) >= needed) return theirs;
    }
    return -1;
  }

  const ways = [];
  for (let shared = 0; shared <= Math.min(interestCount, MOST_TALLIED); shared++) {
    for (let alike = 0; alike <= Math.min(lifestyleCount, MOST_TALLIED); alike++) {
      const most = mostInterests(shared, alike);
      const covered = Math.max(mostInterests(shared - 1, alike), mostInterests(shared, alike - 1));
      if (most > covered) ways.push(shared, alike, layout.fewInterestsColumn(most));
    }
  }
  return Uint8Array.from(ways);
}

/** By the viewer's number of interests, then of lifestyle tags, then by step. */
const knownWays = [];

const sharedAtLeast = new Int32Array(MOST_TALLIED + 1).fill(EVERYONE);
const alikeAtLeast = new Int32Array(MOST_TALLIED + 1).fill(EVERYONE);

function scoringRows(words, block, interests, lifestyle, ways) {
  tally(words, block, interests, sharedAtLeast);
  if (sharedAtLeast[ways[0]] === 0) return 0;
  tally(words, block, lifestyle, alikeAtLeast);
  let found = 0;
  for (let way = 0; way < ways.length; way += WAY) {
    found |= sharedAtLeast[ways[way]] & alikeAtLeast[ways[way + 1]] & words[block + ways[way + 2]];
  }
  return found;
}

/** The hot loop of a deck. It rules out almost everyone, 32 at a time, and never anyone wrongly. */
export class Sieve {
  rows = new Int32Array(SIFT_ROWS);

  constructor(viewer) {
    this.interests = layout.interestColumns(viewer);
    this.lifestyle = layout.lifestyleColumns(viewer);
    this.seeksViewer = layout.seeksColumn(viewer.gender);
    knownWays[this.interests.length] ??= [];
    const byLifestyle = knownWays[this.interests.length];
    byLifestyle[this.lifestyle.length] ??= new Array(STEPS + 1).fill(null);
    this.waysByStep = byLifestyle[this.lifestyle.length];
  }

  /**
   * Looks at up to SIFT_ROWS rows from `start`. Lists in `rows` those whose tags may score
   * `needed`, or who may have a boost, and returns how many.
   */
  sift({ columns, size }, start, needed) {
    const { interests, lifestyle, seeksViewer, rows } = this;
    const ways = this.#waysTo(needed);
    const end = Math.min(size, start + SIFT_ROWS);
    let count = 0;
    for (let first = start; first < end; first += BLOCK_ROWS) {
      const block = blockOf(first);
      let found = columns[block + TIMED];
      if (ways.length > 0) found |= scoringRows(columns, block, interests, lifestyle, ways);
      for (found &= columns[block + seeksViewer]; found !== 0; found &= found - 1) {
        rows[count++] = first + lowestBit(found);
      }
    }
    return count;
  }

  #waysTo(needed) {
    const { interests, lifestyle } = this;
    const step = Math.floor(Math.min(1, Math.max(0, needed)) * STEPS);
    this.waysByStep[step] ??= waysToScore(step / STEPS, interests.length, lifestyle.length);
    return this.waysByStep[step];
  }
}
