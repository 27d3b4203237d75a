import { birthDateRefusal } from '@adult-dating-chat/rules/age';
import { latinDigits } from '@adult-dating-chat/rules/schemas/signIn';

/** Reads three typed fields as `{birthDate, refusal}`, where the refusal is a code or null. */
export function readBirthDate(typed, now) {
  const parts = [typed.year, typed.month, typed.day].map((part) => latinDigits(part).trim());
  if (!parts.every((part) => /^\d+$/.test(part))) return { refusal: 'birth_date_digits' };
  if (parts[0].length !== 4) return { refusal: 'birth_year_digits' };
  const birthDate = parts.map((part) => part.padStart(2, '0')).join('-');
  return { birthDate, refusal: birthDateRefusal(birthDate, now) };
}

export function typedPartsOf(birthDate) {
  const [year = '', month = '', day = ''] = birthDate?.split('-') ?? [];
  return { day, month, year };
}
