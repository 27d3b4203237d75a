import { deleteSessionsOf } from '../auth/sessionQueries.js';
import { announceEnded } from '../matching/matches.js';
import { discardMedia } from '../media/mediaOperations.js';
import { lockMembers, updateUser } from '../members/memberQueries.js';
import { eraseUnfinishedAccount } from '../members/profileOperations.js';
import { withdrawMember } from '../moderation/withdraw.js';
import { inTransaction } from '../platform/database/rows.js';

/** Hides the member at once. The wipe waits, so that their past matches can still report them. */
export async function deleteAccount(services, { id, onboarded }) {
  if (!onboarded) return eraseUnfinishedAccount(services, id);
  const now = services.clock.now();

  const { keys, ended } = await inTransaction(services.db, async (trx) => {
    await lockMembers(trx, [id]);
    await updateUser(trx, id, { authId: null, deletedAt: new Date(now) });
    await deleteSessionsOf(trx, id);
    return withdrawMember(trx, id, now);
  });

  announceEnded(services, ended);
  services.live.dropMember(id);
  await discardMedia(services, keys);
}
