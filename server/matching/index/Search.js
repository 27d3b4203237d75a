import { closeness, rankOf, score } from '@adult-dating-chat/rules/matching/compatibility';
import { seekerOf, seeksGender } from '@adult-dating-chat/rules/matching/eligibility';

import { Appraiser } from './Appraiser.js';
import { Leaders } from './Leaders.js';
import { NumberSet } from './NumberSet.js';
import { Sieve, SIFT_BLOCKS, SIFT_ROWS } from './Sieve.js';

/** The rows that are left of the latest sift. */
const rows = new Int32Array(SIFT_ROWS);

/** One viewer's questions to the index. Use it at once: the next refresh may move rows. */
export class Search {
  // Everyone passes until a bar is set, so the first sifts are short.
  blocksPerSift = 1;

  constructor(index, viewer, now) {
    this.index = index;
    this.seeker = seekerOf(viewer, now);
    this.sieve = new Sieve(this.seeker);
    this.appraiser = new Appraiser(index, this.seeker, now);
    this.skipped = new NumberSet(index.capacity).addAll(Int32Array.of(viewer.number));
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
    for (const one of found) if (one.sharesIntention) this.#rankBucket(one, leaders);
    for (const one of found) if (!one.sharesIntention) this.#rankBucket(one, leaders);
    return leaders.entries.map((entry) => entry.number);
  }

  count() {
    let count = 0;
    for (const { bucket } of this.#bucketsWithin(this.seeker.maxKm)) {
      this.#forEachLikely(bucket, (row) => {
        if (this.appraiser.isOnOffer(bucket, row)) count++;
      });
    }
    return count;
  }

  /** The distance to the nearest person who fits in every other way, or null if beyond `limitKm`. */
  nearestKm(limitKm) {
    let nearest = Infinity;
    for (const { bucket, nearestKm } of this.#bucketsWithin(limitKm)) {
      if (nearestKm > nearest) break;
      this.#forEachLikely(bucket, (row) => {
        nearest = Math.min(nearest, this.appraiser.kmIfFitting(bucket, row));
      });
    }
    return nearest <= limitKm ? nearest : null;
  }

  offers(number) {
    const bucket = this.index.bucketOf(number);
    if (!bucket || bucket === this.index.unlisted || this.skipped.has(number)) return false;
    return this.appraiser.isOnOffer(bucket, this.index.rows[number]);
  }

  /** Counts and ranks the available among `numbers`, with no regard to preferences or boosts. */
  rankAmong(numbers, { limit, after }) {
    const { index, appraiser } = this;
    const leaders = new Leaders(index, limit, after);
    let count = 0;
    for (const number of numbers) {
      const bucket = index.bucketOf(number);
      if (!bucket || this.skipped.has(number)) continue;
      const row = index.rows[number];
      if (!appraiser.isAvailable(bucket, row)) continue;
      count++;
      if (limit === 0 || appraiser.scoreOfTags(bucket.readTags(row), 1, 1) < leaders.bar) continue;
      leaders.offer(number, rankOf(appraiser.plainScore(bucket, row)));
    }
    return { count, entries: leaders.entries };
  }

  /** The buckets of the genders sought, nearest first. */
  #bucketsWithin(km) {
    const { index, seeker } = this;
    const groups = index.groups.filter(({ gender }) => seeksGender(seeker, gender));
    const found = [];
    for (const { buckets, nearestKm } of index.globe.regionsWithin(seeker.traits, km)) {
      for (const { place, intention } of groups) {
        const sharesIntention = intention === seeker.traits.intention;
        if (buckets[place]) found.push({ bucket: buckets[place], nearestKm, sharesIntention });
      }
    }
    return found;
  }

  #rankBucket({ bucket, nearestKm, sharesIntention }, leaders) {
    const near = closeness(nearestKm, this.seeker.maxKm);
    const headStart = score(0, Number(sharesIntention), 0, near);
    for (let first = 0; first < bucket.blocks;) {
      const needed = leaders.bar - headStart;
      const sifted = this.#sift(bucket, first, this.blocksPerSift, needed);
      const left = this.#keepScoring(bucket, sifted, needed);
      for (let nth = 0; nth < left; nth++) {
        const total = this.appraiser.deckScore(bucket, rows[nth]);
        if (total >= leaders.bar) leaders.offer(bucket.numberAt(rows[nth]), rankOf(total));
      }
      first += this.blocksPerSift;
      this.blocksPerSift = Math.min(SIFT_BLOCKS, 2 * this.blocksPerSift);
    }
  }

  /** Visits everyone unskipped who fits the preferences, and some who do not. */
  #forEachLikely(bucket, visit) {
    for (let first = 0; first < bucket.blocks; first += SIFT_BLOCKS) {
      const left = this.#sift(bucket, first, SIFT_BLOCKS, 0);
      for (let nth = 0; nth < left; nth++) visit(rows[nth]);
    }
  }

  /** Leaves in `rows` the unskipped among those who pass the sieve, and returns how many. */
  #sift(bucket, first, blocks, needed) {
    const count = Math.min(blocks, bucket.blocks - first);
    const passed = this.sieve.sift(bucket.columns, first, count, needed, rows);
    let kept = 0;
    // In a loop of their own, with no branch, many records are fetched from memory at once.
    for (let nth = 0; nth < passed; nth++) {
      const row = rows[nth];
      rows[kept] = row;
      kept += 1 - this.skipped.bitOf(bucket.numberAt(row));
    }
    return kept;
  }

  /** Keeps in `rows` those whose tags score `needed`, or who may have a boost. */
  #keepScoring(bucket, count, needed) {
    let kept = 0;
    for (let nth = 0; nth < count; nth++) {
      const row = rows[nth];
      const scores = this.appraiser.scoreOfTags(bucket.readTags(row), 0, 0) >= needed;
      if (scores || bucket.isTimed(row)) rows[kept++] = row;
    }
    return kept;
  }
}
