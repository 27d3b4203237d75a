import { uuid } from '@adult-dating-chat/rules/schemas/fields';
import { object } from 'yup';

import { insertAction, insertNotice, removePhoto } from './decisionQueries.js';
import { lockItem, reasonSchema } from './decisions.js';
import { inTransaction } from '../platform/database/rows.js';
import { parse } from '../platform/parse.js';
import { Refusal } from '../platform/refusal.js';

const takeDownSchema = object({ storageKey: uuid(), reason: reasonSchema });

/** Takes a photo off the reported member's profile. The report stays open for its own decision. */
export async function takeDownPhoto({ db, clock, live }, moderator, reportId, body) {
  const { storageKey, reason: given } = parse(takeDownSchema, body);
  const createdAt = new Date(clock.now());

  const ownerId = await inTransaction(db, async (trx) => {
    const { item, userId } = await lockItem(trx, moderator, { queue: 'reports', itemId: reportId });
    const photo = userId && (await removePhoto(trx, userId, storageKey));
    if (!photo) throw new Refusal('not_found');
    const reason = given ?? item.reason;
    await insertAction(trx, {
      moderatorId: moderator.id,
      subjectId: userId,
      queue: 'photos',
      itemId: photo.id,
      decision: 'take_down',
      reason,
      createdAt,
    });
    await insertNotice(trx, { userId, kind: 'photo_removed', reason, createdAt });
    return userId;
  });
  live.tell(ownerId, 'me:changed');
}
