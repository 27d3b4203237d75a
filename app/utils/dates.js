import i18n from './i18n';

export const dayText = (time) =>
  new Date(time).toLocaleDateString(i18n.language, { dateStyle: 'medium' });

export const momentText = (time) =>
  new Date(time).toLocaleString(i18n.language, { dateStyle: 'medium', timeStyle: 'short' });
