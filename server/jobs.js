import { HOUR, MINUTE, SECOND } from '@adult-dating-chat/rules/time';
import { sql } from 'kysely';

import { forgetIdleSessions } from './auth/sessions.js';
import { forgetSignInTraces } from './auth/signIn.js';
import { clearEndedChats, forgetSpentHashes, wipeDeletedAccounts } from './deletion/retention.js';
import { discardMedia } from './media/mediaOperations.js';
import { eraseAbandonedSignUps } from './members/abandonedSignUps.js';

const TIDYING = [
  eraseAbandonedSignUps,
  forgetIdleSessions,
  forgetSignInTraces,
  clearEndedChats,
  wipeDeletedAccounts,
  forgetSpentHashes,
  discardMedia,
];

// A quiet process would otherwise make its next deck wait for a long backlog of changes.
const keepIndexWarm = ({ members }) => members.refresh();

// The embedded database has no autovacuum.
const vacuum = ({ db }) => sql`vacuum analyze`.execute(db);

/** Every job may run in several processes at once, and no answer depends on one having run. */
export function jobsFor(services) {
  const every = (interval) => (job) => ({
    name: job.name,
    every: interval,
    run: () => job(services),
  });
  return [
    ...TIDYING.map(every(10 * MINUTE)),
    every(5 * SECOND)(keepIndexWarm),
    ...(services.settings.databaseUrl ? [] : [every(HOUR)(vacuum)]),
  ];
}
