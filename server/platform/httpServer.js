import Fastify from 'fastify';
import helmet from 'helmet';
import { readFileSync } from 'node:fs';

import { loggerOptions } from './logging.js';
import { asRefusal, Refusal } from './refusal.js';

const MAX_BODY_BYTES = 32 * 1024;
const REQUEST_TIMEOUT = 120_000;

function refuse(error, request, reply) {
  const refusal = asRefusal(error, request.log);
  if (refusal.retryAfter) reply.header('retry-after', refusal.retryAfter);
  return reply.code(refusal.status).send({ error: refusal.toJSON() });
}

const securityHeaders = ({ trial, sentryDsn }) => ({
  strictTransportSecurity: !trial,
  contentSecurityPolicy: {
    directives: {
      // The web app reads picked photos back from blob: and data: addresses.
      connectSrc: ["'self'", 'blob:', 'data:', ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
      imgSrc: ["'self'", 'blob:', 'data:'],
      fontSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      upgradeInsecureRequests: trial ? null : [],
    },
  },
});

/** Fastify with no routes yet: TLS, headers, logging and the one error handler. */
export function createHttpServer(settings) {
  const { tls, trustProxy, trial, logLevel } = settings;
  const app = Fastify({
    https: tls && { cert: readFileSync(tls.cert), key: readFileSync(tls.key) },
    trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT,
    logger: loggerOptions(logLevel),
    frameworkErrors: refuse,
    return503OnClosing: false,
  });

  // Many clients declare JSON on a request that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done)
  );

  // Fastify's plugin for helmet would work the headers out again for every request.
  const secure = helmet(securityHeaders(settings));
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, done));
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => refuse(new Refusal('not_found'), request, reply));

  if (!trial) {
    app.addHook('onRequest', async ({ headers }) => {
      if (headers['x-forwarded-proto'] === 'http') throw new Refusal('tls_required');
    });
  }
  return app;
}

/** Lets a handler that has nothing to say answer 204. */
export const noContent = (handler) => async (request, reply) => {
  await handler(request);
  return reply.code(204).send();
};
