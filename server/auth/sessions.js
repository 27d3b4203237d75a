import { statusOf } from '@adult-dating-chat/rules/standing';
import { DAY, HOUR } from '@adult-dating-chat/rules/time';
import { createHash, randomBytes } from 'node:crypto';

import {
  deleteSession,
  deleteUnusedSessions,
  findSessionMember,
  insertSession,
  touchSession,
} from './sessionQueries.js';
import { roleOf } from '../members/ownAccount.js';
import { Refusal } from '../platform/refusal.js';

const IDLE_LIMIT = 30 * DAY;
// Recording every use would add a write to every read.
const TOUCH_INTERVAL = HOUR;

export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');

export const bearerToken = ({ authorization = '' }) => /^Bearer +(\S+)$/i.exec(authorization)?.[1];

export async function openSession(db, userId, now) {
  const token = randomBytes(32).toString('base64url');
  await insertSession(db, { tokenHash: hashToken(token), userId, lastUsedAt: new Date(now) });
  return token;
}

/** The member whose session this is, with `role`, `status` and `tokenHash`, as `find` reads them. */
export async function authenticate(
  services,
  token,
  find = (session) => findSessionMember(services.db, session)
) {
  if (typeof token !== 'string') throw new Refusal('session_over');
  const tokenHash = hashToken(token);
  const now = services.clock.now();
  const member = await find({ tokenHash });
  if (!member || member.deleting || now - member.lastUsedAt >= IDLE_LIMIT) {
    throw new Refusal('session_over');
  }
  if (now - member.lastUsedAt >= TOUCH_INTERVAL) await touchSession(services.db, tokenHash, now);
  return Object.assign(member, {
    tokenHash,
    role: roleOf(services, member),
    status: statusOf(member, now),
  });
}

export function refuseSanctioned({ status }) {
  if (status === 'banned' || status === 'suspended') throw new Refusal(status);
}

export async function endSession({ db, live }, { tokenHash }) {
  await deleteSession(db, tokenHash);
  live.dropSession(tokenHash);
}

export const forgetIdleSessions = ({ db, clock }) =>
  deleteUnusedSessions(db, clock.now() - IDLE_LIMIT);
