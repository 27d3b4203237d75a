import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { onSocketEvent } from '../../../api/socket';
import { useDeckStore } from '../../../caching/deckStore';
import {
  announceMatch,
  showNextMatch,
  useMatchNews,
  useUnseenMatches,
  withdrawMatch,
} from '../../../caching/matchesUnseen';
import { useModals } from '../../../stores/modals';

/** Opens the Match screen for each match that the member has not seen, but never mid-drag or over another modal. */
export default function MatchWatcher() {
  const navigation = useNavigation();
  const { refetch } = useUnseenMatches();
  const due = useMatchNews(({ waiting, showing }) => waiting.length > 0 && !showing);
  const dragging = useDeckStore((deck) => deck.touchedId !== null);
  const clear = useModals((modals) => modals.clear);

  useEffect(() => {
    const stops = [
      onSocketEvent('match:new', announceMatch),
      onSocketEvent('match:ended', ({ id }) => withdrawMatch(id)),
      onSocketEvent('connect', () => refetch()),
      onSocketEvent('resync', () => refetch()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [refetch]);

  useEffect(() => {
    if (due && clear && !dragging) navigation.navigate('Match', { match: showNextMatch() });
  }, [due, clear, dragging, navigation]);

  return null;
}
