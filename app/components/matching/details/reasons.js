import { compareProfiles, WEIGHTS } from '@adult-dating-chat/rules/matching/compatibility';

import i18n from '../../../utils/i18n';
import { labelOf, labelsOf } from '../../../utils/vocabulary';
import { sharedInterestsOf } from '../../common/cardWords';

const say = (key, values) => i18n.t(`matching.why.${key}`, values);

function intention(viewer, card) {
  const theirs = labelOf(card.intention);
  if (viewer.intention === card.intention) return say('intentionShared', { theirs });
  return say('intentionApart', { theirs, yours: labelOf(viewer.intention) });
}

function lifestyle(viewer, card) {
  if (card.sharedLifestyle.length > 0) {
    return say('lifestyleShared', { list: labelsOf(card.sharedLifestyle) });
  }
  if (viewer.lifestyle.length === 0) return say('lifestyleYoursEmpty');
  return say(card.lifestyle.length === 0 ? 'lifestyleTheirsEmpty' : 'lifestyleApart');
}

function distance({ preferences: { maxKm } }, { distanceKm: km }) {
  if (km === null) return say('distanceUnknown');
  return say(km > maxKm ? 'distanceBeyond' : 'distanceWithin', { km, maxKm });
}

/** The score's four terms, each with its `weight`, the `share` of it earned, and why in words. */
export function reasonsFor(viewer, card) {
  const { terms } = compareProfiles(viewer, card, card.distanceKm, viewer.preferences.maxKm);
  const words = {
    interests: sharedInterestsOf(card),
    intention: intention(viewer, card),
    lifestyle: lifestyle(viewer, card),
    distance: distance(viewer, card),
  };
  return Object.entries(WEIGHTS).map(([name, weight]) => ({
    name,
    weight,
    share: terms[name],
    words: words[name],
  }));
}
