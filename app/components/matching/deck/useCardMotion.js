import { useCallback, useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DECIDING_SHARE, decisionOf } from './swipeGesture';
import { letGo, touched } from '../../../caching/deckState';
import { changeDeck, useDeckStore } from '../../../caching/deckStore';
import { swipe } from '../../../caching/swipeQueue';
import { feelThreshold } from '../../../device/haptics';

const DRAG_SLOP = 8;
const OFF_SCREEN = 1.6;
const FLIGHT = { duration: 280, easing: Easing.out(Easing.quad) };
const SPRING = { damping: 24, stiffness: 260, mass: 1 };
const DIRECTION = { like: 1, pass: -1 };

const lift = (id) => useDeckStore.getState().touchedId === id && changeDeck(letGo);

/**
 * Moves one card, whose `place` is `behind`, `top`, or the `like` or `pass` it is leaving with.
 * The drag runs on the UI thread, and reports to `pull` how near it is to a decision, from 0 to 1.
 */
export default function useCardMotion({ id, place, returning, width, pull, onGone }) {
  const x = useSharedValue(returning ? -width * OFF_SCREEN : 0);
  const y = useSharedValue(0);
  const depth = useSharedValue(place === 'behind' ? 1 : 0);
  const dragged = useSharedValue(false);

  const settle = useCallback(() => {
    x.set(withSpring(0, SPRING));
    y.set(withSpring(0, SPRING));
  }, [x, y]);

  useEffect(() => {
    depth.set(withTiming(place === 'behind' ? 1 : 0, FLIGHT));
    if (!DIRECTION[place]) return settle();
    x.set(
      withTiming(DIRECTION[place] * width * OFF_SCREEN, FLIGHT, (finished) => {
        if (finished) scheduleOnRN(onGone, id);
      })
    );
  }, [id, place, width, depth, x, settle, onGone]);

  useEffect(() => () => lift(id), [id]);

  const gesture = useMemo(() => {
    const press = () => changeDeck(touched, id);
    const release = (action) => {
      const [top] = useDeckStore.getState().cards;
      const stays = top?.id === id && !(action && swipe(top, action));
      if (stays) settle();
      lift(id);
      // A browser follows a mouse drag with a click, which must still see it as a drag.
      setTimeout(() => dragged.set(false));
    };
    return Gesture.Pan()
      .withTestId(`drag-${id}`)
      .enabled(place === 'top')
      .maxPointers(1)
      .minDistance(DRAG_SLOP)
      .onBegin(() => scheduleOnRN(press))
      .onStart(() => dragged.set(true))
      .onUpdate(({ translationX, translationY }) => {
        const reached = Math.min(1, Math.abs(translationX) / (width * DECIDING_SHARE));
        if (reached === 1 && pull.get() < 1) scheduleOnRN(feelThreshold);
        pull.set(reached);
        x.set(translationX);
        y.set(translationY / 2);
      })
      .onFinalize(({ translationX, velocityX }, completed) => {
        pull.set(withTiming(0, FLIGHT));
        const action = completed ? decisionOf(translationX, velocityX, width) : null;
        if (action) x.set(withTiming(DIRECTION[action] * width * OFF_SCREEN, FLIGHT));
        scheduleOnRN(release, action);
      });
  }, [id, place, width, pull, x, y, dragged, settle]);

  const wasDragged = useCallback(() => dragged.get(), [dragged]);
  return { x, y, depth, gesture, wasDragged };
}
