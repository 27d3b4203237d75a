import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { json, text } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { SMTPServer } from 'smtp-server';

import { clientFor, must } from '../testing/apiClient.js';
import { startDeployment } from '../testing/deployment.js';
import { freePort } from '../testing/freePort.js';
import { startServerProcess } from '../testing/serverProcess.js';

// The certificate is made below, and fetch has no option for trusting one.
process.env.NODE_TLS_REJECT_UNAUTHORIZED = '0';

const deployment = await startDeployment();
const folder = deployment.dataDir;
const [cert, key] = ['cert.pem', 'key.pem'].map((name) => path.join(folder, name));
const codes = new Map();

const mail = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  disabledCommands: ['STARTTLS'],
  async onData(stream, { envelope }, done) {
    codes.set(envelope.rcptTo[0].address, /(\d{6}) is your/.exec(await text(stream))[1]);
    done();
  },
});
const gateway = http.createServer(async (request, response) => {
  const { to, code } = await json(request);
  codes.set(to, code);
  response.end();
});

let env, first, second;
const start = (changes) =>
  deployment.addProcess({ ...env, ...changes }, { codeFor: (address) => codes.get(address) });

before(async () => {
  const request = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost'.split(' ');
  const names = ['-addext', 'subjectAltName=IP:127.0.0.1'];
  execFileSync('openssl', [...request, ...names, '-keyout', key, '-out', cert], { stdio: 'pipe' });
  await once(mail.listen(0, '127.0.0.1'), 'listening');
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  env = {
    NODE_ENV: 'production',
    LOG_LEVEL: 'info',
    SECRET: randomUUID(),
    MODERATORS: 'moderator@example.com',
    SMTP_URL: `smtp://127.0.0.1:${mail.server.address().port}`,
    MAIL_FROM: 'codes@example.com',
    SMS_WEBHOOK_URL: `http://127.0.0.1:${gateway.address().port}/sms`,
    TLS_CERT: cert,
    TLS_KEY: key,
  };
  [first, second] = await Promise.all([start(), start()]);
});

after(async () => {
  await deployment.close();
  mail.close();
  gateway.close();
});

const next = (socket, event) => new Promise((resolve) => socket.once(event, resolve));

test('members on two processes sign in by mail, match and chat, and the logs keep nothing of it', async () => {
  const ana = await first.join({ verified: true });
  const bo = await second.join();
  await first.verify(Object.assign(clientFor(first.url, bo.token), { id: bo.id }));
  const trust = { ca: readFileSync(cert) };
  const [anaSocket, boSocket] = await Promise.all([ana.connect(trust), bo.connect(trust)]);

  assert.equal(must(await ana.get('/discover')).cards[0].id, bo.id);
  const announced = next(anaSocket, 'match:new');
  const matchId = await first.match(ana, bo);
  assert.equal((await announced).id, matchId);

  const delivered = next(boSocket, 'message:new');
  anaSocket.emit('message:send', { id: randomUUID(), matchId, kind: 'text', body: 'Olá, Bo' });
  assert.equal((await delivered).body, 'Olá, Bo');
  ana.disconnect();
  bo.disconnect();

  const logs = first.output() + second.output();
  assert.match(logs, /\/discover/);
  for (const secret of [ana.token, ana.email, 'Olá', ana.profile.birthDate, '"lat"', 'code for']) {
    assert.ok(!logs.includes(secret), `The logs hold ${secret}`);
  }
  assert.ok(!existsSync(path.join(folder, 'outbox.jsonl')));
});

test('a code sent through the SMS gateway by one process signs in on the other', async () => {
  const phone = { phone: '(202) 555-0142', region: 'US' };
  must(await first.visitor.post('/auth/start', phone));
  const code = codes.get('+12025550142');
  const { user } = must(await second.visitor.post('/auth/verify', { ...phone, code }));
  assert.equal(user.address, '+12025550142');
});

test('it answers only over TLS, with HSTS and a content security policy', async () => {
  const { headers } = await first.visitor.get('/health');
  assert.match(headers.get('strict-transport-security'), /max-age=31536000/);
  assert.match(headers.get('content-security-policy'), /script-src 'self';/);
  await assert.rejects(fetch(`${first.url.replace('https', 'http')}/health`));
});

test('the simulated store is off', async () => {
  const member = await first.join();
  assert.deepEqual(must(await member.get('/billing/plans')).plans, []);
  const { body } = await member.post('/billing/purchase', { planId: 'vip_month' });
  assert.equal(body.error.code, 'store_off');
});

test('behind a proxy it refuses forwarded plain HTTP, and says when the mail server is down', async () => {
  const SMTP_URL = `smtp://127.0.0.1:${await freePort()}`;
  const { visitor } = await start({ TLS_CERT: '', TLS_KEY: '', TRUST_PROXY: 'on', SMTP_URL });
  const over = (protocol) => visitor.get('/health', undefined, { 'x-forwarded-proto': protocol });
  assert.equal((await over('https')).status, 200);
  assert.equal((await over('http')).body.error.code, 'tls_required');

  const { status, body } = await visitor.post('/auth/start', { email: 'ana@example.com' });
  assert.deepEqual([status, body.error.code], [503, 'code_not_sent']);
});

test('it refuses to start, naming everything that is missing', () =>
  assert.rejects(
    startServerProcess({ NODE_ENV: 'production' }),
    /DATABASE_URL[^]*SECRET[^]*MODERATORS[^]*SMTP_URL[^]*TLS_CERT/
  ));

test('it refuses a database that holds sample members', async () => {
  const { id } = await first.join();
  await deployment.db.updateTable('users').set({ isSample: true }).where('id', '=', id).execute();
  await assert.rejects(start(), /holds sample members/);
});
