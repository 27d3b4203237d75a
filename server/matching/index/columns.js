// What the sieve asks about a member, as one bit in each of many columns. A block holds one word
// for each column, so a single AND answers a question for 32 members.
import { INTEREST_COUNT } from '@adult-dating-chat/rules/limits';
import { BITS_PER_WORD, countBits } from '@adult-dating-chat/rules/matching/traits';
import { GENDERS, INTERESTS, LIFESTYLE_TAGS } from '@adult-dating-chat/rules/vocabulary';

export const BLOCK_ROWS = 32;

const LIFESTYLE = INTERESTS.length;
const SEEKS = LIFESTYLE + LIFESTYLE_TAGS.length;
export const TIMED = SEEKS + GENDERS.length;
const FEW_INTERESTS = TIMED + 1;
const COLUMNS = FEW_INTERESTS + INTEREST_COUNT.max + 1;

export const lowestBit = (bits) => 31 - Math.clz32(bits & -bits);

function columnsFrom(first, mask) {
  const columns = [];
  for (let bits = mask; bits !== 0; bits &= bits - 1) columns.push(first + lowestBit(bits));
  return columns;
}

export const interestColumns = ({ lowInterests, highInterests }) =>
  columnsFrom(0, lowInterests).concat(columnsFrom(BITS_PER_WORD, highInterests));

export const lifestyleColumns = ({ lifestyle }) => columnsFrom(LIFESTYLE, lifestyle);

export const seeksColumn = (gender) => SEEKS + lowestBit(gender);

/** Those with `count` interests or fewer. The last of these columns holds everyone. */
export const fewInterestsColumn = (count) => FEW_INTERESTS + Math.min(count, INTEREST_COUNT.max);

export const blockOf = (row) => (row >> 5) * COLUMNS;

function flipEach(words, first, mask, bit) {
  for (let bits = mask; bits !== 0; bits &= bits - 1) words[first + lowestBit(bits)] ^= bit;
}

/** Writes a member into an empty row, or clears the row that holds them. */
export function flipRow(words, row, traits, timed) {
  const block = blockOf(row);
  const bit = 1 << row;
  flipEach(words, block, traits.lowInterests, bit);
  flipEach(words, block + BITS_PER_WORD, traits.highInterests, bit);
  flipEach(words, block + LIFESTYLE, traits.lifestyle, bit);
  flipEach(words, block + SEEKS, traits.seekGenders, bit);
  if (timed) words[block + TIMED] ^= bit;
  const count = countBits(traits.lowInterests, traits.highInterests);
  for (let column = fewInterestsColumn(count); column < COLUMNS; column++) {
    words[block + column] ^= bit;
  }
}
