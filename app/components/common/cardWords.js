import i18n from '../../utils/i18n';
import { labelOf, labelsOf } from '../../utils/vocabulary';

export const factsOf = ({ intention, distanceKm }) => [
  labelOf(intention),
  ...(distanceKm === null ? [] : [i18n.t('matching.card.away', { km: distanceKm })]),
];

export const sharedInterestsOf = ({ sharedInterests }) =>
  sharedInterests.length > 0
    ? i18n.t('matching.why.interestsShared', { list: labelsOf(sharedInterests) })
    : i18n.t('matching.why.interestsApart');

/** The whole card in one breath, for a screen reader. */
export const spokenCard = (card) =>
  [
    `${card.displayName}, ${card.age}`,
    card.isSample && i18n.t('matching.card.sample'),
    card.verified && i18n.t('matching.card.verified'),
    ...factsOf(card),
    i18n.t('matching.card.inCommon', { percent: card.compatibility }),
    sharedInterestsOf(card),
  ]
    .filter(Boolean)
    .join('. ');
