import { boostFactor } from '@adult-dating-chat/rules/matching/boost';
import { closeness, overlap, score } from '@adult-dating-chat/rules/matching/compatibility';
import { distanceKm, GRID_STEPS_PER_DEGREE } from '@adult-dating-chat/rules/matching/distance';
import { fitsPreferences, isWithinReach } from '@adult-dating-chat/rules/matching/eligibility';
import { countBits } from '@adult-dating-chat/rules/matching/traits';

// Neighbours share grid points, so a distance is worked out once for each point of a tile.
const TILE_BITS = 5;
const TILE_MASK = (1 << TILE_BITS) - 1;
const NO_POINT = 0x7fffffff;

const pointOf = ({ latSteps, lngSteps }) => ({
  lat: latSteps / GRID_STEPS_PER_DEGREE,
  lng: lngSteps / GRID_STEPS_PER_DEGREE,
});

/** Applies the matching rules, in full, to one row of the index at a time. */
export class Appraiser {
  tilePoints = new Int32Array(1 << (2 * TILE_BITS)).fill(NO_POINT);
  tileKm = new Float64Array(1 << (2 * TILE_BITS));

  constructor({ timers }, seeker, now) {
    this.timers = timers;
    this.seeker = seeker;
    this.now = now;
    this.mine = seeker.traits;
    this.origin = pointOf(this.mine);
    this.interestCount = countBits(this.mine.lowInterests, this.mine.highInterests);
    this.lifestyleCount = countBits(this.mine.lifestyle, 0);
  }

  isAvailable(bucket, row) {
    return (this.#timerOf(bucket, row)?.unavailableUntil ?? 0) <= this.now;
  }

  /** Infinity for anyone who is ruled out by something other than distance. */
  kmIfFitting(bucket, row) {
    const candidate = bucket.read(row);
    return this.#fits(bucket, row, candidate) ? this.#kmTo(candidate) : Infinity;
  }

  isOnOffer(bucket, row) {
    return isWithinReach(this.seeker, this.kmIfFitting(bucket, row));
  }

  /** The score that orders a deck, boost included. It is negative for anyone not on offer. */
  deckScore(bucket, row) {
    const candidate = bucket.read(row);
    const km = this.#kmTo(candidate);
    if (!isWithinReach(this.seeker, km) || !this.#fits(bucket, row, candidate)) return -1;
    const boostUntil = this.#timerOf(bucket, row)?.boostUntil ?? 0;
    return this.#scoreAt(km, candidate) * boostFactor(boostUntil, this.now);
  }

  /** The score with no regard to preferences or boosts. */
  plainScore(bucket, row) {
    const candidate = bucket.read(row);
    const isPlaced = candidate.located && this.mine.located;
    return this.#scoreAt(isPlaced ? this.#kmTo(candidate) : Infinity, candidate);
  }

  /** The score of someone with these tags, given its other two terms. */
  scoreOfTags({ lowInterests, highInterests, lifestyle }, intention, distance) {
    const { mine } = this;
    const shared = countBits(lowInterests & mine.lowInterests, highInterests & mine.highInterests);
    const alike = countBits(lifestyle & mine.lifestyle, 0);
    return score(
      overlap(shared, this.interestCount, countBits(lowInterests, highInterests)),
      intention,
      overlap(alike, this.lifestyleCount, countBits(lifestyle, 0)),
      distance
    );
  }

  #fits(bucket, row, candidate) {
    return this.isAvailable(bucket, row) && fitsPreferences(this.seeker, candidate);
  }

  #scoreAt(km, candidate) {
    const intention = Number(candidate.intention === this.mine.intention);
    return this.scoreOfTags(candidate, intention, closeness(km, this.seeker.maxKm));
  }

  #timerOf(bucket, row) {
    return bucket.isTimed(row) ? this.timers.get(bucket.numberAt(row)) : undefined;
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
