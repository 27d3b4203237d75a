import { mixed, object } from 'yup';

import { choice, text, uuid } from './fields.js';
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
