import { block, listBlocks, unblock } from './blocks.js';
import { report } from './reports.js';
import { submitSelfie } from './verification.js';
import { ownAccount } from '../members/ownAccount.js';
import { noContent } from '../platform/httpServer.js';
import { newestFirstCursor } from '../platform/paging.js';
import { parseId } from '../platform/parse.js';

export async function safetyRoutes(app, services) {
  const withBody = (act) => noContent(({ member, body }) => act(services, member, body));

  app.post('/verification', async ({ member, body }) => {
    await submitSelfie(services, member, body);
    await services.afterEdit?.(services, member.id);
    return ownAccount(services, member.id);
  });

  app.post('/reports', withBody(report));
  app.post('/blocks', withBody(block));
  app.get('/blocks', ({ member, query }) => listBlocks(services, member, newestFirstCursor(query)));
  app.delete(
    '/blocks/:userId',
    noContent(({ member, params }) => unblock(services, member, parseId(params.userId)))
  );
}
