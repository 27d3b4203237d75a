import { object, string } from 'yup';

import { CODE_DIGITS } from '../limits.js';

// Pasted text brings direction marks and zero-width spaces; some keyboards type full-width forms.
const asTyped = (value) =>
  typeof value === 'string'
    ? value.normalize('NFKC').replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    : value;

/** Arabic-Indic, Persian, Devanagari and Bengali digits as 0-9. */
export const latinDigits = (typed) =>
  asTyped(typed).replace(/[٠-٩۰-۹०-९০-৯]/g, (digit) => {
    const point = digit.charCodeAt(0);
    return String((point < 0x900 ? point : point - 6) % 16);
  });

export const emailSchema = string()
  .typeError('email_invalid')
  .transform(asTyped)
  .trim()
  .lowercase()
  .max(254, 'email_invalid')
  .matches(/^[^\s@]{1,64}@[^\s@.]+(\.[^\s@.]+)+$/, 'email_invalid')
  .matches(/^[^\x00-\x1f\x7f"(),:;<>[\\\]\ud800-\udfff]*$/, 'email_invalid');

const phoneSchema = string()
  .typeError('phone_invalid')
  .transform(asTyped)
  .trim()
  .min(1, 'phone_invalid')
  .max(40, 'phone_invalid');

export const codeSchema = string()
  .typeError('code_format')
  .transform((value) =>
    typeof value === 'string' ? latinDigits(value).replace(/[\s-]/g, '') : value
  )
  .required('code_format')
  .matches(new RegExp(`^\\d{${CODE_DIGITS}}$`), 'code_format');

export const addressSchema = object({
  email: emailSchema,
  phone: phoneSchema,
  region: string().trim().uppercase().max(3).nullable(),
}).test(
  'one address',
  'address_required',
  ({ email, phone }) => (email === undefined) !== (phone === undefined)
);

export const verifyCodeSchema = addressSchema.shape({ code: codeSchema });
