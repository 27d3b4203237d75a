import { messageSchema, readMarkSchema } from '@adult-dating-chat/rules/schemas/chat';
import { MINUTE } from '@adult-dating-chat/rules/time';

import { advanceReadMark } from './messageQueries.js';
import { storeMessage } from './messages.js';
import { bearerToken } from '../auth/sessions.js';
import { parse } from '../platform/parse.js';
import { createRateLimit } from '../platform/rateLimit.js';
import { asRefusal, Refusal } from '../platform/refusal.js';

const MAX_BACKLOG = 250;

/** Returns `inTurn(work)`. One at a time keeps a socket's order, and its share of the database. */
function createLine() {
  let last = Promise.resolve();
  let waiting = 0;
  return async (work) => {
    if (waiting >= MAX_BACKLOG) throw new Refusal('too_many_requests');
    waiting += 1;
    const done = last.then(work).finally(() => (waiting -= 1));
    last = done.catch(() => {});
    return done;
  };
}

export function listenForChat(services) {
  const { db, live, log, settings } = services;
  const takeEvent = createRateLimit(settings.memberRateLimit, MINUTE);

  live.io.on('connection', (socket) => {
    const { auth, headers } = socket.handshake;
    const member = { ...socket.data.member, token: auth.token ?? bearerToken(headers) };
    const inTurn = createLine();
    const tellOthers = (otherId, event, payload) =>
      live.tellOtherSockets(socket, [member.id, otherId], event, payload);
    const handle = (schema, payload, act) =>
      inTurn(async () => {
        await takeEvent(member.id);
        await act(parse(schema, payload));
      });

    socket.on('message:send', (payload) =>
      handle(messageSchema, payload, async (draft) => {
        const { message, tell } = await storeMessage(services, member, draft);
        if (tell) tellOthers(tell, 'message:new', message);
        const { seq, sentAt } = message;
        socket.emit('message:ack', { id: payload.id, status: 'sent', seq, sentAt });
      }).catch((error) => {
        const id = typeof payload?.id === 'string' ? payload.id : null;
        socket.emit('message:ack', { id, status: 'failed', error: asRefusal(error, log).toJSON() });
      })
    );

    // `done` lets the reader refresh their badges. Their next mark covers any that was refused.
    socket.on('message:read', (payload, done) =>
      handle(readMarkSchema, payload, async (mark) => {
        const moved = await advanceReadMark(db, member, mark);
        if (!moved) return;
        tellOthers(moved.otherId, 'message:read', { ...mark, seq: moved.seq, readerId: member.id });
      })
        .catch((error) => asRefusal(error, log))
        .then(() => typeof done === 'function' && done())
    );
  });
}
