import { isListed } from '@adult-dating-chat/rules/matching/eligibility';
import { traitsOf } from '@adult-dating-chat/rules/matching/traits';
import { unavailableUntil } from '@adult-dating-chat/rules/standing';

import { Bucket, resized } from './Bucket.js';
import { Region } from './Region.js';

export const ID_BYTES = 16;
const GROWTH = 1.25;

/** Every member who can be liked, by number, packed by region, gender and intention. */
export class MemberIndex {
  /** The region that holds all others. */
  globe = new Region();
  /** `{gender, intention, place}` for each such pair. `place` is where it stands in this list. */
  groups = [];
  /** Those whom Discover does not offer, such as paused members, can still appear in Likes. */
  unlisted = new Bucket(1);
  /** Number → `{boostUntil, unavailableUntil}`, for the few who have either. */
  timers = new Map();

  buckets = [null, this.unlisted];
  serials = new Int32Array(0);
  rows = new Int32Array(0);
  ids = new Uint8Array(0);

  /** A region is halved once a `crowd` of one group gathers, so a city has small regions. */
  constructor({ crowd = 2048 } = {}) {
    this.crowd = crowd;
  }

  /** One more than the highest number there is room for. */
  get capacity() {
    return this.rows.length;
  }

  bucketOf(number) {
    return number < this.capacity ? this.buckets[this.serials[number]] : null;
  }

  /** Adds or replaces a member, from a row of the change feed. */
  put(member, now) {
    const { number } = member;
    this.remove(number);
    const timer = {
      boostUntil: member.boostUntil ?? 0,
      unavailableUntil: unavailableUntil(member),
    };
    if (timer.unavailableUntil === Infinity) return;

    const timed = Math.max(timer.boostUntil, timer.unavailableUntil) > now;
    const traits = traitsOf(member);
    if (number >= this.capacity) this.#resize(Math.ceil(number * GROWTH) + 1);
    this.ids.set(Buffer.from(member.id.replaceAll('-', ''), 'hex'), number * ID_BYTES);
    if (timed) this.timers.set(number, timer);
    if (!isListed(member)) return this.#addTo(this.unlisted, number, traits, timed);

    const region = this.globe.smallestAround(traits);
    const bucket = this.#bucketIn(region, traits);
    this.#addTo(bucket, number, traits, timed);
    if (bucket.size >= this.crowd && !region.isPoint) this.#split(region);
  }

  remove(number) {
    const bucket = this.bucketOf(number);
    if (!bucket) return;
    const row = this.rows[number];
    this.rows[bucket.remove(row)] = row;
    this.serials[number] = 0;
    this.ids.fill(0, number * ID_BYTES, (number + 1) * ID_BYTES);
    this.timers.delete(number);
  }

  #addTo(bucket, number, traits, timed) {
    this.serials[number] = bucket.serial;
    this.rows[number] = bucket.add(number, traits, timed);
  }

  #bucketIn({ buckets }, { gender, intention }) {
    const { groups } = this;
    let group = groups.find((one) => one.gender === gender && one.intention === intention);
    if (!group) groups.push((group = { gender, intention, place: groups.length }));
    if (!buckets[group.place]) {
      buckets[group.place] = new Bucket(this.buckets.length);
      this.buckets.push(buckets[group.place]);
    }
    return buckets[group.place];
  }

  #split(region) {
    const buckets = region.buckets.filter(Boolean);
    region.split();
    for (const bucket of buckets) {
      this.buckets[bucket.serial] = null;
      for (let row = 0; row < bucket.size; row++) {
        const traits = bucket.read(row);
        const half = this.#bucketIn(region.smallestAround(traits), traits);
        this.#addTo(half, bucket.numberAt(row), traits, bucket.isTimed(row));
      }
    }
  }

  #resize(capacity) {
    this.serials = resized(this.serials, capacity);
    this.rows = resized(this.rows, capacity);
    this.ids = resized(this.ids, capacity * ID_BYTES);
  }
}
