import { SECOND } from '@adult-dating-chat/rules/time';
import pg from 'pg';

import { PARSERS } from './parsers.js';
import { Refusal } from '../refusal.js';

const MAX_PREPARED = 500;
const LISTEN_SETTLES = SECOND / 2;
// Connection faults, exhausted resources, shutdowns and deadlocks: all pass if tried again.
const PASSING_FAULT = /^(08|53|57|40)/;

const ignore = () => {};

function failAsUnavailable(cause) {
  throw new Refusal('server_unavailable', { cause });
}

function failQuery(error) {
  if (error instanceof pg.DatabaseError && !PASSING_FAULT.test(error.code)) throw error;
  failAsUnavailable(error);
}

/** Named statements are planned once per connection, which is most of a short query's cost. */
function statementNamer() {
  const names = new Map();
  return (text) => {
    if (!names.has(text) && names.size < MAX_PREPARED) names.set(text, `s${names.size}`);
    return names.get(text);
  };
}

export function openPostgres({ databaseUrl, databaseConnections }) {
  const config = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10 * SECOND,
    idleTimeoutMillis: 0,
    keepAlive: true,
    options: '-c jit=off',
    types: { getTypeParser: (id, format) => PARSERS[id] ?? pg.types.getTypeParser(id, format) },
  };
  const pool = new pg.Pool({ ...config, max: databaseConnections });
  // An unheard error event ends the process; the query that it broke reports it anyway.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const nameOf = statementNamer();

  return {
    pool: {
      async connect() {
        const client = await pool.connect().catch(failAsUnavailable);
        return {
          query: (text, values) =>
            client
              .query(values.length > 0 ? { name: nameOf(text), text, values } : text)
              .catch(failQuery),
          release: (isBroken) => client.release(isBroken),
        };
      },
      end: () => pool.end(),
    },

    /** What Socket.IO's adapter needs of a pool. It listens on a connection of its own. */
    openChannel({ onRecovered }) {
      let attempts = 0;
      return {
        query: (text, values) => pool.query(text, values),
        async connect() {
          const isRecovery = attempts++ > 0;
          const client = new pg.Client(config).on('error', ignore);
          await client.connect();
          if (isRecovery) setTimeout(onRecovered, LISTEN_SETTLES).unref();
          return Object.assign(client, { release: () => client.end() });
        },
      };
    },
  };
}
