import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { randomUUID } from 'node:crypto';
import { existsSync, rmSync } from 'node:fs';

import { liveSocket } from '../../api/socket';
import { setNotification } from '../../caching/notifications';
import { keptPhotoUri } from '../../device/keptPhotos';
import { useNotifications } from '../../stores/notifications';
import { launchApp, press, signInAs, typeInto } from '../../testing/app';
import { libraryPhoto, pathOf, phone, server, setOnline } from '../../testing/phone';

const { scheduleNotificationAsync: raised } = Notifications;
const savedOutbox = async () => JSON.parse(await AsyncStorage.getItem('outbox')) ?? [];

function permit(granted) {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
}

afterEach(() => {
  focusManager.setFocused(undefined);
  raised.mockClear();
});

async function launchMatched() {
  const ana = await server.join({ verified: true, location: null });
  const bruno = await server.join({ verified: true, displayName: 'Bruno' });
  const matchId = await server.match(ana, bruno);
  await ana.post(`/matches/${matchId}/seen`, {});
  await signInAs(ana);
  launchApp();
  await waitFor(() => expect(liveSocket.isConnected()).toBe(true));
  const stored = async () => (await bruno.get(`/matches/${matchId}/messages`)).body.messages;
  return { ana, bruno, matchId, stored };
}

async function openChat() {
  await press(/^Chats/, 'tab');
  await press(/Bruno/);
  await screen.findByLabelText('Message');
}

test('a photo queued offline outlives the app and the picker’s cache', async () => {
  const { stored } = await launchMatched();
  await openChat();
  setOnline(false);
  const picked = await libraryPhoto(2000, 1500);
  phone.photosToPick.push(picked);
  await press('Add a photo');
  await press('Send photo');
  await waitFor(async () => expect(await savedOutbox()).toHaveLength(1));
  const [{ id }] = await savedOutbox();

  screen.unmount();
  rmSync(pathOf(picked.uri));
  setOnline(true);
  launchApp();
  await waitFor(async () => expect(await savedOutbox()).toEqual([]));
  expect(await stored()).toMatchObject([{ id, kind: 'photo' }]);
  expect(existsSync(pathOf(await keptPhotoUri(id)))).toBe(false);
});

test('text that cannot be saved returns to the field, unsent', async () => {
  const { stored } = await launchMatched();
  await openChat();
  await typeInto('Message', 'Hello');
  const write = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation((key, value) =>
    key === 'outbox' && value !== '[]' ? Promise.reject(new Error('Disk full')) : write(key, value)
  );
  await press('Send');
  await screen
    .findByText(/no room to save/)
    .finally(() => AsyncStorage.setItem.mockImplementation(write));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  expect(await stored()).toEqual([]);
});

test('denied permission leaves the toggles off, and withdrawn permission turns them off', async () => {
  await launchMatched();
  permit(false);
  expect(await setNotification('messages', true)).toBe(false);
  expect(useNotifications.getState().messages).toBe(false);

  permit(true);
  expect(await setNotification('messages', true)).toBe(true);
  expect(useNotifications.getState()).toEqual({ matches: false, messages: true });
  permit(false);
  focusManager.setFocused(true);
  await waitFor(() => expect(useNotifications.getState().messages).toBe(false));
});

test('a notification holds no message text, opens its chat, and is not raised over it', async () => {
  const { ana, bruno, matchId } = await launchMatched();
  permit(true);
  await setNotification('messages', true);
  await setNotification('matches', true);
  const socket = await bruno.connect();
  const say = (body) =>
    socket.emit('message:send', { id: randomUUID(), matchId, kind: 'text', body });

  try {
    say('A secret');
    await waitFor(() => expect(raised).toHaveBeenCalledTimes(1));
    const [request] = raised.mock.lastCall;
    expect(request.content).toEqual({
      title: 'New message',
      body: 'Open the app to read it.',
      data: { matchId },
    });

    const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    onTap({ notification: { request } });
    await screen.findByText('A secret');
    say('Another');
    await screen.findByText('Another');
    expect(raised).toHaveBeenCalledTimes(1);
  } finally {
    socket.close();
  }

  focusManager.setFocused(false);
  await server.match(await server.join(), ana);
  await waitFor(() => expect(raised.mock.lastCall[0].content.title).toBe('It’s a match!'));
});
