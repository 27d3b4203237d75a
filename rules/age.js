import { AGE_RANGE } from './limits.js';

const EARLIEST_BIRTH_DATE = '1900-01-01';

/** "1990-04-27" as 19900427. */
export const dayNumberOfDate = (date) => Number(date.replaceAll('-', ''));

/** The UTC date of a moment, in the same form. */
export function dayNumberAt(now) {
  const date = new Date(now);
  return date.getUTCFullYear() * 10000 + (date.getUTCMonth() + 1) * 100 + date.getUTCDate();
}

export const yearOf = (dayNumber) => Math.floor(dayNumber / 10000);

/** Whole years between two day numbers. 29 February passes on 1 March in a common year. */
export const yearsBetween = (birthDay, today) => yearOf(today - birthDay);

export const ageOn = (birthDate, now) => yearsBetween(dayNumberOfDate(birthDate), dayNumberAt(now));

function isCalendarDate(text) {
  if (typeof text !== 'string' || !/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const time = Date.parse(text);
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(text);
}

/** The refusal code for a "YYYY-MM-DD" birth date, or null when it is an adult's. */
export function birthDateRefusal(birthDate, now) {
  if (!isCalendarDate(birthDate) || birthDate < EARLIEST_BIRTH_DATE) return 'birth_date_invalid';
  const age = ageOn(birthDate, now);
  if (age < 0) return 'birth_date_future';
  return age < AGE_RANGE.min ? 'underage' : null;
}
