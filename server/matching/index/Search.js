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

import { Leaders } from './Leaders.js';
import { NumberSet } from './NumberSet.js';
import { Sieve, SIFT_ROWS } from './Sieve.js';

// Neighbours share grid points, so a distance is worked out once for each point of a tile.
const TILE_BITS = 5;
const TILE_MASK = (1 << TILE_BITS) - 1;
const NO_POINT = 0x7fffffff;

const siftedNumbers = new Int32Array(SIFT_ROWS);

const pointOf = ({ latSteps, lngSteps }) => ({
  lat: latSteps / GRID_STEPS_PER_DEGREE,
  lng: lngSteps / GRID_STEPS_PER_DEGREE,
});

/** One viewer's questions to the index. Use it at once: the next refresh may move rows. */
export class Search {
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
    const found = this.#bucketsWithin(this.seeker.maxKm);
    // The most promising first, so that the bar rises early.
    found.sort((a, b) => b.headStart - a.headStart);
    for (const one of found) this.#rankBucket(one, leaders);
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
    const found = this.#bucketsWithin(limitKm).sort((a, b) => a.nearestKm - b.nearestKm);
    for (const { bucket, nearestKm } of found) {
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
      if (limit === 0) continue;
      const candidate = bucket.read(this.index.rows[number]);
      if (this.#scoreOf(candidate, 1) < leaders.bar) continue;
      const isPlaced = candidate.located && this.mine.located;
      const near = isPlaced ? closeness(this.#kmTo(candidate), this.seeker.maxKm) : 0;
      leaders.offer(number, rankOf(this.#scoreOf(candidate, near)));
    }
    return { count, entries: leaders.entries };
  }

  /** `headStart` is the most that intention and distance can add to a score in that bucket. */
  #bucketsWithin(km) {
    const { seeker, mine } = this;
    const found = [];
    for (const { gender, intention, globe } of this.index.groups) {
      if (!seeksGender(seeker, gender)) continue;
      globe.forEachBucket(mine, km, (bucket, nearestKm) => {
        const near = closeness(nearestKm, seeker.maxKm);
        const headStart = score(0, Number(intention === mine.intention), 0, near);
        found.push({ bucket, nearestKm, headStart });
      });
    }
    return found;
  }

  #rankBucket({ bucket, headStart }, leaders) {
    const { sieve } = this;
    for (let start = 0; start < bucket.size; start += SIFT_ROWS) {
      const passed = sieve.sift(bucket, start, leaders.bar - headStart);
      // In a loop of their own, with no branch, many records are fetched from memory at once.
      for (let nth = 0; nth < passed; nth++) siftedNumbers[nth] = bucket.numberAt(sieve.rows[nth]);
      for (let nth = 0; nth < passed; nth++) {
        if (!this.skipped.has(siftedNumbers[nth])) this.#consider(bucket, sieve.rows[nth], leaders);
      }
    }
  }

  #consider(bucket, row, leaders) {
    const candidate = this.#readIfFitting(bucket, row);
    if (!candidate) return;
    const km = this.#kmTo(candidate);
    if (!isWithinReach(this.seeker, km)) return;
    const total =
      this.#scoreOf(candidate, closeness(km, this.seeker.maxKm)) *
      boostFactor(this.#timerOf(bucket, row)?.boostUntil ?? 0, this.now);
    if (total >= leaders.bar) leaders.offer(bucket.numberAt(row), rankOf(total));
  }

  #scoreOf({ lowInterests, highInterests, lifestyle, intention }, near) {
    const { mine } = this;
    const shared = countBits(lowInterests & mine.lowInterests, highInterests & mine.highInterests);
    const alike = countBits(lifestyle & mine.lifestyle, 0);
    return score(
      overlap(shared, this.interestCount, countBits(lowInterests, highInterests)),
      Number(intention === mine.intention),
      overlap(alike, this.lifestyleCount, countBits(lifestyle, 0)),
      near
    );
  }

  #timerOf(bucket, row) {
    return bucket.isTimed(row) ? this.index.timers.get(bucket.numberAt(row)) : undefined;
  }

  #isOpen(bucket, row) {
    if (this.skipped.has(bucket.numberAt(row))) return false;
    return (this.#timerOf(bucket, row)?.unavailableUntil ?? 0) <= this.now;
  }

  #readIfFitting(bucket, row) {
    if (!this.#isOpen(bucket, row)) return null;
    const candidate = bucket.read(row);
    return fitsPreferences(this.seeker, candidate) ? candidate : null;
  }

  /** Infinity for anyone who is ruled out by something other than distance. */
  #kmIfFitting(bucket, row) {
    const candidate = this.#readIfFitting(bucket, row);
    return candidate ? this.#kmTo(candidate) : Infinity;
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
