export const dayOf = (moment) => new Date(moment).toDateString();

export const timeText = (moment) =>
  new Date(moment).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });

function dateText(moment, format) {
  const date = new Date(moment);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year, ...format });
}

/** The time for today, the date for anything earlier. */
export const shortMoment = (moment) =>
  dayOf(moment) === dayOf(Date.now()) ? timeText(moment) : dateText(moment);

export function dayText(moment, t) {
  const date = new Date();
  if (dayOf(moment) === dayOf(date)) return t('chat.today');
  date.setDate(date.getDate() - 1);
  return dayOf(moment) === dayOf(date)
    ? t('chat.yesterday')
    : dateText(moment, { weekday: 'short' });
}
