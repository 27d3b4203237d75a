import { ageOn } from '@adult-dating-chat/rules/age';
import { compareProfiles } from '@adult-dating-chat/rules/matching/compatibility';
import { distanceKm, shownKm } from '@adult-dating-chat/rules/matching/distance';
import { isVerified } from '@adult-dating-chat/rules/standing';

import { findProfilesById, findProfilesByNumber } from './cardQueries.js';

/** All that one member is ever told about another. */
export function cardFor(viewer, other, now) {
  const km = viewer.lat === null || other.lat === null ? null : distanceKm(viewer, other);
  const { sharedInterests, sharedLifestyle, percent } = compareProfiles(
    viewer,
    other,
    km,
    viewer.maxKm
  );
  return {
    id: other.id,
    displayName: other.displayName,
    age: ageOn(other.birthDate, now),
    distanceKm: km === null ? null : shownKm(km),
    intention: other.intention,
    bio: other.bio,
    interests: other.interests,
    sharedInterests,
    lifestyle: other.lifestyle,
    sharedLifestyle,
    compatibility: percent,
    verified: isVerified(other),
    isSample: other.isSample,
    photos: other.photos,
  };
}

/** Returns a Map from each of `keys` that still exists to its card, in the order of `keys`. */
const cardsBy = (field, findProfiles) =>
  async function loadCards({ db, clock }, viewer, keys) {
    if (keys.length === 0) return new Map();
    const profiles = await findProfiles(db, keys);
    const byKey = new Map(profiles.map((profile) => [profile[field], profile]));
    const now = clock.now();
    return new Map(
      keys.filter((key) => byKey.has(key)).map((key) => [key, cardFor(viewer, byKey.get(key), now)])
    );
  };

export const cardsByNumber = cardsBy('number', findProfilesByNumber);
export const cardsById = cardsBy('id', findProfilesById);
