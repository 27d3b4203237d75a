import { MAX_EXCLUDED_IDS } from '@adult-dating-chat/rules/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { randomInt, randomUUID } from 'node:crypto';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useDeckStore } from '../../caching/deckStore';
import { swipe } from '../../caching/swipeQueue';
import { useSession } from '../../stores/session';
import { launchApp, press, signInAs } from '../../testing/app';
import { phone, server, setOnline } from '../../testing/phone';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

afterEach(() => jest.clearAllMocks());

const queue = () => useDeckStore.getState().queue;
const queueEmptied = () => waitFor(() => expect(queue()).toEqual([]));
const seeCard = ({ displayName }) => screen.findByLabelText(`${displayName}’s card`);
const offeredTo = async (member) => (await member.get('/discover')).body.cards;

// Nothing measures views in Jest.
async function layOutDeck() {
  const layout = { width: 358, height: 560 };
  fireEvent(await screen.findByTestId('card-stack'), 'layout', { nativeEvent: { layout } });
}

/** Launches the app for a viewer with `count` people within reach, somewhere of their own. */
async function openDeck(count) {
  const location = { lat: randomInt(-60, 0), lng: randomInt(-17000, 17000) / 100 };
  const viewer = await server.join({ location, preferences: { ageMin: 18, ageMax: 99, maxKm: 1 } });
  const people = new Map();
  for (let number = 1; number <= count; number += 1) {
    const person = await server.join({ location, displayName: `Person ${number}` });
    people.set(person.id, person);
  }
  const cards = await offeredTo(viewer);
  await signInAs(viewer);
  launchApp();
  await layOutDeck();
  await seeCard(cards[0]);
  return { viewer, people, cards };
}

test('a drag past the line is felt, and a mutual like opens the match with one more touch', async () => {
  const { viewer, people, cards } = await openDeck(2);
  await people.get(cards[0].id).swipe(viewer, 'like');

  act(() =>
    fireGestureHandler(
      getByGestureTestId(`drag-${cards[0].id}`),
      [0, 10, 60, 150, 200].map((translationX) => ({ translationX }))
    )
  );

  await screen.findByText(`You and ${cards[0].displayName} like each other.`);
  await press('Keep browsing');
  await seeCard(cards[1]);
  await waitFor(async () => expect((await viewer.get('/matches/unseen')).body.matches).toEqual([]));
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
});

test('a swipe is in storage at once, with its card out of the saved deck', async () => {
  const { viewer, cards } = await openDeck(2);
  act(() => setOnline(false));

  await press('Like');

  const { state } = JSON.parse(await AsyncStorage.getItem('deck'));
  expect(state.queue).toMatchObject([{ action: 'like', card: { id: cards[0].id } }]);
  expect(state.cards).toEqual([cards[1]]);
  act(() => setOnline(true));
  await queueEmptied();
  expect(await offeredTo(viewer)).toEqual([cards[1]]);
});

describe('after a 401', () => {
  async function loseSessionWithLikeQueued() {
    const deck = await openDeck(2);
    act(() => setOnline(false));
    await press('Like');
    await deck.viewer.post('/auth/sign-out');
    act(() => setOnline(true));
    await waitFor(() => expect(useSession.getState().expired).toBe(true));
    expect(queue()).toHaveLength(1);
    return deck;
  }

  test('the queue waits for the same member', async () => {
    const { viewer, cards } = await loseSessionWithLikeQueued();
    const again = await server.signIn(viewer.email);
    await act(() => signInAs(again));

    await queueEmptied();
    expect(await offeredTo(again)).toEqual([cards[1]]);
  });

  test('another member does not send it', async () => {
    const { viewer, people, cards } = await loseSessionWithLikeQueued();
    const other = people.get(cards[1].id);
    await act(() => signInAs(other));

    expect(queue()).toEqual([]);
    await waitFor(() => expect(useDeckStore.getState().cards).toHaveLength(2));
    const ids = (await offeredTo(other)).map(({ id }) => id);
    expect(ids.sort()).toEqual([viewer.id, cards[0].id].sort());
  });
});

test('a queue too long to exclude is sent in full, and then the deck fills', async () => {
  const { viewer, cards } = await openDeck(2);
  act(() => setOnline(false));
  act(() => {
    for (let count = 0; count < MAX_EXCLUDED_IDS; count += 1) swipe({ id: randomUUID() }, 'pass');
    cards.forEach((card) => swipe(card, 'pass'));
  });
  const { lat, lng } = useSession.getState().user.location;
  await server.join({ displayName: 'Newcomer', location: { lat, lng } });

  act(() => setOnline(true));

  await queueEmptied();
  await seeCard({ displayName: 'Newcomer' });
  expect(await offeredTo(viewer)).toMatchObject([{ displayName: 'Newcomer' }]);
});

test('an undo that another device has overtaken takes its card away again, and says why', async () => {
  const { viewer, people, cards } = await openDeck(3);
  await press('Pass');
  await queueEmptied();
  await viewer.swipe(people.get(cards[2].id), 'pass');

  await press('Undo last pass');

  await screen.findByText('There is no pass to undo.');
  await waitFor(() => expect(useDeckStore.getState().cards).toEqual([cards[1]]));
});

test('with location denied, the banner leads to the phone’s settings', async () => {
  phone.locationPermission = 'denied';
  await openDeck(1);

  await press('Allow location');
  await press('Open settings');

  expect(jest.requireMock('expo-linking').openSettings).toHaveBeenCalledTimes(1);
});
