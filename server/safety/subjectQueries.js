import { sql } from 'kysely';

import { allRows } from '../platform/database/rows.js';

export const findAccountsAt = (db, addressHash) =>
  allRows(
    db,
    sql`select id, deleted_at is not null as deleting from users where address_hash = ${addressHash}`
  );

export const findProfilesUnderReview = (db, ids) =>
  allRows(
    db,
    sql`select id, display_name, birth_date, bio, verification,
        array(select storage_key from photos
          where user_id = u.id and moderation <> 'removed' order by position) as photos
      from users u where id = any(${ids}) and onboarded_at is not null`
  );
