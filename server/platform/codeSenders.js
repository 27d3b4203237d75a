import { SECOND } from '@adult-dating-chat/rules/time';
import { appendFile } from 'node:fs/promises';
import path from 'node:path';
import nodemailer from 'nodemailer';

const TIMEOUT = 10 * SECOND;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

const wording = (code) =>
  `${code} is your Adult Dating Chat code. It works for ten minutes. Do not share it.`;

function mailSender({ smtpUrl, mailFrom, trial }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    requireTLS: !trial && !LOOPBACK.includes(new URL(smtpUrl).hostname),
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  return (to, code) =>
    transport.sendMail({
      from: mailFrom,
      to: { name: '', address: to },
      subject: 'Your sign-in code',
      text: wording(code),
    });
}

const textSender = (webhookUrl) => async (to, code) => {
  const response = await fetch(webhookUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ to, code, text: wording(code) }),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT),
  });
  await response.body?.cancel();
  if (!response.ok) throw Object.assign(new Error(), { code: `HTTP ${response.status}` });
};

const alsoToOutbox = (dataDir, send) => async (to, code) => {
  await send?.(to, code);
  const line = `${JSON.stringify({ to, code })}\n`;
  await appendFile(path.join(dataDir, 'outbox.jsonl'), line, { mode: 0o600 });
  console.log(`Sign-in code for ${to}: ${code}`);
};

/** `email` and `phone` are each `(to, code) => Promise`, or undefined if that way is not set up. */
export function createCodeSenders(settings) {
  const email = settings.smtpUrl && mailSender(settings);
  const phone = settings.smsWebhookUrl && textSender(settings.smsWebhookUrl);
  if (!settings.trial) return { email, phone };
  return {
    email: alsoToOutbox(settings.dataDir, email),
    phone: alsoToOutbox(settings.dataDir, phone),
  };
}
