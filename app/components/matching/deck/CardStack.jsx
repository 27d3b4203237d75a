import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import CardAnnouncer from './CardAnnouncer';
import SwipeCard from './SwipeCard';
import { useDeckStore } from '../../../caching/deckStore';
import { useTextScale } from '../../../device/textSize';
import { textGrowth } from '../../../utils/theme';
import { prefetchPhotos } from '../../common/Photo';

// The height that a card needs for its first and its second row of interests.
const ROOM_FOR_TAG_ROWS = [270, 480];
const PHOTOS_AT_ONCE = 3;

/** The swiped cards that are still flying off. The next card does not wait for them. */
function useLeavingCards(top, latest) {
  const [shownId, setShownId] = useState(top?.id);
  const [leaving, setLeaving] = useState([]);
  if (shownId !== top?.id) {
    const wasSwiped = latest && latest.card.id === shownId && latest.action !== 'undo';
    const others = leaving.filter(({ card }) => card.id !== top?.id && card.id !== shownId);
    setShownId(top?.id);
    setLeaving(wasSwiped ? [latest, ...others] : others);
  }
  const forget = useCallback(
    (id) => setLeaving((entries) => entries.filter(({ card }) => card.id !== id)),
    []
  );
  return [leaving, forget];
}

/** Fetches each held card's first photo, a few at a time so that swipes are not kept waiting. */
function usePhotosAhead(cards) {
  useEffect(() => {
    const waiting = cards.flatMap((card) => card.photos.slice(0, 1));
    (async () => {
      while (waiting.length > 0) await prefetchPhotos(waiting.splice(0, PHOTOS_AT_ONCE));
    })();
    return () => {
      waiting.length = 0;
    };
  }, [cards]);
}

export default function CardStack({ onDetails }) {
  const cards = useDeckStore((deck) => deck.cards);
  const latest = useDeckStore((deck) => deck.queue.at(-1));
  const [top, next] = cards;
  const [leaving, forget] = useLeavingCards(top, latest);
  const [size, setSize] = useState(null);
  const textScale = Math.min(useTextScale(), textGrowth.tight);
  const pull = useSharedValue(0);
  usePhotosAhead(cards);

  const undoneId = latest?.action === 'undo' && latest.card.id;
  const layers = [
    { card: next, place: 'behind' },
    { card: top, place: 'top' },
    ...leaving
      .filter(({ card }) => card.id !== next?.id && card.id !== top?.id)
      .map(({ card, action }) => ({ card, place: action })),
  ].filter(({ card }) => card);

  return (
    <View
      testID="card-stack"
      style={styles.stack}
      // A browser measures a hidden tab as nothing.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}>
      {size &&
        layers.map(({ card, place }) => (
          <SwipeCard
            key={card.id}
            card={card}
            place={place}
            returning={card.id === undoneId}
            width={size.width}
            tagRows={ROOM_FOR_TAG_ROWS.filter((room) => size.height >= room * textScale).length}
            pull={pull}
            onGone={forget}
            onDetails={onDetails}
          />
        ))}
      <CardAnnouncer card={top} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
