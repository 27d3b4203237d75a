import { sql } from 'kysely';

import { compiledOnce } from '../platform/database/compiledOnce.js';
import { opaque } from '../platform/database/opaque.js';

const profilesBy = (column, type) =>
  compiledOnce(
    ({ keys }) => sql`select coalesce(json_agg(p), '[]') as profiles from (
      select id, number, display_name as "displayName", birth_date as "birthDate", intention, bio,
        interests, lifestyle, lat, lng, max_km as "maxKm", verification, is_sample as "isSample",
        array(select storage_key from photos
          where user_id = u.id and moderation = 'ok' order by position) as photos
      from users u where ${sql.ref(column)} = any(${opaque(keys, type)})
    ) p`
  );

export const findProfilesByNumber = profilesBy('number', 'int[]');
export const findProfilesById = profilesBy('id', 'uuid[]');
