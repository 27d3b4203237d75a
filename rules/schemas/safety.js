import { object } from 'yup';

import { choice, text, uuid } from './fields.js';
import { NOTE_LENGTH } from '../limits.js';
import { REPORT_REASONS } from '../vocabulary.js';

export const noteSchema = text(NOTE_LENGTH, 'note_length').nullable();

export const reportSchema = object({
  userId: uuid(),
  reason: choice(REPORT_REASONS, 'reason_required'),
  note: noteSchema,
});
