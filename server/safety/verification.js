import { storageKeySchema } from '@adult-dating-chat/rules/schemas/profile';
import { object } from 'yup';

import { insertVerification } from './verificationQueries.js';
import { attachUploads } from '../media/mediaOperations.js';
import { findMember, lockMembers, updateUser } from '../members/memberQueries.js';
import { inTransaction } from '../platform/database/rows.js';
import { parse } from '../platform/parse.js';
import { Refusal } from '../platform/refusal.js';

const selfieSchema = object({ selfieKey: storageKeySchema });
const NO_SELFIE_WANTED = { approved: 'already_verified', pending: 'verification_pending' };

export async function submitSelfie({ db, clock }, { id }, body) {
  const { selfieKey } = parse(selfieSchema, body);
  const now = clock.now();

  await inTransaction(db, async (trx) => {
    await lockMembers(trx, [id]);
    const refusal = NO_SELFIE_WANTED[(await findMember(trx, id)).verification];
    if (refusal) throw new Refusal(refusal);
    const claim = { keys: [selfieKey], ownerId: id, purpose: 'selfie', now };
    await attachUploads(trx, { ...claim, field: 'selfieKey' });
    await insertVerification(trx, { userId: id, selfieKey, createdAt: new Date(now) });
    await updateUser(trx, id, { verification: 'pending' });
  });
}
