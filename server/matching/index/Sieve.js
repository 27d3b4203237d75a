// V8 keeps these BigInts in registers only while each goes from a typed array straight into one.
// Passing one to a function, or carrying one round a loop, allocates it every time.
import { birthYearsSought } from '@adult-dating-chat/rules/matching/eligibility';

import * as layout from './columns.js';
import { talliedColumns, talliesFor, tally } from './tally.js';
import { waysToScore } from './waysToScore.js';

// V8 folds a module's own constants into a loop, but reads an import afresh each time.
const { BLOCK_ROWS, HALF_ROWS, lowestBit, TIMED } = layout;

export const SIFT_BLOCKS = 64;
export const SIFT_ROWS = SIFT_BLOCKS * BLOCK_ROWS;
const WAY = 3;

// The working space of one sift. A place is a block's distance from the first block sifted.
const places = new Uint8Array(SIFT_BLOCKS);
const scoring = new BigInt64Array(SIFT_BLOCKS);
const stillIn = new BigInt64Array(SIFT_BLOCKS);
const stillInHalves = new Int32Array(stillIn.buffer);
const sharedTallies = talliesFor(SIFT_BLOCKS);
const alikeTallies = talliesFor(SIFT_BLOCKS);

/** With no branch for the processor to guess at. */
const oneIfPositive = (bits) => (0 - bits) >>> 31;

function dropEmptyPlaces(count) {
  let kept = 0;
  for (let nth = 0; nth < count; nth++) {
    const place = places[nth];
    places[kept] = place;
    kept += oneIfPositive(stillInHalves[2 * place] | stillInHalves[2 * place + 1]);
  }
  return kept;
}

/** Keeps the rows that score in one of `ways`, or may have a boost. Returns the places left. */
function keepScoring({ words, blocks }, ways, first, count) {
  for (let way = 0; way < ways.length; way += WAY) {
    const shared = ways[way];
    const alike = ways[way + 1];
    const few = ways[way + 2] * blocks + first;
    for (let nth = 0; nth < count; nth++) {
      const place = places[nth];
      scoring[place] |=
        sharedTallies[(place << 3) | shared] &
        alikeTallies[(place << 3) | alike] &
        words[few + place];
    }
  }
  const timed = TIMED * blocks + first;
  for (let nth = 0; nth < count; nth++) {
    const place = places[nth];
    stillIn[place] &= scoring[place] | words[timed + place];
    scoring[place] = 0n;
  }
  return dropEmptyPlaces(count);
}

function listRows(first, count, rows) {
  let listed = 0;
  for (let nth = 0; nth < 2 * count; nth++) {
    const half = 2 * places[nth >> 1] + (nth & 1);
    for (let bits = stillInHalves[half]; bits !== 0; bits &= bits - 1) {
      rows[listed++] = first * BLOCK_ROWS + half * HALF_ROWS + lowestBit(bits);
    }
  }
  return listed;
}

/** The hot loop of a deck. It rules out almost everyone, 62 at a time, and never anyone wrongly. */
export class Sieve {
  constructor(seeker) {
    const interests = layout.interestColumns(seeker.traits);
    const lifestyle = layout.lifestyleColumns(seeker.traits);
    const { earliest, latest } = birthYearsSought(seeker);
    this.interests = talliedColumns(interests);
    this.lifestyle = talliedColumns(lifestyle);
    this.waysTo = waysToScore(interests.length, lifestyle.length);
    this.seeksViewer = layout.seeksColumn(seeker.traits.gender);
    this.acceptsViewer = layout.acceptsAgeColumn(seeker.age);
    this.oldEnough = layout.bornByColumn(latest);
    this.tooOld = layout.bornBeforeColumn(earliest);
  }

  /**
   * Looks at `count` blocks from `first`, SIFT_BLOCKS at most. Lists in `rows` those who may fit,
   * and whose tags may score `needed` or who may have a boost. Returns how many.
   */
  sift(columns, first, count, needed, rows) {
    const { byInterests, byAllTags } = this.waysTo(needed);
    for (let place = 0; place < count; place++) {
      places[place] = place;
      stillIn[place] = -1n;
    }
    tally(columns, this.interests, first, places, count, sharedTallies);
    let left = keepScoring(columns, byInterests, first, count);
    left = this.#keepFitting(columns, first, left);
    if (left === 0) return 0;
    tally(columns, this.lifestyle, first, places, left, alikeTallies);
    left = keepScoring(columns, byAllTags, first, left);
    return listRows(first, left, rows);
  }

  #keepFitting({ words, blocks }, first, count) {
    const seeksViewer = this.seeksViewer * blocks + first;
    const acceptsViewer = this.acceptsViewer * blocks + first;
    const oldEnough = this.oldEnough * blocks + first;
    const tooOld = this.tooOld * blocks + first;
    for (let nth = 0; nth < count; nth++) {
      const place = places[nth];
      // The too old are all old enough, so this takes them away. V8 has no quick `~` for BigInts.
      const ofAge = words[oldEnough + place] ^ words[tooOld + place];
      stillIn[place] &= words[seeksViewer + place] & words[acceptsViewer + place] & ofAge;
    }
    return dropEmptyPlaces(count);
  }
}
