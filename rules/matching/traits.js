// A profile as small integers, so that a scan compares sets with one AND. Bit positions follow
// the vocabulary's order and are never stored.
import { gridSteps } from './distance.js';
import { dayNumberOfDate } from '../age.js';
import { isVerified } from '../standing.js';
import { GENDERS, INTENTIONS, INTERESTS, LIFESTYLE_TAGS } from '../vocabulary.js';

export const BITS_PER_WORD = 30;

function maskOver(list) {
  if (list.length > BITS_PER_WORD) throw new RangeError('The list no longer fits its bit mask.');
  const bits = new Map(list.map((tag, position) => [tag, 1 << position]));
  return (tags) => tags.reduce((mask, tag) => mask | (bits.get(tag) ?? 0), 0);
}

const genderMask = maskOver(GENDERS);
export const intentionMask = maskOver(INTENTIONS);
export const lifestyleMask = maskOver(LIFESTYLE_TAGS);
export const lowInterestMask = maskOver(INTERESTS.slice(0, BITS_PER_WORD));
export const highInterestMask = maskOver(INTERESTS.slice(BITS_PER_WORD));

const nibbleCounts = (word) => {
  const pairs = word - ((word >> 1) & 0x55555555);
  return (pairs & 0x33333333) + ((pairs >> 2) & 0x33333333);
};

/** How many bits are set in two masks together. */
export function countBits(low, high) {
  const nibbles = (nibbleCounts(low) + nibbleCounts(high)) | 0;
  return Math.imul((nibbles & 0x0f0f0f0f) + ((nibbles >>> 4) & 0x0f0f0f0f), 0x01010101) >>> 24;
}

export const traitsOf = (member) => ({
  gender: genderMask([member.gender]),
  seekGenders: genderMask(member.seekGenders),
  intention: intentionMask([member.intention]),
  lowInterests: lowInterestMask(member.interests),
  highInterests: highInterestMask(member.interests),
  lifestyle: lifestyleMask(member.lifestyle),
  birthDay: dayNumberOfDate(member.birthDate),
  ageMin: member.ageMin,
  ageMax: member.ageMax,
  verified: isVerified(member),
  located: member.lat !== null,
  latSteps: gridSteps(member.lat ?? 0),
  lngSteps: gridSteps(member.lng ?? 0),
});
