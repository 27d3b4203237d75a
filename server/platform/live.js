import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';

const MAX_EVENT_BYTES = 64 * 1024;

const memberRoom = (id) => `member:${id}`;
const sessionRoom = (tokenHash) => `session:${tokenHash}`;

/** Socket.IO, addressed by member. On PostgreSQL, events reach the other processes' sockets too. */
export function createLive(httpServer, database, log) {
  const io = new Server(httpServer, { serveClient: false, maxHttpBufferSize: MAX_EVENT_BYTES });

  // The adapter loses events while its connection is down, and the sockets cannot tell.
  const recoveries = [() => io.local.emit('resync')];

  const relaying = new Set();

  if (database.openChannel) {
    const onRecovered = () => recoveries.forEach((recover) => recover());
    const channel = database.openChannel({ onRecovered });
    const errorHandler = (error) => log.warn({ err: error }, 'An event was not relayed.');
    function query(text, values) {
      const done = channel.query(text, values).finally(() => relaying.delete(done));
      relaying.add(done);
      return done;
    }
    io.adapter(createAdapter({ ...channel, query }, { errorHandler }));
  }

  return {
    io,
    onRecovered: (recover) => recoveries.push(recover),
    enrol: (socket, { id, tokenHash }) => socket.join([memberRoom(id), sessionRoom(tokenHash)]),
    tell: (memberIds, event, ...payload) => {
      const rooms = [memberIds].flat().map(memberRoom);
      // With no room at all, Socket.IO would tell everyone.
      if (rooms.length > 0) io.to(rooms).emit(event, ...payload);
    },
    tellOtherSockets: (socket, memberIds, event, payload) =>
      socket.to(memberIds.map(memberRoom)).emit(event, payload),
    async dropMember(id) {
      // Relays can overtake each other, and the event that says why has to arrive first.
      await Promise.allSettled(relaying);
      io.in(memberRoom(id)).disconnectSockets();
    },
    dropSession: (tokenHash) => io.in(sessionRoom(tokenHash)).disconnectSockets(),
    close() {
      // Closing the transport, unlike disconnecting a socket, makes clients reconnect.
      io.engine.close();
      return io.sockets.adapter.close();
    },
  };
}
