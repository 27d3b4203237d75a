import path from 'node:path';

const MIN_SECRET_LENGTH = 32;
const SWITCH = { on: true, true: true, off: false, false: false };

export class SettingsError extends Error {}

/** A proxy is declared by `on`, by a number of hops, or by its addresses. */
function proxyTrust(value = 'off') {
  const hops = Number(SWITCH[value.toLowerCase()] ?? value);
  if (Number.isNaN(hops)) return value;
  return hops > 0 && ((_address, hop) => hop < hops);
}

function productionProblems(env, settings) {
  return [
    !env.DATABASE_URL && 'DATABASE_URL is missing.',
    !env.SECRET && 'SECRET is missing.',
    env.SECRET?.length < MIN_SECRET_LENGTH && `SECRET needs ${MIN_SECRET_LENGTH} characters.`,
    settings.moderators.length === 0 && 'MODERATORS is missing.',
    !env.SMTP_URL &&
      !env.SMS_WEBHOOK_URL &&
      'A way to send codes is missing: set SMTP_URL and MAIL_FROM, or SMS_WEBHOOK_URL.',
    !settings.tls &&
      !settings.trustProxy &&
      'TLS is missing: set TLS_CERT and TLS_KEY, or TRUST_PROXY behind a proxy that serves it.',
    settings.sampleMembers && 'SAMPLE_MEMBERS cannot be on in production.',
  ];
}

/** Reads the environment, and names everything that is wrong with it at once. */
export function readSettings(environment) {
  const env = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, String(value ?? '').trim()])
      .filter(([, value]) => value !== '')
  );
  const problems = [];
  const onOff = (name, fallback) => {
    const value = env[name] ? SWITCH[env[name].toLowerCase()] : fallback;
    if (value === undefined) problems.push(`${name} must be "on" or "off".`);
    return value;
  };
  const wholeNumber = (name, fallback) => {
    if (!/^\d+$/.test(env[name] ?? '0')) problems.push(`${name} must be a whole number.`);
    return Number(env[name] ?? fallback);
  };
  const url = (name) => {
    if (env[name] && !URL.canParse(env[name])) problems.push(`${name} must be a URL.`);
    return env[name];
  };

  const trial = env.NODE_ENV !== 'production';
  const settings = {
    trial,
    port: wholeNumber('PORT', 3000),
    host: env.HOST ?? '127.0.0.1',
    dataDir: path.resolve(env.DATA_DIR ?? 'data'),
    databaseUrl: env.DATABASE_URL,
    databaseConnections: wholeNumber('DATABASE_CONNECTIONS', 10),
    sampleMembers: onOff('SAMPLE_MEMBERS', trial && !env.DATABASE_URL),
    sandboxStore: onOff('SANDBOX_STORE', trial),
    moderators: (env.MODERATORS ?? (trial ? 'moderator@example.com' : ''))
      .split(',')
      .filter((address) => address.trim()),
    signInRateLimit: wholeNumber('SIGN_IN_RATE_LIMIT', 60),
    memberRateLimit: wholeNumber('MEMBER_RATE_LIMIT', 1200),
    secret: env.SECRET,
    smtpUrl: url('SMTP_URL'),
    mailFrom: env.MAIL_FROM,
    smsWebhookUrl: url('SMS_WEBHOOK_URL'),
    tls: env.TLS_CERT && env.TLS_KEY ? { cert: env.TLS_CERT, key: env.TLS_KEY } : null,
    trustProxy: proxyTrust(env.TRUST_PROXY),
    sentryDsn: url('SENTRY_DSN'),
    logLevel: env.LOG_LEVEL ?? 'warn',
  };

  problems.push(
    env.SMTP_URL && !env.MAIL_FROM && 'MAIL_FROM is missing: SMTP_URL needs it.',
    !env.TLS_CERT !== !env.TLS_KEY && 'TLS_CERT and TLS_KEY go together.',
    ...(trial ? [] : productionProblems(env, settings))
  );
  if (problems.some(Boolean)) throw new SettingsError(problems.filter(Boolean).join('\n'));
  return settings;
}
