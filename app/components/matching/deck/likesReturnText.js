import i18n from '../../../utils/i18n';

/** When the next like is due, by the device's calendar. It is never more than a day away. */
export function likesReturnText(resetAt, now = Date.now()) {
  const due = new Date(resetAt);
  if (due <= now) return i18n.t('matching.likes.backWithinDay');
  const time = due.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  const today = due.toDateString() === new Date(now).toDateString();
  return i18n.t(today ? 'matching.likes.backToday' : 'matching.likes.backTomorrow', { time });
}
