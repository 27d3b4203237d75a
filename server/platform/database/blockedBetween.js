import { sql } from 'kysely';

/** SQL: whether either of two members, named by table alias, has blocked the other. */
export const blockedBetween = (one, other) =>
  sql.raw(`(
    exists (select from blocks where blocker_id = ${one}.id and blocked_hash = ${other}.address_hash)
    or exists (select from blocks where blocker_id = ${other}.id and blocked_hash = ${one}.address_hash)
  )`);
