// Members written straight into the database, for tests that need many or odd ones.
import { DEFAULT_PREFERENCES } from '@adult-dating-chat/rules/limits';
import { randomUUID } from 'node:crypto';

import { clientFor, LISBON, PROFILE } from './apiClient.js';
import { hashToken } from '../auth/sessions.js';

const BATCH = 500;
const NEVER_IDLE = new Date('2100-01-01');

const { acceptsSafetyRules, ...USUAL_PROFILE } = PROFILE;

/** One signed-in member for each set of `users` columns. `at(server)` is their client. */
export async function addMembers(db, columnSets) {
  const members = columnSets.map((columns) => {
    const id = columns.id ?? randomUUID();
    const token = randomUUID();
    const since = { createdAt: new Date(0), onboardedAt: new Date(0) };
    const row = { ...USUAL_PROFILE, ...DEFAULT_PREFERENCES, ...LISBON, ...since, ...columns };
    return {
      id,
      addressHash: id,
      row: { ...row, id, addressHash: id },
      session: { userId: id, tokenHash: hashToken(token), lastUsedAt: NEVER_IDLE },
      at: ({ url }) => Object.assign(clientFor(url, token), { id }),
    };
  });
  for (let start = 0; start < members.length; start += BATCH) {
    const batch = members.slice(start, start + BATCH);
    const insert = (table, part) => db.insertInto(table).values(batch.map(part)).execute();
    await insert('users', (member) => member.row);
    await insert('sessions', (member) => member.session);
  }
  return members;
}

export const alike = (length, columns = {}) => Array.from({ length }, () => columns);

/** Stands still until it is moved. */
export function stoppedClock(start) {
  let time = Date.parse(start);
  return { now: () => time, advance: (ms) => (time += ms) };
}

export const setVipUntil = (db, { id }, time) =>
  db
    .insertInto('entitlements')
    .values({ userId: id, product: 'vip_month', source: 'app_store', expiresAt: new Date(time) })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ expiresAt: new Date(time) }))
    .execute();

export const setSanction = (db, { addressHash }, sanction) =>
  db
    .insertInto('sanctions')
    .values({ addressHash, ...sanction })
    .onConflict((conflict) => conflict.column('addressHash').doUpdateSet(sanction))
    .execute();

export const addReport = (db, { addressHash }, columns) =>
  db
    .insertInto('reports')
    .values({
      reportedHash: addressHash,
      reporterHash: randomUUID(),
      reason: 'scam',
      createdAt: new Date(),
      ...columns,
    })
    .execute();
