import { sql } from 'kysely';

import { allRows } from '../platform/database/rows.js';

export const insertVerification = (db, row) => db.insertInto('verifications').values(row).execute();

/** Settles the member's waiting selfie, if there is one, and returns the keys to let go of. */
export async function settleVerification(trx, userId, state, reviewerId = null) {
  const rows = await allRows(
    trx,
    sql`with waiting as (
        select id, selfie_key from verifications where user_id = ${userId} and state = 'pending'
      ), settled as (
        update verifications set state = ${state}, selfie_key = null, reviewed_by = ${reviewerId}
        where id in (select id from waiting)
      ), shown as (
        update users set verification = ${state} where id = ${userId} and exists (select from waiting)
      )
      select selfie_key from waiting`
  );
  return rows.map((row) => row.selfieKey);
}
