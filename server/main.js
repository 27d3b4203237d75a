#!/usr/bin/env node
import { SECOND } from '@adult-dating-chat/rules/time';

import { buildServer } from './buildServer.js';
import { jobsFor } from './jobs.js';
import { createCodeSenders } from './platform/codeSenders.js';
import { readSettings, SettingsError } from './platform/settings.js';
import { startJobs } from './platform/startJobs.js';
import { offerSamples } from './trial/offerSamples.js';

const SHUTDOWN_GRACE = 10 * SECOND;

async function serve(settings) {
  const { app, services } = await buildServer({
    settings,
    clock: Date,
    codeSenders: createCodeSenders(settings),
    afterEdit: settings.sampleMembers ? offerSamples : undefined,
  });
  await app.listen({ port: settings.port, host: settings.host });
  const stopJobs = startJobs(jobsFor(services), app.log);

  let closing;
  async function shutDown() {
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE).unref();
    await stopJobs();
    await app.close();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (closing ??= shutDown()));

  console.log(`Adult Dating Chat is at ${app.listeningOrigin}`);
  if (settings.trial) {
    console.log(`Trial mode: sign-in codes are printed here. Moderator: ${settings.moderators}`);
  }
}

try {
  await serve(readSettings(process.env));
} catch (error) {
  const cause = error.cause ?? error;
  const isExpected = error instanceof SettingsError || cause.code !== undefined;
  console.error('Adult Dating Chat cannot start.');
  console.error(isExpected ? cause.message || cause.code : error);
  process.exit(1);
}
