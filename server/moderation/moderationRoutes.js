import { decide } from './decisions.js';
import { listQueue, QUEUES } from './queues.js';
import { liftSanction, listSanctions, searchSanctions } from './sanctions.js';
import { takeDownPhoto } from './takeDown.js';
import { noContent } from '../platform/httpServer.js';
import { parseId } from '../platform/parse.js';
import { Refusal } from '../platform/refusal.js';

function queueIn({ queue }) {
  if (!Object.hasOwn(QUEUES, queue)) throw new Refusal('not_found');
  return queue;
}

export async function moderationRoutes(app, services) {
  const config = { access: 'moderator' };

  app.get('/moderation/:queue', { config }, ({ member, params, query }) =>
    listQueue(services, member, queueIn(params), query)
  );

  app.post(
    '/moderation/:queue/:id',
    { config },
    noContent(({ member, params, body }) =>
      decide(services, member, { queue: queueIn(params), itemId: parseId(params.id) }, body)
    )
  );

  app.post(
    '/moderation/reports/:id/take-down',
    { config },
    noContent(({ member, params, body }) =>
      takeDownPhoto(services, member, parseId(params.id), body)
    )
  );

  app.get('/moderation/sanctions', { config }, ({ query }) => listSanctions(services, query));

  // A POST, so that the address stays out of a proxy's log.
  app.post('/moderation/sanctions/search', { config }, ({ body }) =>
    searchSanctions(services, body)
  );

  app.delete(
    '/moderation/sanctions/:id',
    { config },
    noContent(({ member, params }) => liftSanction(services, member, parseId(params.id)))
  );
}
