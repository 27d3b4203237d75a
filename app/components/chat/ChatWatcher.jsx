import { useEffect } from 'react';

import { onSocketEvent } from '../../api/socket';
import { onMessageSent, runOutbox } from '../../caching/chat/outbox';
import { forgetChat, forgetChatsOutside } from '../../caching/chat/thread';
import { refreshMatchesInTurn, useMatches } from '../../caching/matches';

const LIST_EVENTS = [
  'match:new',
  'match:changed',
  'match:ended',
  'message:new',
  'message:read',
  'connect',
  'resync',
];

/** Keeps the outbox sending and the list of chats current, whichever screen is open. */
export default function ChatWatcher() {
  const { data: matches, hasNextPage } = useMatches();

  useEffect(() => {
    const stops = [
      runOutbox(),
      onMessageSent(refreshMatchesInTurn),
      onSocketEvent('match:ended', ({ id }) => forgetChat(id)),
      ...LIST_EVENTS.map((name) => onSocketEvent(name, refreshMatchesInTurn)),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  useEffect(() => {
    if (matches && !hasNextPage) forgetChatsOutside(matches);
  }, [matches, hasNextPage]);

  return null;
}
