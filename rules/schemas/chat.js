import { mixed, object } from 'yup';

import { choice, text, uuid, wholeNumber } from './fields.js';
import { storageKeySchema } from './profile.js';
import { MESSAGE_LENGTH } from '../limits.js';

export const messageBodySchema = text(MESSAGE_LENGTH, 'message_length').required('message_length');

const onlyFor = (wanted, schema) =>
  mixed().when('kind', ([kind]) => (kind === wanted ? schema : mixed().nullable().strip()));

export const messageSchema = object({
  id: uuid(),
  matchId: uuid(),
  kind: choice(['text', 'photo']),
  body: onlyFor('text', messageBodySchema),
  photoKey: onlyFor('photo', storageKeySchema),
});

const seq = (code) => wholeNumber({ min: 0, max: 2 ** 31 - 1 }, code);

export const readMarkSchema = object({ matchId: uuid(), seq: seq('invalid_request').required() });

export const messageRangeSchema = object({
  after: seq('cursor_invalid'),
  before: seq('cursor_invalid'),
});
