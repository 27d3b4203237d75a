// What the sieve asks about a member, as one bit in each of many columns. A word of a column covers
// a block of 62 members, so a single AND answers a question for them all. A column's words lie
// together, so the columns that a viewer does not ask about are never fetched.
import { yearOf } from '@adult-dating-chat/rules/age';
import { AGE_RANGE, INTEREST_COUNT } from '@adult-dating-chat/rules/limits';
import { BITS_PER_WORD, countBits } from '@adult-dating-chat/rules/matching/traits';
import { GENDERS, INTERESTS, LIFESTYLE_TAGS } from '@adult-dating-chat/rules/vocabulary';

// Sign bits stay clear, because V8 gives up 64-bit arithmetic once it meets -(2 ** 63).
export const HALF_ROWS = 31;
export const BLOCK_ROWS = 2 * HALF_ROWS;

// Ages and years of birth go in bands. The first and last bands are open-ended.
const BANDS = 30;
const AGES_IN_BAND = 2;
const BIRTH_YEARS_IN_BAND = 3;
const FIRST_BIRTH_YEAR = 1950;

const LIFESTYLE = INTERESTS.length;
const SEEKS = LIFESTYLE + LIFESTYLE_TAGS.length;
const ACCEPTS_AGE = SEEKS + GENDERS.length;
const BORN_BY = ACCEPTS_AGE + BANDS;
const FEW_INTERESTS = BORN_BY + BANDS;
export const TIMED = FEW_INTERESTS + INTEREST_COUNT.max + 1;
export const NOBODY = TIMED + 1;
const COLUMNS = NOBODY + 1;

export const lowestBit = (bits) => 31 - Math.clz32(bits & -bits);

const bitsBetween = (low, high) => (-1 << low) & ~(-2 << high);

const bandOf = (years, width) => Math.max(0, Math.min(BANDS - 1, Math.floor(years / width)));
const ageBand = (age) => bandOf(age - AGE_RANGE.min, AGES_IN_BAND);
const birthBand = (year) => bandOf(year - FIRST_BIRTH_YEAR, BIRTH_YEARS_IN_BAND);
const countBand = (interests) => Math.min(interests, INTEREST_COUNT.max);

function columnsFrom(first, mask) {
  const columns = [];
  for (let bits = mask; bits !== 0; bits &= bits - 1) columns.push(first + lowestBit(bits));
  return columns;
}

export const interestColumns = ({ lowInterests, highInterests }) =>
  columnsFrom(0, lowInterests).concat(columnsFrom(BITS_PER_WORD, highInterests));

export const lifestyleColumns = ({ lifestyle }) => columnsFrom(LIFESTYLE, lifestyle);

export const seeksColumn = (gender) => SEEKS + lowestBit(gender);

/** All whose age range holds `age`, and some whose range just misses it. */
export const acceptsAgeColumn = (age) => ACCEPTS_AGE + ageBand(age);

/** All who were born in `year` or earlier, and some born a little later. */
export const bornByColumn = (year) => BORN_BY + birthBand(year);

/** Most of those born before `year`, and no one else. */
export const bornBeforeColumn = (year) => (birthBand(year) > 0 ? bornByColumn(year) - 1 : NOBODY);

/** Those with `count` interests or fewer. The last of these columns holds everyone. */
export const fewInterestsColumn = (count) => FEW_INTERESTS + countBand(count);

export class Columns {
  words = new BigInt64Array(0);
  /** The same bytes, for writing one row with no BigInt. */
  halves = new Int32Array(0);
  /** The number of words in each column. */
  blocks = 0;

  resize(blocks) {
    const words = new BigInt64Array(blocks * COLUMNS);
    const kept = Math.min(blocks, this.blocks);
    for (let column = 0; column < COLUMNS; column++) {
      const start = column * this.blocks;
      words.set(this.words.subarray(start, start + kept), column * blocks);
    }
    this.words = words;
    this.halves = new Int32Array(words.buffer);
    this.blocks = blocks;
  }

  /** Writes a member into an empty row, or clears the row that holds them. */
  flip(row, traits, timed) {
    const { lowInterests, highInterests, ageMin, ageMax } = traits;
    const interestCount = countBits(lowInterests, highInterests);
    this.#flipEach(row, 0, lowInterests);
    this.#flipEach(row, BITS_PER_WORD, highInterests);
    this.#flipEach(row, LIFESTYLE, traits.lifestyle);
    this.#flipEach(row, SEEKS, traits.seekGenders);
    this.#flipEach(row, ACCEPTS_AGE, bitsBetween(ageBand(ageMin), ageBand(ageMax)));
    this.#flipEach(row, BORN_BY, bitsBetween(birthBand(yearOf(traits.birthDay)), BANDS - 1));
    this.#flipEach(row, FEW_INTERESTS, bitsBetween(countBand(interestCount), INTEREST_COUNT.max));
    this.#flipEach(row, TIMED, Number(timed));
  }

  #flipEach(row, first, mask) {
    const { halves, blocks } = this;
    const half = (row / HALF_ROWS) | 0;
    const bit = 1 << (row % HALF_ROWS);
    for (let bits = mask; bits !== 0; bits &= bits - 1) {
      halves[(first + lowestBit(bits)) * blocks * 2 + half] ^= bit;
    }
  }
}
