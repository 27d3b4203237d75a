import { sql } from 'kysely';

import { compiledOnce } from '../platform/database/compiledOnce.js';
import { opaque } from '../platform/database/opaque.js';

function profilesBy(column, type) {
  // Joined as text, because a cast to JSON would have PostgreSQL parse it too.
  const find = compiledOnce(
    ({ keys }) => sql`select concat('[', string_agg(profile, ','), ']') as profiles
      from card_profiles where ${sql.ref(column)} = any(${opaque(keys, type)})`
  );
  return async (db, keys) => JSON.parse((await find(db, { keys })).profiles);
}

export const findProfilesByNumber = profilesBy('number', 'int[]');
export const findProfilesById = profilesBy('id', 'uuid[]');
