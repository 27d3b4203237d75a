import { REFUSALS } from '@adult-dating-chat/rules/refusals';
import { isUuid } from '@adult-dating-chat/rules/schemas/fields';

import { Refusal } from './refusal.js';

/** The input as the schema cleans it, or a refusal that names the first wrong field. */
export function parse(schema, input) {
  try {
    return schema.validateSync(input ?? {}, { stripUnknown: true, disableStackTrace: true });
  } catch ({ message, path }) {
    const field = path || undefined;
    if (Object.hasOwn(REFUSALS, message)) throw new Refusal(message, { field });
    throw new Refusal('invalid_request', {
      field,
      message: field && `"${field}" is missing or not valid.`,
    });
  }
}

/** An id from a path. One that cannot exist is refused like one that does not. */
export function parseId(text, code = 'not_found') {
  const id = text.toLowerCase();
  if (!isUuid(id)) throw new Refusal(code);
  return id;
}
