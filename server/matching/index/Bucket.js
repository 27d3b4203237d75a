import { BITS_PER_WORD } from '@adult-dating-chat/rules/matching/traits';

import { BLOCK_ROWS, Columns } from './columns.js';

// A member is two records of four 32-bit words. Most who pass the sieve fall at the first.
const RECORD = 4;
const [NUMBER, LOW_INTERESTS, HIGH_INTERESTS, LIFESTYLE] = [0, 1, 2, 3];
const [BIRTH_DAY, WANTS, POINT, FACTS] = [0, 1, 2, 3];
// A spare bit of the lifestyle word.
const TIMED = 1 << BITS_PER_WORD;

const GROWTH = 1.25;

const packBytes = (a, b, c, d = 0) => a | (b << 8) | (c << 16) | (d << 24);
const byteOf = (word, place) => (word >> (8 * place)) & 0xff;

// Reads fill this one object, so that a scan allocates nothing.
const candidate = {
  gender: 0,
  seekGenders: 0,
  intention: 0,
  lowInterests: 0,
  highInterests: 0,
  lifestyle: 0,
  birthDay: 0,
  ageMin: 0,
  ageMax: 0,
  verified: false,
  located: false,
  latSteps: 0,
  lngSteps: 0,
};

export function resized(array, length) {
  const copy = new array.constructor(length);
  copy.set(array.subarray(0, length));
  return copy;
}

/** Members in rows with no gaps: as bit columns for the sieve, and as records for those who pass. */
export class Bucket {
  columns = new Columns();
  tags = new Int32Array(0);
  details = new Int32Array(0);
  size = 0;

  constructor(serial) {
    this.serial = serial;
  }

  get blocks() {
    return Math.ceil(this.size / BLOCK_ROWS);
  }

  /** Returns the new member's row. `timed` says that a boost or a suspension is running. */
  add(number, traits, timed) {
    if (this.size * RECORD === this.tags.length) this.#resize(this.size * GROWTH + 1);
    const { tags, details } = this;
    const { ageMin, ageMax, seekGenders, gender } = traits;
    const at = this.size * RECORD;
    tags[at + NUMBER] = number;
    tags[at + LOW_INTERESTS] = traits.lowInterests;
    tags[at + HIGH_INTERESTS] = traits.highInterests;
    tags[at + LIFESTYLE] = traits.lifestyle | (timed ? TIMED : 0);
    details[at + BIRTH_DAY] = traits.birthDay;
    details[at + WANTS] = packBytes(ageMin, ageMax, seekGenders, gender);
    details[at + POINT] = (traits.latSteps << 16) | (traits.lngSteps & 0xffff);
    details[at + FACTS] = packBytes(traits.intention, traits.verified, traits.located);
    this.columns.flip(this.size, traits, timed);
    return this.size++;
  }

  /** Moves the last member into the gap, and returns that member's number. */
  remove(row) {
    const last = --this.size;
    const moved = this.numberAt(last);
    this.#flip(row);
    if (row !== last) {
      this.#flip(last);
      for (const records of [this.tags, this.details]) {
        records.copyWithin(row * RECORD, last * RECORD, (last + 1) * RECORD);
      }
      this.#flip(row);
    }
    // Without this, a crowd that passed through a place would leave its memory there.
    if (this.blocks * 4 < this.columns.blocks) this.#resize(this.size * 2);
    return moved;
  }

  numberAt(row) {
    return this.tags[row * RECORD + NUMBER];
  }

  isTimed(row) {
    return (this.tags[row * RECORD + LIFESTYLE] & TIMED) !== 0;
  }

  /** The member's interests and lifestyle, good until the next read of any bucket. */
  readTags(row) {
    const { tags } = this;
    const at = row * RECORD;
    candidate.lowInterests = tags[at + LOW_INTERESTS];
    candidate.highInterests = tags[at + HIGH_INTERESTS];
    candidate.lifestyle = tags[at + LIFESTYLE] & ~TIMED;
    return candidate;
  }

  /** All the member's traits, good until the next read of any bucket. */
  read(row) {
    const { details } = this;
    const at = row * RECORD;
    const wants = details[at + WANTS];
    const facts = details[at + FACTS];
    candidate.birthDay = details[at + BIRTH_DAY];
    candidate.ageMin = byteOf(wants, 0);
    candidate.ageMax = byteOf(wants, 1);
    candidate.seekGenders = byteOf(wants, 2);
    candidate.gender = byteOf(wants, 3);
    candidate.latSteps = details[at + POINT] >> 16;
    candidate.lngSteps = (details[at + POINT] << 16) >> 16;
    candidate.intention = byteOf(facts, 0);
    candidate.verified = byteOf(facts, 1) !== 0;
    candidate.located = byteOf(facts, 2) !== 0;
    return this.readTags(row);
  }

  #flip(row) {
    this.columns.flip(row, this.read(row), this.isTimed(row));
  }

  #resize(rows) {
    const blocks = Math.ceil(rows / BLOCK_ROWS);
    this.tags = resized(this.tags, blocks * BLOCK_ROWS * RECORD);
    this.details = resized(this.details, this.tags.length);
    this.columns.resize(blocks);
  }
}
