import { MINUTE } from '@adult-dating-chat/rules/time';

import { networkOf } from './addresses.js';
import { endSession } from './sessions.js';
import { sendCode, verifyCode } from './signIn.js';
import { noContent } from '../platform/httpServer.js';
import { createRateLimit } from '../platform/rateLimit.js';

export async function authRoutes(app, services) {
  const takeRequest = createRateLimit(services.settings.signInRateLimit, MINUTE);
  const open = {
    config: { access: 'public' },
    onRequest: ({ ip }) => takeRequest(networkOf(ip)),
  };

  app.post(
    '/auth/start',
    open,
    noContent(({ body, ip }) => sendCode(services, body, networkOf(ip)))
  );

  app.post('/auth/verify', open, ({ body, ip }) => verifyCode(services, body, networkOf(ip)));

  app.post(
    '/auth/sign-out',
    { config: { access: 'anySession' } },
    noContent(({ member }) => endSession(services, member))
  );
}
