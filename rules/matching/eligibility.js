import {
  highInterestMask,
  intentionMask,
  lifestyleMask,
  lowInterestMask,
  traitsOf,
} from './traits.js';
import { dayNumberAt, yearOf, yearsBetween } from '../age.js';
import { AGE_RANGE, NO_VIP_FILTERS } from '../limits.js';
import { isVip } from '../standing.js';

const REPORTERS_TO_HIDE = 3;

/** Whether an available member with a finished profile is offered in Discover at all. */
export const isListed = ({ paused, openReporters, lat }) =>
  !paused && openReporters < REPORTERS_TO_HIDE && lat !== null;

export const hasVipFilters = ({ intention, interests, lifestyle, verifiedOnly }) =>
  verifiedOnly || intention.length + interests.length + lifestyle.length > 0;

export const activeVipFilters = (member, now) =>
  (isVip(member, now) && member.vipFilters) || NO_VIP_FILTERS;

const ageForFilters = (birthDay, today) => Math.min(AGE_RANGE.max, yearsBetween(birthDay, today));

/** A viewer, prepared once for testing many candidates. */
export function seekerOf(viewer, now) {
  const traits = traitsOf(viewer);
  const filters = activeVipFilters(viewer, now);
  const today = dayNumberAt(now);
  return {
    traits,
    today,
    age: ageForFilters(traits.birthDay, today),
    maxKm: viewer.maxKm,
    wantedIntentions: intentionMask(filters.intention),
    wantedLowInterests: lowInterestMask(filters.interests),
    wantedHighInterests: highInterestMask(filters.interests),
    wantedLifestyle: lifestyleMask(filters.lifestyle),
    verifiedOnly: filters.verifiedOnly,
  };
}

/** No one born outside these years is of an age that the seeker wants. */
export function birthYearsSought({ traits, today }) {
  const year = yearOf(today);
  const earliest = traits.ageMax < AGE_RANGE.max ? year - traits.ageMax - 1 : 0;
  return { earliest, latest: year - traits.ageMin };
}

export const seeksGender = (seeker, gender) => (seeker.traits.seekGenders & gender) !== 0;

function fitsBothWays(seeker, candidate) {
  const age = ageForFilters(candidate.birthDay, seeker.today);
  return (
    age >= seeker.traits.ageMin &&
    age <= seeker.traits.ageMax &&
    seeker.age >= candidate.ageMin &&
    seeker.age <= candidate.ageMax &&
    seeksGender(seeker, candidate.gender) &&
    (candidate.seekGenders & seeker.traits.gender) !== 0
  );
}

const passesAnyOf = (wanted, found) => wanted === 0 || found !== 0;

const passesVipFilters = (seeker, candidate) =>
  passesAnyOf(seeker.wantedIntentions, seeker.wantedIntentions & candidate.intention) &&
  passesAnyOf(
    seeker.wantedLowInterests | seeker.wantedHighInterests,
    (seeker.wantedLowInterests & candidate.lowInterests) |
      (seeker.wantedHighInterests & candidate.highInterests)
  ) &&
  passesAnyOf(seeker.wantedLifestyle, seeker.wantedLifestyle & candidate.lifestyle) &&
  (candidate.verified || !seeker.verifiedOnly);

/** Gender and age hold both ways; the VIP filters are the viewer's alone. */
export const fitsPreferences = (seeker, candidate) =>
  fitsBothWays(seeker, candidate) && passesVipFilters(seeker, candidate);

export const isWithinReach = (seeker, km) => km <= seeker.maxKm;
