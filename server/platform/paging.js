// Keyset paging. A cursor is the sort key of a page's last row: whole numbers, then an id.
import { PAGE_SIZE } from '@adult-dating-chat/rules/limits';
import { isUuid } from '@adult-dating-chat/rules/schemas/fields';

import { Refusal } from './refusal.js';

/** One row more than a page, to learn whether another page follows. */
export const PAGE_FETCH = PAGE_SIZE + 1;

export const FIRST_ID = '00000000-0000-0000-0000-000000000000';
const LAST_MOMENT = 9_999_999_999_999;

/** `start` is the key before the first row, and gives the cursor its shape. */
export function readCursor({ cursor }, start) {
  if (cursor === undefined || cursor === '') return start;
  const parts = String(cursor).split('_');
  const id = parts.pop();
  const isValid =
    parts.length === start.length - 1 &&
    isUuid(id) &&
    parts.every((part) => /^\d{1,13}$/.test(part));
  if (!isValid) throw new Refusal('cursor_invalid');
  return [...parts.map(Number), id];
}

function timeCursor(query, startAt) {
  const [at, id] = readCursor(query, [startAt, FIRST_ID]);
  return { at: new Date(at), id };
}

export const newestFirstCursor = (query) => timeCursor(query, LAST_MOMENT);
export const oldestFirstCursor = (query) => timeCursor(query, 0);

export function toPage(fetched, keyOf) {
  const rows = fetched.slice(0, PAGE_SIZE);
  const key = fetched.length > PAGE_SIZE ? keyOf(rows.at(-1)) : null;
  return { rows, next: key && [...key.slice(0, -1).map(Number), key.at(-1)].join('_') };
}
