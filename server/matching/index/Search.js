import { boostFactor } from '@adult-dating-chat/rules/matching/boost';
import { closeness, overlap, rankOf, score } from '@adult-dating-chat/rules/matching/compatibility';
import { distanceKm, GRID_STEPS_PER_DEGREE } from '@adult-dating-chat/rules/matching/distance';
import {
  fitsPreferences,
  isWithinReach,
  seekerOf,
  seeksGender,
} from '@adult-dating-chat/rules/matching/eligibility';
import { countBits } from '@adult-dating-chat/rules/matching/traits';

import {
  blankCandidate,
  HIGH_INTERESTS,
  intentionIn,
  interestCountIn,
  isTimed,
  LIFESTYLE,
  lifestyleCountIn,
  LOW_INTERESTS,
  RECORD,
  SUMMARY,
} from './Bucket.js';
import { Leaders } from './Leaders.js';
import { NumberSet } from './NumberSet.js';
import { pointsNeeded, Sieve } from './Sieve.js';
import { forEachCellAround, nearestKmOfCell } from './grid.js';

// Neighbours share grid points, so a distance is worked out once for each point of a tile.
const TILE_BITS = 6;
const TILE_MASK = (1 << TILE_BITS) - 1;
const NO_POINT = 0x7fffffff;

const pointOf = ({ latSteps, lngSteps }) => ({
  lat: latSteps / GRID_STEPS_PER_DEGREE,
  lng: lngSteps / GRID_STEPS_PER_DEGREE,
});

/** One viewer's questions to the index. Use it at once: the next refresh may move rows. */
export class Search {
  candidate = blankCandidate();
  tilePoints = new Int32Array(1 << (2 * TILE_BITS)).fill(NO_POINT);
  tileKm = new Float64Array(1 << (2 * TILE_BITS));

  constructor(index, viewer, now) {
    this.index = index;
    this.now = now;
    this.seeker = seekerOf(viewer, now);
    this.mine = this.seeker.traits;
    this.sieve = new Sieve(this.mine);
    this.origin = pointOf(this.mine);
    this.interestCount = countBits(this.mine.lowInterests, this.mine.highInterests);
    this.lifestyleCount = countBits(this.mine.lifestyle, 0);
    this.skipped = new NumberSet(index.capacity).addAll([viewer.number]);
  }

  skip(numbers) {
    this.skipped.addAll(numbers);
    return this;
  }

  /** The numbers of the best `limit` people on offer, best first. */
  best(limit) {
    const leaders = new Leaders(this.index, limit);
    for (const { bucket, nearestKm } of this.#bucketsWithin(this.seeker.maxKm)) {
      this.#rankBucket(bucket, closeness(nearestKm, this.seeker.maxKm), leaders);
    }
    return leaders.entries.map((entry) => entry.number);
  }

