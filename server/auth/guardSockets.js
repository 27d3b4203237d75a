import { authenticate, bearerToken, refuseSanctioned } from './sessions.js';
import { asRefusal } from '../platform/refusal.js';

/** Admits members in good standing, and sets `socket.data.member` to `{id, tokenHash}`. */
export function guardSockets(services) {
  const { live, log } = services;

  async function admit({ handshake }) {
    const member = await authenticate(
      services,
      handshake.auth.token ?? bearerToken(handshake.headers)
    );
    refuseSanctioned(member);
    return { id: member.id, tokenHash: member.tokenHash };
  }

  live.io.use(async (socket, next) => {
    try {
      socket.data.member = await admit(socket);
      next();
    } catch (error) {
      const refusal = asRefusal(error, log);
      next(Object.assign(new Error(refusal.message), { data: refusal.toJSON() }));
    }
  });

  // An order to close a socket is missed if it comes before the socket has joined its rooms, or
  // while the relay between processes is down.
  const checkAgain = (socket) =>
    admit(socket).catch(({ status }) => (status < 500 ? socket.disconnect() : socket.conn.close()));

  live.io.on('connection', (socket) => {
    live.enrol(socket, socket.data.member);
    checkAgain(socket);
  });
  live.onRecovered(async () => {
    for (const socket of live.io.sockets.sockets.values()) await checkAgain(socket);
  });
}
