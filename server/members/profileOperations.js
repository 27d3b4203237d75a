import { birthDateRefusal } from '@adult-dating-chat/rules/age';
import { profileSchema } from '@adult-dating-chat/rules/schemas/profile';

import {
  arrangePhotos,
  deleteUser,
  findMember,
  findPhotoKeys,
  lockMembers,
  updateUser,
} from './memberQueries.js';
import { attachUploads, discardMedia } from '../media/mediaOperations.js';
import { releaseMedia, releaseMediaOf } from '../media/mediaQueries.js';
import { inTransaction } from '../platform/database/rows.js';
import { parse } from '../platform/parse.js';
import { Refusal } from '../platform/refusal.js';

/** Removes an account that never had a profile, with its sessions and uploads. */
export async function eraseUnfinishedAccount(services, id) {
  const keys = await inTransaction(services.db, async (trx) => {
    await lockMembers(trx, [id]);
    if ((await findMember(trx, id))?.onboarded !== false) return null;
    const released = await releaseMediaOf(trx, id, services.clock.now());
    await deleteUser(trx, id);
    return released;
  });
  if (keys === null) return;
  services.live.dropMember(id);
  await discardMedia(services, keys);
}

function refuseChangedBirthDate(member, birthDate) {
  if (member.onboarded && birthDate !== undefined && birthDate !== member.birthDate) {
    throw new Refusal('birth_date_locked', { field: 'birthDate' });
  }
}

async function checkBirthDate(services, member, birthDate) {
  refuseChangedBirthDate(member, birthDate);
  const code = !member.onboarded && birthDateRefusal(birthDate, services.clock.now());
  if (code === 'underage') await eraseUnfinishedAccount(services, member.id);
  if (code) throw new Refusal(code, { field: 'birthDate' });
}

async function replacePhotos(trx, ownerId, photos, now) {
  const current = await findPhotoKeys(trx, ownerId);
  const keys = photos.filter((key) => !current.includes(key));
  const dropped = current.filter((key) => !photos.includes(key));
  await attachUploads(trx, { keys, ownerId, purpose: 'profile', now, field: 'photos' });
  await arrangePhotos(trx, ownerId, photos, now);
  await releaseMedia(trx, dropped, now);
  return dropped;
}

export async function saveProfile(services, member, body) {
  await checkBirthDate(services, member, body?.birthDate);
  const { photos, acceptsSafetyRules, birthDate, bio, ...fields } = parse(profileSchema, body);
  const now = services.clock.now();

  const dropped = await inTransaction(services.db, async (trx) => {
    await lockMembers(trx, [member.id]);
    const current = await findMember(trx, member.id);
    if (!current) throw new Refusal('session_over');
    refuseChangedBirthDate(current, birthDate);
    const firstTime = current.onboarded ? {} : { birthDate, onboardedAt: new Date(now) };
    await updateUser(trx, member.id, { ...fields, ...firstTime, bio: bio ?? '' });
    return replacePhotos(trx, member.id, photos, now);
  });
  await discardMedia(services, dropped);
}
