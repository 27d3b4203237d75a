// The member whom a block, a report or a decision is about.
import { ageOn } from '@adult-dating-chat/rules/age';

import { findAccountsAt, findProfilesUnderReview } from './subjectQueries.js';
import { findMember, lockMembers } from '../members/memberQueries.js';
import { Refusal } from '../platform/refusal.js';

/** Locks every account at an address, those awaiting their wipe included, and returns them. */
export async function lockAccountsAt(trx, addressHash, alsoIds = []) {
  const accounts = await findAccountsAt(trx, addressHash);
  await lockMembers(trx, [...accounts.map(({ id }) => id), ...alsoIds]);
  return findAccountsAt(trx, addressHash);
}

/** Anyone with a profile will do, whatever their standing: leaving first is no escape. */
export async function lockSubject(trx, actor, userId) {
  const subject = await findMember(trx, userId);
  if (!subject?.onboarded) throw new Refusal('unavailable');
  if (subject.addressHash === actor.addressHash) throw new Refusal('not_yourself');
  const accounts = await lockAccountsAt(trx, subject.addressHash, [actor.id]);
  if (!accounts.some(({ id }) => id === userId)) throw new Refusal('unavailable');
  return { subject, accounts };
}

/** All that a moderator is told of a profile, in a Map by id. */
export async function profilesUnderReview(db, ids, now) {
  const rows = await findProfilesUnderReview(db, ids);
  return new Map(
    rows.map(({ id, displayName, birthDate, bio, verification, photos }) => [
      id,
      { displayName, age: ageOn(birthDate, now), bio, verification, photos },
    ])
  );
}
