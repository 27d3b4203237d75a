import * as Sentry from '@sentry/react-native';

import { startCrashReports } from './crashes';
import { startSentry } from './sentry';

const PRIVATE = {
  body: 'meet me at the old harbour',
  photo: 'file:///photos/beach.jpg',
  token: 'token-of-this-session',
  lat: '38.7251',
};

afterAll(() => Sentry.close());

test('is off without a DSN; with one, reports a crash and nothing that the member holds', async () => {
  await startCrashReports();
  expect(Sentry.getClient()).toBeUndefined();

  const envelopes = [];
  const transport = () => ({
    send: async (envelope) => envelopes.push(envelope),
    flush: async () => true,
  });
  const options = { dsn: 'http://key@127.0.0.1/1', transport, enableNative: false };
  // In development Sentry would ask Metro for source maps.
  const integrations = (all) => all.filter(({ name }) => name !== 'DebugSymbolicator');
  startSentry({ ...options, integrations });
  const client = Sentry.getClient();
  startSentry(options);
  expect(Sentry.getClient()).toBe(client);

  Sentry.addBreadcrumb({ category: 'xhr', message: PRIVATE.body, data: PRIVATE });
  Sentry.setUser({ id: PRIVATE.token });
  Sentry.setContext('position', PRIVATE);
  const cause = Object.assign(new Error(PRIVATE.photo), { config: PRIVATE });
  Sentry.captureException(new TypeError(JSON.stringify(PRIVATE), { cause }), { extra: PRIVATE });
  await client.flush();

  const sent = JSON.stringify(envelopes);
  expect(sent).toContain('TypeError');
  expect(sent).toContain('"frames"');
  for (const secret of Object.values(PRIVATE)) expect(sent).not.toContain(secret);
});
