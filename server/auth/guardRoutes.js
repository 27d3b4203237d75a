import { MINUTE } from '@adult-dating-chat/rules/time';

import { authenticate, bearerToken, refuseSanctioned } from './sessions.js';
import { createRateLimit } from '../platform/rateLimit.js';
import { Refusal } from '../platform/refusal.js';

// What a route's `config.access` asks of a signed-in caller.
const ACCESS = {
  anySession: () => {},
  signedIn: refuseSanctioned,
  onboarded(member) {
    refuseSanctioned(member);
    if (!member.onboarded) throw new Refusal('profile_required');
  },
  moderator(member) {
    refuseSanctioned(member);
    if (member.role !== 'moderator') throw new Refusal('moderators_only');
  },
};

/**
 * Sets `request.member`. A route that says nothing is for onboarded members in good standing. One
 * that needs more of the member may give `config.findMember`, to read it along with the session.
 */
export function guardRoutes(app, services) {
  const takeRequest = createRateLimit(services.settings.memberRateLimit, MINUTE);
  app.decorateRequest('member', null);

  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { access = 'onboarded', findMember } = request.routeOptions.config;
    if (access === 'public') return;
    const find = findMember && ((session) => findMember(services, session, request));
    request.member = await authenticate(services, bearerToken(request.headers), find);
    await takeRequest(request.member.id);
    ACCESS[access](request.member);
  });
}
