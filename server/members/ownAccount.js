import { ageOn } from '@adult-dating-chat/rules/age';
import { nextBoostAt } from '@adult-dating-chat/rules/matching/boost';
import { activeVipFilters } from '@adult-dating-chat/rules/matching/eligibility';
import { isAvailable, isVip, statusOf } from '@adult-dating-chat/rules/standing';

import { findOwnAccount } from './memberQueries.js';
import { Refusal } from '../platform/refusal.js';

export const roleOf = ({ moderators }, { authId }) =>
  moderators.has(authId) ? 'moderator' : 'member';

const locationOf = ({ lat, lng, cityId, cityName, locatedAt }) =>
  lat === null ? null : { lat, lng, cityId, cityName, updatedAt: locatedAt };

/** `{user}`, as a member sees themselves. Whatever ends with time is derived here. */
export async function ownAccount(services, id) {
  const member = await findOwnAccount(services.db, id);
  if (!member) throw new Refusal('session_over');
  const now = services.clock.now();
  const ifAhead = (time) => (time > now ? new Date(time) : null);

  return {
    user: {
      id,
      address: member.authId,
      role: roleOf(services, member),
      status: statusOf(member, now),
      onboarded: member.onboarded,
      birthDate: member.birthDate,
      age: member.birthDate && ageOn(member.birthDate, now),
      displayName: member.displayName,
      gender: member.gender,
      seekGenders: member.seekGenders,
      intention: member.intention,
      interests: member.interests,
      lifestyle: member.lifestyle,
      bio: member.bio,
      photos: member.photos,
      location: locationOf(member),
      preferences: {
        ageMin: member.ageMin,
        ageMax: member.ageMax,
        maxKm: member.maxKm,
        vipFilters: activeVipFilters(member, now),
      },
      verification: member.verification,
      isVip: isVip(member, now),
      vipUntil: ifAhead(member.vipUntil),
      boostUntil: ifAhead(member.boostUntil),
      nextBoostAt: ifAhead(nextBoostAt(member.boostUntil, now)),
      paused: member.paused,
      suspendedUntil: member.banned ? null : ifAhead(member.suspendedUntil),
      sanctionReason: isAvailable(member, now) ? null : member.sanctionReason,
      notices: member.notices,
    },
  };
}
