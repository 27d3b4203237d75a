import { BOOST_LENGTH, nextBoostAt } from '@adult-dating-chat/rules/matching/boost';
import { isVip } from '@adult-dating-chat/rules/standing';

import { findMember, lockMembers, updateUser } from '../members/memberQueries.js';
import { inTransaction } from '../platform/database/rows.js';
import { Refusal } from '../platform/refusal.js';

export const startBoost = ({ db, clock }, { id }) =>
  inTransaction(db, async (trx) => {
    await lockMembers(trx, [id]);
    const member = await findMember(trx, id);
    const now = clock.now();
    if (!isVip(member, now)) throw new Refusal('vip_required');
    if (nextBoostAt(member.boostUntil, now)) throw new Refusal('boost_used');
    const boostUntil = new Date(now + BOOST_LENGTH);
    await updateUser(trx, id, { boostUntil });
    return { boostUntil, nextBoostAt: new Date(nextBoostAt(boostUntil, now)) };
  });
