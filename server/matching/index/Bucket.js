import { countBits } from '@adult-dating-chat/rules/matching/traits';

// A member is two records of four 32-bit words. A scan reads every taste record, and the detail
// record only of the few who score well enough, so the two are kept apart.
export const RECORD = 4;
export const [LOW_INTERESTS, HIGH_INTERESTS, LIFESTYLE, SUMMARY] = [0, 1, 2, 3];
const [NUMBER, BIRTH_DAY, WANTS, POINT] = [0, 1, 2, 3];

const GROWTH = 1.25;

const packBytes = (a, b, c, d) => a | (b << 8) | (c << 16) | (d << 24);
const byteOf = (word, place) => (word >> (8 * place)) & 0xff;

export const intentionIn = (summary) => summary & 0xff;
export const interestCountIn = (summary) => (summary >> 8) & 0xff;
export const lifestyleCountIn = (summary) => (summary >> 16) & 0xff;
/** Whether a boost or a suspension was running when the record was written. */
export const isTimed = (summary) => (summary & (1 << 24)) !== 0;
const [TIMED, VERIFIED, LOCATED] = [1, 2, 4];

/** An object for `read` to fill, so that a scan allocates nothing. */
export const blankCandidate = () => ({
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
});

/** Members packed in one typed array: all the taste records, then all the detail records. */
export class Bucket {
  words = new Int32Array(0);
  size = 0;
  detailsAt = 0;

  constructor(serial, gender) {
    this.serial = serial;
    this.gender = gender;
  }

  resize(capacity) {
    const { words, detailsAt } = this;
    const used = this.size * RECORD;
    this.detailsAt = capacity * RECORD;
    this.words = new Int32Array(2 * this.detailsAt);
    this.words.set(words.subarray(0, used));
    this.words.set(words.subarray(detailsAt, detailsAt + used), this.detailsAt);
  }

  /** Returns the new member's row. */
  add(number, traits, timed) {
    if (this.size * RECORD === this.detailsAt) this.resize(Math.floor(this.size * GROWTH) + 1);
    const { words } = this;
    const taste = this.size * RECORD;
    const detail = this.detailsAt + taste;
    words[taste + LOW_INTERESTS] = traits.lowInterests;
    words[taste + HIGH_INTERESTS] = traits.highInterests;
    words[taste + LIFESTYLE] = traits.lifestyle;
    words[taste + SUMMARY] = packBytes(
      traits.intention,
      countBits(traits.lowInterests, traits.highInterests),
      countBits(traits.lifestyle, 0),
      (timed && TIMED) | (traits.verified && VERIFIED) | (traits.located && LOCATED)
    );
    words[detail + NUMBER] = number;
    words[detail + BIRTH_DAY] = traits.birthDay;
    words[detail + WANTS] = packBytes(
      traits.ageMin,
      traits.ageMax,
      traits.seekGenders,
      traits.gender
    );
    words[detail + POINT] = (traits.latSteps << 16) | (traits.lngSteps & 0xffff);
    return this.size++;
  }

  /** Moves the last member into the gap, and returns that member's number. */
  remove(row) {
    const moved = this.numberAt(--this.size);
    for (const start of [0, this.detailsAt]) {
      const last = start + this.size * RECORD;
      this.words.copyWithin(start + row * RECORD, last, last + RECORD);
    }
    // Without this, a crowd that passed through a cell would leave its memory there.
    if (this.size * RECORD * 4 < this.detailsAt) this.resize(this.size * 2);
    return moved;
  }

  numberAt(row) {
    return this.words[this.detailsAt + row * RECORD + NUMBER];
  }

  read(row, candidate) {
    const { words } = this;
    const taste = row * RECORD;
    const detail = this.detailsAt + taste;
    const summary = words[taste + SUMMARY];
    const wants = words[detail + WANTS];
    candidate.lowInterests = words[taste + LOW_INTERESTS];
    candidate.highInterests = words[taste + HIGH_INTERESTS];
    candidate.lifestyle = words[taste + LIFESTYLE];
    candidate.intention = intentionIn(summary);
    candidate.verified = (byteOf(summary, 3) & VERIFIED) !== 0;
    candidate.located = (byteOf(summary, 3) & LOCATED) !== 0;
    candidate.birthDay = words[detail + BIRTH_DAY];
    candidate.ageMin = byteOf(wants, 0);
    candidate.ageMax = byteOf(wants, 1);
    candidate.seekGenders = byteOf(wants, 2);
    candidate.gender = byteOf(wants, 3);
    candidate.latSteps = words[detail + POINT] >> 16;
    candidate.lngSteps = (words[detail + POINT] << 16) >> 16;
    return candidate;
  }
}
