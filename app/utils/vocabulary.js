import i18n from './i18n';

/** The label of a gender, intention, interest, lifestyle tag or report reason. */
export const labelOf = (id) => i18n.t(`vocabulary.${id}`);

export const labelsOf = (ids) => ids.map(labelOf).join(', ');

export const optionsOf = (ids) => ids.map((value) => ({ value, label: labelOf(value) }));

/** INTEREST_GROUPS or LIFESTYLE_GROUPS as a ChipSheet's `groups`. */
export const groupsOf = (groups) =>
  Object.entries(groups).map(([name, ids]) => ({
    title: i18n.t(`vocabulary.groups.${name}`),
    options: optionsOf(ids),
  }));
