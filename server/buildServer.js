import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { moderatorAddresses } from './auth/addresses.js';
import { authRoutes } from './auth/authRoutes.js';
import { guardRoutes } from './auth/guardRoutes.js';
import { guardSockets } from './auth/guardSockets.js';
import { chatRoutes } from './chat/chatRoutes.js';
import { deletionRoutes } from './deletion/deletionRoutes.js';
import { discoverRoutes } from './matching/discoverRoutes.js';
import { followMembers } from './matching/index/followMembers.js';
import { matchRoutes } from './matching/matchRoutes.js';
import { mediaRoutes } from './media/mediaRoutes.js';
import { holdsSampleMembers } from './members/memberQueries.js';
import { memberRoutes } from './members/memberRoutes.js';
import { moderationRoutes } from './moderation/moderationRoutes.js';
import { openDatabase } from './platform/database/openDatabase.js';
import { createFileStore } from './platform/fileStore.js';
import { healthRoutes } from './platform/healthRoutes.js';
import { createHttpServer } from './platform/httpServer.js';
import { createKeyedHash } from './platform/keyedHash.js';
import { createLive } from './platform/live.js';
import { SettingsError } from './platform/settings.js';
import { serveWebApp } from './platform/webApp.js';
import { safetyRoutes } from './safety/safetyRoutes.js';
import { billingRoutes } from './vip/billingRoutes.js';

const ROUTES = [
  healthRoutes,
  authRoutes,
  memberRoutes,
  mediaRoutes,
  discoverRoutes,
  matchRoutes,
  chatRoutes,
  billingRoutes,
  safetyRoutes,
  moderationRoutes,
  deletionRoutes,
];

async function createServices(app, { settings, clock, codeSenders, afterEdit }) {
  const moderators = moderatorAddresses(settings.moderators);
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const database = await openDatabase(settings);
  const { db } = database;
  if (!settings.trial && (await holdsSampleMembers(db))) {
    await db.destroy();
    throw new SettingsError('This database holds sample members. Production needs one without.');
  }
  return {
    settings,
    clock,
    codeSenders,
    afterEdit,
    moderators,
    db,
    log: app.log,
    files: createFileStore(path.join(settings.dataDir, 'media')),
    keyedHash: await createKeyedHash(settings),
    members: await followMembers({ db, clock }),
    live: createLive(app.server, database, app.log),
  };
}

/**
 * The whole server, not yet listening and with no job running. `clock.now()` is milliseconds.
 * `afterEdit(services, memberId)`, if given, runs after a member changes their own account.
 */
export async function buildServer(parts) {
  const app = createHttpServer(parts.settings);
  const services = await createServices(app, parts);
  app.addHook('preClose', async () => services.live.close());
  app.addHook('onClose', () => services.db.destroy());

  guardSockets(services);
  app.register(async (api) => {
    guardRoutes(api, services);
    for (const routes of ROUTES) api.register((scope) => routes(scope, services));
  });
  serveWebApp(app);
  return { app, services };
}
