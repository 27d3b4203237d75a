import { ageOn } from '@adult-dating-chat/rules/age';
import { DEFAULT_PREFERENCES } from '@adult-dating-chat/rules/limits';
import { BOOST_LENGTH } from '@adult-dating-chat/rules/matching/boost';
import {
  distanceKm,
  KM_PER_DEGREE_OF_LATITUDE,
  roundCoordinate,
} from '@adult-dating-chat/rules/matching/distance';
import { activeVipFilters } from '@adult-dating-chat/rules/matching/eligibility';
import {
  GENDERS,
  INTENTIONS,
  INTERESTS,
  LIFESTYLE_GROUPS,
  LIFESTYLE_TAGS,
} from '@adult-dating-chat/rules/vocabulary';

import { between, oneOf, someOf } from './random.js';
import { CLOSINGS, NAMES, OPENINGS } from './words.js';

const AGE_SPREAD = 7;
const NEARBY_KM = 18;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

function birthDateFor({ birthDate, ageMin, ageMax }, now) {
  const centre = clamp(ageOn(birthDate, now), ageMin, ageMax);
  const age = between(Math.max(ageMin, centre - AGE_SPREAD), Math.min(ageMax, centre + AGE_SPREAD));
  const born = new Date(now);
  born.setUTCFullYear(born.getUTCFullYear() - age);
  born.setUTCDate(born.getUTCDate() - between(2, 300));
  return born.toISOString().slice(0, 10);
}

function placeNear(viewer) {
  const reach = Math.min(viewer.maxKm, NEARBY_KM) / KM_PER_DEGREE_OF_LATITUDE;
  const offset = () => (between(-70, 70) / 100) * reach;
  const place = {
    lat: roundCoordinate(clamp(viewer.lat + offset(), -90, 90)),
    lng: roundCoordinate(((viewer.lng + offset() + 540) % 360) - 180),
  };
  // Rounding can carry a point out of a very small radius.
  return distanceKm(viewer, place) <= viewer.maxKm ? place : { lat: viewer.lat, lng: viewer.lng };
}

/** The first of the tags from each group, since a profile holds one at most. */
const onePerGroup = (tags) =>
  Object.values(LIFESTYLE_GROUPS).flatMap((group) => tags.find((tag) => group.includes(tag)) ?? []);

/** A made-up member whom the viewer's deck will offer, with a name not `taken` while there is one. */
export function sampleFor(viewer, now, taken) {
  const filters = activeVipFilters(viewer, now);
  const gender = oneOf(viewer.seekGenders);
  const interests = [
    ...someOf(filters.interests, 1),
    ...someOf(viewer.interests, between(1, 5)),
    ...someOf(INTERESTS, between(3, 4)),
  ];
  const unused = NAMES[gender].filter((name) => !taken.includes(name));
  const intentions =
    filters.intention.length > 0 ? filters.intention : [viewer.intention, ...INTENTIONS];

  return {
    ...DEFAULT_PREFERENCES,
    ...placeNear(viewer),
    displayName: oneOf(unused.length > 0 ? unused : NAMES[gender]),
    birthDate: birthDateFor(viewer, now),
    gender,
    seekGenders: GENDERS,
    intention: oneOf(intentions),
    interests: [...new Set(interests)],
    lifestyle: onePerGroup([
      ...someOf(filters.lifestyle, 1),
      ...someOf(viewer.lifestyle, between(1, 3)),
      ...someOf(LIFESTYLE_TAGS, 3),
    ]),
    bio: `${oneOf(OPENINGS)} ${oneOf(CLOSINGS)}`,
    verification: 'approved',
  };
}

/** A sample that outranks real members, for a deck whose first cards are all real. */
export function kindredSampleFor(viewer, now) {
  const { interests, lifestyle, intention, lat, lng } = viewer;
  const boostUntil = new Date(now + BOOST_LENGTH);
  return { ...sampleFor(viewer, now, []), interests, lifestyle, intention, lat, lng, boostUntil };
}
