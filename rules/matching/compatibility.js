export const WEIGHTS = { interests: 0.5, intention: 0.2, lifestyle: 0.15, distance: 0.15 };

const RANK_STEPS = 1e9;

/** Jaccard similarity from set sizes; 0 when either set is empty. */
export const overlap = (shared, mine, theirs) =>
  shared === 0 ? 0 : shared / (mine + theirs - shared);

export const closeness = (km, maxKm) => Math.max(0, 1 - km / maxKm);

/** The score, from its four terms, each between 0 and 1. */
export const score = (interests, intention, lifestyle, distance) =>
  WEIGHTS.interests * interests +
  WEIGHTS.intention * intention +
  WEIGHTS.lifestyle * lifestyle +
  WEIGHTS.distance * distance;

/** Scores equal to nine decimals have the same rank, and then go by ascending id. */
export const rankOf = (total) => Math.round(total * RANK_STEPS);

/** No score under this can have the given rank or a higher one. */
export const scoreBelow = (rank) => (rank - 1) / RANK_STEPS;

/**
 * What a card says of two profiles. `km` is null when either has no location.
 * `terms` holds the four terms of the score, keyed as in WEIGHTS.
 */
export function compareProfiles(viewer, other, km, maxKm) {
  const sharedInterests = other.interests.filter((tag) => viewer.interests.includes(tag));
  const sharedLifestyle = other.lifestyle.filter((tag) => viewer.lifestyle.includes(tag));
  const terms = {
    interests: overlap(sharedInterests.length, viewer.interests.length, other.interests.length),
    intention: viewer.intention === other.intention ? 1 : 0,
    lifestyle: overlap(sharedLifestyle.length, viewer.lifestyle.length, other.lifestyle.length),
    distance: km === null ? 0 : closeness(km, maxKm),
  };
  const total = score(terms.interests, terms.intention, terms.lifestyle, terms.distance);
  const percent = Math.round(rankOf(total) / (RANK_STEPS / 100));
  return { sharedInterests, sharedLifestyle, terms, percent };
}