  count() {
    let count = 0;
    for (const { bucket } of this.#bucketsWithin(this.seeker.maxKm)) {
      for (let row = 0; row < bucket.size; row++) {
        if (isWithinReach(this.seeker, this.#kmIfFitting(bucket, row))) count++;
      }
    }
    return count;
  }

  /** The distance to the nearest person who fits in every other way, or null if beyond `limitKm`. */
  nearestKm(limitKm) {
    let nearest = Infinity;
    for (const { bucket, nearestKm } of this.#bucketsWithin(limitKm)) {
      if (nearestKm > nearest) break;
      for (let row = 0; row < bucket.size; row++) {
        nearest = Math.min(nearest, this.#kmIfFitting(bucket, row));
      }
    }
    return nearest <= limitKm ? nearest : null;
  }

  offers(number) {
    const bucket = this.index.bucketOf(number);
    if (!bucket || bucket === this.index.unlisted) return false;
    return isWithinReach(this.seeker, this.#kmIfFitting(bucket, this.index.rows[number]));
  }

  /** Counts and ranks the available among `numbers`, with no regard to preferences or boosts. */
  rankAmong(numbers, { limit, after }) {
    const leaders = new Leaders(this.index, limit, after);
    let count = 0;
    for (const number of numbers) {
      const bucket = this.index.bucketOf(number);
      if (!bucket || !this.#isOpen(bucket, this.index.rows[number])) continue;
      count++;
      const row = this.index.rows[number];
      if (limit === 0 || this.#scoreOf(bucket.words, row * RECORD, 1) < leaders.bar) continue;
      const isPlaced = bucket.read(row, this.candidate).located && this.mine.located;
      const near = isPlaced ? closeness(this.#kmTo(this.candidate), this.seeker.maxKm) : 0;
      leaders.offer(number, rankOf(this.#scoreOf(bucket.words, row * RECORD, near)));
    }
    return { count, entries: leaders.entries };
  }

  /** Nearest first, so that the bar rises early. */
  #bucketsWithin(km) {
    const found = [];
    forEachCellAround(this.mine, km, (cell) => {
      const buckets = this.index.cells.get(cell);
      const nearestKm = buckets ? nearestKmOfCell(this.mine, cell) : Infinity;
      if (nearestKm > km) return;
      for (const bucket of buckets) {
        if (seeksGender(this.seeker, bucket.gender)) found.push({ bucket, nearestKm });
      }
    });
    return found.sort((a, b) => a.nearestKm - b.nearestKm);
  }

  /** Almost everyone falls short of the bar, even at the cell's nearest point. */
  #rankBucket(bucket, nearest, leaders) {
    let needed = pointsNeeded(leaders.bar, nearest);
    for (let row = 0; (row = this.sieve.next(bucket, row, needed)) < bucket.size; row++) {
      if (this.#consider(bucket, row, leaders)) needed = pointsNeeded(leaders.bar, nearest);
    }
  }

  /** Returns whether the bar may have risen. */
  #consider(bucket, row, leaders) {
    const km = this.#kmIfFitting(bucket, row);
    if (!isWithinReach(this.seeker, km)) return false;
    const total =
      this.#scoreOf(bucket.words, row * RECORD, closeness(km, this.seeker.maxKm)) *
      boostFactor(this.#timerOf(bucket, row)?.boostUntil ?? 0, this.now);
    if (total < leaders.bar) return false;
    leaders.offer(bucket.numberAt(row), rankOf(total));
    return true;
  }

  #scoreOf(words, at, near) {
    const { mine } = this;
    const summary = words[at + SUMMARY];
    const sharedInterests = countBits(
      words[at + LOW_INTERESTS] & mine.lowInterests,
      words[at + HIGH_INTERESTS] & mine.highInterests
    );
    const sharedLifestyle = countBits(words[at + LIFESTYLE] & mine.lifestyle, 0);
    return score(
      overlap(sharedInterests, this.interestCount, interestCountIn(summary)),
      Number(intentionIn(summary) === mine.intention),
      overlap(sharedLifestyle, this.lifestyleCount, lifestyleCountIn(summary)),
      near
    );
  }

  #timerOf(bucket, row) {
    const timed = isTimed(bucket.words[row * RECORD + SUMMARY]);
    return timed ? this.index.timers.get(bucket.numberAt(row)) : undefined;
  }

  #isOpen(bucket, row) {
    if (this.skipped.has(bucket.numberAt(row))) return false;
    return (this.#timerOf(bucket, row)?.unavailableUntil ?? 0) <= this.now;
  }

  /** Infinity for anyone who is ruled out by something other than distance. */
  #kmIfFitting(bucket, row) {
    if (!this.#isOpen(bucket, row)) return Infinity;
    const candidate = bucket.read(row, this.candidate);
    return fitsPreferences(this.seeker, candidate) ? this.#kmTo(candidate) : Infinity;
  }

  #kmTo(candidate) {
    const { latSteps, lngSteps } = candidate;
    const slot = ((latSteps & TILE_MASK) << TILE_BITS) | (lngSteps & TILE_MASK);
    const point = (latSteps << 16) | (lngSteps & 0xffff);
    if (this.tilePoints[slot] !== point) {
      this.tilePoints[slot] = point;
      this.tileKm[slot] = distanceKm(this.origin, pointOf(candidate));
    }
    return this.tileKm[slot];
  }
}
