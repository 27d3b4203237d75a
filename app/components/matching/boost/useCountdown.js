import { SECOND } from '@adult-dating-chat/rules/time';
import { useCallback, useSyncExternalStore } from 'react';

/** The whole seconds until `time`, kept current; 0 once it has passed, or without one. */
export default function useCountdown(time) {
  const subscribe = useCallback(
    (onTick) => {
      const timer = time && setInterval(onTick, SECOND);
      return () => clearInterval(timer);
    },
    [time]
  );
  return useSyncExternalStore(subscribe, () =>
    time ? Math.max(0, Math.floor((Date.parse(time) - Date.now()) / SECOND)) : 0
  );
}
