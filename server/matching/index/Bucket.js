import { BLOCK_ROWS, blockOf, flipRow } from './columns.js';

// A member's record is eight 32-bit words: half a cache line.
const RECORD = 8;
const [NUMBER, LOW_INTERESTS, HIGH_INTERESTS, LIFESTYLE] = [0, 1, 2, 3];
const [BIRTH_DAY, WANTS, POINT, FACTS] = [4, 5, 6, 7];

const GROWTH = 1.5;

const packBytes = (a, b, c, d) => a | (b << 8) | (c << 16) | (d << 24);
const byteOf = (word, place) => (word >> (8 * place)) & 0xff;

// `read` fills this one object, so that a scan allocates nothing.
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
  records = new Int32Array(0);
  columns = new Int32Array(0);
  size = 0;

  constructor(serial) {
    this.serial = serial;
  }

  /** Returns the new member's row. `timed` says that a boost or a suspension is running. */
  add(number, traits, timed) {
    if (this.size * RECORD === this.records.length) this.#resize(this.size * GROWTH + 1);
    const { records } = this;
    const at = this.size * RECORD;
    records[at + NUMBER] = number;
    records[at + LOW_INTERESTS] = traits.lowInterests;
    records[at + HIGH_INTERESTS] = traits.highInterests;
    records[at + LIFESTYLE] = traits.lifestyle;
    records[at + BIRTH_DAY] = traits.birthDay;
    records[at + WANTS] = packBytes(
      traits.ageMin,
      traits.ageMax,
      traits.seekGenders,
      traits.gender
    );
    records[at + POINT] = (traits.latSteps << 16) | (traits.lngSteps & 0xffff);
    records[at + FACTS] = packBytes(traits.intention, traits.verified, traits.located, timed);
    flipRow(this.columns, this.size, traits, timed);
    return this.size++;
  }

  /** Moves the last member into the gap, and returns that member's number. */
  remove(row) {
    const last = --this.size;
    const moved = this.numberAt(last);
    this.#flip(row);
    if (row !== last) {
      this.#flip(last);
      this.records.copyWithin(row * RECORD, last * RECORD, (last + 1) * RECORD);
      this.#flip(row);
    }
    // Without this, a crowd that passed through a place would leave its memory there.
    if (this.size * RECORD * 4 < this.records.length) this.#resize(this.size * 2);
    return moved;
  }

  numberAt(row) {
    return this.records[row * RECORD + NUMBER];
  }

  isTimed(row) {
    return byteOf(this.records[row * RECORD + FACTS], 3) !== 0;
  }

  /** The member's traits, good until the next read of any bucket. */
  read(row) {
    const { records } = this;
    const at = row * RECORD;
    const wants = records[at + WANTS];
    const facts = records[at + FACTS];
    candidate.lowInterests = records[at + LOW_INTERESTS];
    candidate.highInterests = records[at + HIGH_INTERESTS];
    candidate.lifestyle = records[at + LIFESTYLE];
    candidate.birthDay = records[at + BIRTH_DAY];
    candidate.ageMin = byteOf(wants, 0);
    candidate.ageMax = byteOf(wants, 1);
    candidate.seekGenders = byteOf(wants, 2);
    candidate.gender = byteOf(wants, 3);
    candidate.latSteps = records[at + POINT] >> 16;
    candidate.lngSteps = (records[at + POINT] << 16) >> 16;
    candidate.intention = byteOf(facts, 0);
    candidate.verified = byteOf(facts, 1) !== 0;
    candidate.located = byteOf(facts, 2) !== 0;
    return candidate;
  }

  #flip(row) {
    flipRow(this.columns, row, this.read(row), this.isTimed(row));
  }

  #resize(rows) {
    const capacity = Math.ceil(rows / BLOCK_ROWS) * BLOCK_ROWS;
    this.records = resized(this.records, capacity * RECORD);
    this.columns = resized(this.columns, blockOf(capacity));
  }
}
