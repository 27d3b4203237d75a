import { messageRangeSchema } from '@adult-dating-chat/rules/schemas/chat';

import { listenForChat } from './chatEvents.js';
import { listMessages } from './messages.js';
import { parse, parseId } from '../platform/parse.js';

export async function chatRoutes(app, services) {
  listenForChat(services);

  app.get('/matches/:id/messages', ({ member, params, query }) =>
    listMessages(
      services,
      member,
      parseId(params.id, 'match_not_found'),
      parse(messageRangeSchema, {
        after: query.after || undefined,
        before: query.before || undefined,
      })
    )
  );
}
