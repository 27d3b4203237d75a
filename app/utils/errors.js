import i18n from './i18n';

/** A failure that the app can name: `code` is a server refusal or a key under `failures`. */
export class AppError extends Error {
  constructor(code, { status = null, field = null, retryable = false } = {}) {
    super(code);
    Object.assign(this, { code, status, field, retryable });
  }
}

/** The sentence for anything with a `code`, or for a yup error, whose message is one. */
export function errorText(error) {
  const code = error?.name === 'ValidationError' ? error.errors[0] : error?.code;
  return i18n.t([`refusals.${code}`, `failures.${code}`, 'failures.unknown']);
}

/** The sentence for what a yup `schema` holds against `value`, or null if it is valid. */
export function problemWith(schema, value) {
  try {
    schema.validateSync(value);
    return null;
  } catch (error) {
    return errorText(error);
  }
}
