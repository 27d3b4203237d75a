import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { onSocketEvent } from '../../api/socket';
import { followPermission, notify } from '../../caching/notifications';
import { Push } from '../../device/push';
import { useSession } from '../../stores/session';

/** Raises a notification for news that is not on the screen, and opens its chat on a tap. */
export default function PushWatcher() {
  const navigation = useNavigation();

  useEffect(() => {
    function isInView(matchId) {
      const route = navigation.getCurrentRoute();
      return focusManager.isFocused() && route?.name === 'Chat' && route.params.matchId === matchId;
    }
    const stops = [
      onSocketEvent('message:new', ({ matchId, senderId }) => {
        const isOwn = senderId === useSession.getState().user?.id;
        if (!isOwn && !isInView(matchId)) notify('messages', matchId);
      }),
      // In front, the Match screen announces it.
      onSocketEvent('match:new', ({ id }) => focusManager.isFocused() || notify('matches', id)),
      Push.onReceive(({ matchId }) => navigation.navigate('Chat', { matchId })),
      focusManager.subscribe((focused) => focused && followPermission()),
      () => Push.setEnabled(false),
    ];
    followPermission();
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  return null;
}
