import { REFUSALS } from '@adult-dating-chat/rules/refusals';

/** An answer of "no" that the client may show. `code` is a key of REFUSALS. */
export class Refusal extends Error {
  constructor(code, { field, message = REFUSALS[code].message, cause } = {}) {
    super(message, { cause });
    this.code = code;
    this.status = REFUSALS[code].status;
    this.field = field;
  }

  toJSON() {
    return { code: this.code, message: this.message, field: this.field };
  }
}

const CODES_BY_STATUS = { 404: 'not_found', 413: 'request_too_large' };

/** Any error as a refusal. Faults on our side are logged, and their details stay here. */
export function asRefusal(error, log) {
  const isClientError = error.statusCode >= 400 && error.statusCode < 500;
  let refusal = error;
  if (!(error instanceof Refusal)) {
    const code = CODES_BY_STATUS[error.statusCode] ?? 'invalid_request';
    refusal = new Refusal(isClientError ? code : 'server_error', { cause: error });
  }
  if (refusal.status >= 500) log.error({ err: refusal.cause ?? refusal }, refusal.code);
  return refusal;
}
