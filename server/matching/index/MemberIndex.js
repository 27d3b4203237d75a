import { isListed } from '@adult-dating-chat/rules/matching/eligibility';
import { traitsOf } from '@adult-dating-chat/rules/matching/traits';
import { unavailableUntil } from '@adult-dating-chat/rules/standing';

import { Bucket } from './Bucket.js';
import { cellOf } from './grid.js';

export const ID_BYTES = 16;
const GROWTH = 1.25;

function grown(array, length) {
  const larger = new array.constructor(length);
  larger.set(array);
  return larger;
}

/** Every member who can be liked, by number, packed by cell and gender. It holds no SQL. */
export class MemberIndex {
  /** Cell → its buckets, one for each gender found there. */
  cells = new Map();
  /** Those whom Discover does not offer, such as paused members, can still appear in Likes. */
  unlisted = new Bucket(1, 0);
  /** Number → `{boostUntil, unavailableUntil}`, for the few who have either. */
  timers = new Map();

  buckets = [null, this.unlisted];
  serials = new Int32Array(0);
  rows = new Int32Array(0);
  ids = new Uint8Array(0);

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
    const bucket = isListed(member) ? this.#bucketFor(traits) : this.unlisted;
    if (number >= this.capacity) this.#resize(Math.ceil(number * GROWTH) + 1);
    this.serials[number] = bucket.serial;
    this.rows[number] = bucket.add(number, traits, timed);
    this.ids.set(Buffer.from(member.id.replaceAll('-', ''), 'hex'), number * ID_BYTES);
    if (timed) this.timers.set(number, timer);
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

  #bucketFor(traits) {
    const cell = cellOf(traits);
    const neighbours = this.cells.get(cell) ?? [];
    const known = neighbours.find((bucket) => bucket.gender === traits.gender);
    if (known) return known;
    const bucket = new Bucket(this.buckets.length, traits.gender);
    this.buckets.push(bucket);
    this.cells.set(cell, neighbours.concat(bucket));
    return bucket;
  }

  #resize(capacity) {
    this.serials = grown(this.serials, capacity);
    this.rows = grown(this.rows, capacity);
    this.ids = grown(this.ids, capacity * ID_BYTES);
  }
}
