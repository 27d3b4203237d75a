import { SECOND } from '@adult-dating-chat/rules/time';
import { io } from 'socket.io-client';

import { serverAddress } from '../device/serverAddress';
import { useConnection } from '../stores/connection';
import { isSanctioned, useSession } from '../stores/session';

const REFUSED_RETRY_DELAY = 5 * SECOND;

const subscriptions = new Set();
let socket = null;

/** Listens across reconnects and sign-ins; 'connect' counts as an event. Returns the way to stop. */
export function onSocketEvent(name, handler) {
  const subscription = { name, handler };
  subscriptions.add(subscription);
  socket?.on(name, handler);
  return () => {
    subscriptions.delete(subscription);
    socket?.off(name, handler);
  };
}

/** The socket of the moment. It emits only while connected, so nothing waits in a hidden buffer. */
export const liveSocket = {
  on: onSocketEvent,
  isConnected: () => socket?.connected === true,
  emit: (...event) => socket?.connected && socket.emit(...event),
};

function open(token) {
  const opened = io(serverAddress(), {
    transports: ['websocket'],
    forceNew: true,
    auth: { token },
    extraHeaders: { Authorization: `Bearer ${token}` },
  });
  let timer;
  // Socket.IO does not come back by itself once the server has refused or closed it.
  const retryIfDropped = () => {
    if (!opened.active) timer = setTimeout(() => opened.connect(), REFUSED_RETRY_DELAY);
  };
  opened.on('disconnect', retryIfDropped).on('connect_error', retryIfDropped);
  subscriptions.forEach(({ name, handler }) => opened.on(name, handler));
  socket = opened;
  return () => {
    clearTimeout(timer);
    opened.off().disconnect();
    socket = null;
  };
}

/** Holds one socket open while a member in good standing is signed in and the device is online. */
export function keepSocketConnected() {
  let heldToken = null;
  let close;
  const follow = () => {
    const { token, user } = useSession.getState();
    const wanted = token && !isSanctioned(user) && useConnection.getState().online ? token : null;
    if (wanted === heldToken) return;
    heldToken = wanted;
    close?.();
    close = wanted ? open(wanted) : null;
  };
  const stops = [useSession.subscribe(follow), useConnection.subscribe(follow), () => close?.()];
  follow();
  return () => stops.forEach((stop) => stop());
}
