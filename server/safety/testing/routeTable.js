// Every route: who may call it, and a well-formed request to it about the member `ana`.
import { DEFAULT_PREFERENCES } from '@adult-dating-chat/rules/limits';
import { randomUUID } from 'node:crypto';

import { LISBON, PROFILE } from '../../testing/apiClient.js';

/** The server's routes as `METHOD /path`. Fastify adds HEAD by itself, under the same guards. */
export const routeNames = ({ routes }) =>
  routes.flatMap(({ method, url }) =>
    [method]
      .flat()
      .filter((verb) => verb !== 'HEAD')
      .map((verb) => `${verb} ${url}`)
  );

export function pathOf(name, { params, query }) {
  const fill = (_, key = 'file') => encodeURIComponent(params[key]);
  const path = name.split(' ')[1].replace(/:(\w+)|\*/g, fill);
  return query ? `${path}?${new URLSearchParams(query)}` : path;
}

export const callRoute = (client, name, request) =>
  client[name.split(' ')[0].toLowerCase()](pathOf(name, request), request.body);

/**
 * `gate` is the guard. Past it, `status` is the status that a caller gets, and `blocked` what a
 * member whom ana has blocked gets instead. `isOwn` marks an answer about the caller.
 */
export function routeTable({ ana, matchId, reportId }) {
  const row = (gate, status, more) => ({ gate, status, ...more });
  const paged = { query: { cursor: '' } };
  const ofHerMatch = (more) => row('onboarded', 404, { params: { id: matchId }, ...more });
  const preferences = { body: { ...DEFAULT_PREFERENCES, vipFilters: null } };
  const herPhotos = ana.profile.photos;

  return {
    'GET /health': row('public', 200),
    'GET /*': row('public', 404, { params: { file: 'no-such-file' } }),
    'POST /auth/start': row('public', 400, { body: { phone: '12', region: 'PT' } }),
    'POST /auth/verify': row('public', 400, { body: { phone: '12', code: '123456' } }),

    'GET /me': row('anySession', 200, { isOwn: true }),
    'PUT /me/profile': row('signedIn', 400, { body: { ...PROFILE, photos: herPhotos } }),
    'PUT /me/location': row('signedIn', 200, { body: LISBON, isOwn: true }),
    'PUT /me/preferences': row('signedIn', 200, { ...preferences, isOwn: true }),
    'PUT /me/paused': row('signedIn', 200, { body: { paused: false }, isOwn: true }),
    'DELETE /me/notices/:id': row('signedIn', 204, { params: { id: randomUUID() } }),
    'GET /cities': row('signedIn', 200, { query: { q: 'lis' } }),
    'POST /media': row('signedIn', 400, { body: new FormData() }),
    'GET /media/:storageKey': row('signedIn', 200, {
      params: { storageKey: herPhotos[0] },
      blocked: 404,
    }),

    'GET /discover': row('onboarded', 200, { query: { limit: 50, exclude: randomUUID() } }),
    'POST /discover/count': row('onboarded', 200, preferences),
    'GET /likes': row('onboarded', 200, paged),
    'POST /swipes': row('onboarded', 200, {
      body: { id: randomUUID(), toId: ana.id, action: 'like' },
      blocked: 404,
    }),
    'POST /swipes/undo': row('onboarded', 409, { body: { id: randomUUID() } }),
    'POST /boost': row('onboarded', 200),
    'GET /matches': row('onboarded', 200, paged),
    'GET /matches/unseen': row('onboarded', 200),
    'GET /matches/past': row('onboarded', 200, paged),
    'GET /matches/:id': ofHerMatch(),
    'POST /matches/:id/seen': ofHerMatch(),
    'GET /matches/:id/messages': ofHerMatch({ query: { after: 0, before: 9 } }),
    'DELETE /matches/:id': ofHerMatch(),

    'POST /verification': row('onboarded', 400, { body: { selfieKey: herPhotos[0] } }),
    'POST /reports': row('onboarded', 204, {
      body: { userId: ana.id, reason: 'other', note: 'Hm' },
    }),
    'POST /blocks': row('onboarded', 204, { body: { userId: ana.id } }),
    'GET /blocks': row('onboarded', 200, paged),
    'DELETE /blocks/:userId': row('onboarded', 204, { params: { userId: ana.id } }),
    'POST /moderation/reports/:id/take-down': row('moderator', 204, {
      params: { id: reportId },
      body: { storageKey: herPhotos[0], reason: 'other' },
    }),
    'GET /moderation/sanctions': row('moderator', 200, paged),
    'POST /moderation/sanctions/search': row('moderator', 200, {
      body: { phone: '912 345 678', region: 'PT' },
    }),
    'DELETE /moderation/sanctions/:id': row('moderator', 404, { params: { id: randomUUID() } }),
    'GET /moderation/:queue': row('moderator', 200, { params: { queue: 'reports' }, ...paged }),
    'POST /moderation/:queue/:id': row('moderator', 204, {
      params: { queue: 'reports', id: reportId },
      body: { decision: 'dismiss', reason: 'other' },
    }),

    'GET /billing/plans': row('onboarded', 200),
    'GET /billing/entitlement': row('onboarded', 200),
    'POST /billing/purchase': row('onboarded', 200, {
      body: {
        planId: 'vip_month',
        purchaseId: randomUUID(),
        source: 'app_store',
        outcome: 'approve',
      },
      isOwn: true,
    }),
    'POST /billing/restore': row('onboarded', 200, { isOwn: true }),

    'POST /auth/sign-out': row('anySession', 204, { endsSession: true }),
    'DELETE /me': row('anySession', 204, { endsSession: true }),
  };
}
