import { useEffect } from 'react';

import { onSocketEvent } from '../../api/socket';
import { refreshMatches } from '../../caching/matches';

const EVENTS = ['match:new', 'match:changed', 'match:ended', 'connect', 'resync'];

export default function MatchListWatcher() {
  useEffect(() => {
    const stops = EVENTS.map((name) => onSocketEvent(name, refreshMatches));
    return () => stops.forEach((stop) => stop());
  }, []);
  return null;
}
