import { sql } from 'kysely';

import { opaque } from '../platform/database/opaque.js';
import { firstRow } from '../platform/database/rows.js';

async function findProfiles(db, condition) {
  const { profiles } = await firstRow(
    db,
    sql`select coalesce(json_agg(p), '[]') as profiles from (
      select id, number, display_name as "displayName", birth_date as "birthDate", intention, bio,
        interests, lifestyle, lat, lng, max_km as "maxKm", verification, is_sample as "isSample",
        array(select storage_key from photos
          where user_id = u.id and moderation = 'ok' order by position) as photos
      from users u where ${condition}
    ) p`
  );
  return profiles;
}

export const findProfilesByNumber = (db, numbers) =>
  findProfiles(db, sql`number = any(${opaque(numbers, 'int[]')})`);

export const findProfilesById = (db, ids) =>
  findProfiles(db, sql`id = any(${opaque(ids, 'uuid[]')})`);
