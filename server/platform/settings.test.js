import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readSettings } from './settings.js';

const PRODUCTION = {
  NODE_ENV: 'production',
  DATABASE_URL: 'postgres://127.0.0.1/dating',
  SECRET: 's'.repeat(32),
  MODERATORS: 'mod@example.com',
  SMS_WEBHOOK_URL: 'https://sms.example.com',
  TRUST_PROXY: 'on',
};

test('with no settings it is a trial on loopback, with samples only when embedded', () => {
  const { trial, host, port, sampleMembers, sandboxStore } = readSettings({ PORT: ' ' });
  assert.deepEqual(
    [trial, host, port, sampleMembers, sandboxStore],
    [true, '127.0.0.1', 3000, true, true]
  );
  const onPostgres = readSettings({ DATABASE_URL: PRODUCTION.DATABASE_URL });
  assert.deepEqual([onPostgres.trial, onPostgres.sampleMembers], [true, false]);
});

test('production has no samples and no simulated store', () => {
  const { trial, sampleMembers, sandboxStore } = readSettings(PRODUCTION);
  assert.deepEqual([trial, sampleMembers, sandboxStore], [false, false, false]);
});

test('each wrong setting is named', () => {
  for (const [change, message] of [
    [{ SECRET: 'short' }, /SECRET needs 32/],
    [{ MODERATORS: ' , ' }, /MODERATORS is missing/],
    [{ SAMPLE_MEMBERS: 'on' }, /SAMPLE_MEMBERS cannot be on/],
    [{ TRUST_PROXY: 'off' }, /TLS is missing/],
    [{ TLS_CERT: 'cert.pem' }, /go together/],
    [{ SMTP_URL: 'smtp://127.0.0.1' }, /MAIL_FROM is missing/],
    [{ SMS_WEBHOOK_URL: 'gateway' }, /SMS_WEBHOOK_URL must be a URL/],
    [{ PORT: 'http' }, /PORT must be a whole number/],
    [{ SANDBOX_STORE: 'maybe' }, /SANDBOX_STORE must be/],
  ]) {
    assert.throws(() => readSettings({ ...PRODUCTION, ...change }), message);
  }
});
