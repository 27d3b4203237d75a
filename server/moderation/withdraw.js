import { removePendingPhotos } from './decisionQueries.js';
import { endMatchesOf } from '../matching/matchQueries.js';
import { releaseMedia } from '../media/mediaQueries.js';
import { settleVerification } from '../safety/verificationQueries.js';

/** Takes a locked member, banned or leaving, out of their matches and out of the review queues. */
export async function withdrawMember(trx, id, now) {
  const keys = await settleVerification(trx, id, 'rejected');
  await releaseMedia(trx, keys, now);
  await removePendingPhotos(trx, id);
  return { keys, ended: await endMatchesOf(trx, id, now) };
}
