import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { flagUnderage, restoreSession, setUser, useSession } from './session';
import { fetchMe } from '../api/me';
import { signOut } from '../caching/account';
import { queryClient } from '../caching/queryClient';
import { newEmail, signInAs } from '../testing/app';
import { phone, server } from '../testing/phone';

const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function leaveThingsOnThePhone() {
  queryClient.setQueryData(['cards'], ['a card']);
  await AsyncStorage.setItem('queue', 'a swipe');
}

const thingsOnThePhone = async () => [
  queryClient.getQueryData(['cards']) ?? null,
  await AsyncStorage.getItem('queue'),
];

let member;

beforeEach(async () => {
  member = await server.signIn(newEmail());
  await signInAs(member);
});

test('the token is in the keychain and nowhere else, and survives a restart', async () => {
  expect([...phone.keychain.values()]).toEqual([member.token]);
  expect(await everythingStored()).not.toContain(member.token);

  useSession.setState(useSession.getInitialState());
  await restoreSession();
  expect((await fetchMe()).id).toBe(member.id);
});

test('a token that the keychain kept through a reinstall is no session', async () => {
  await AsyncStorage.clear();
  await restoreSession();
  expect(useSession.getState()).toMatchObject({ token: null, user: null });
});

test('signing out revokes the token and leaves only the underage flag', async () => {
  await leaveThingsOnThePhone();
  await flagUnderage();
  Image.clearDiskCache.mockClear();

  await signOut();

  expect(await thingsOnThePhone()).toEqual([null, null]);
  expect(await AsyncStorage.getAllKeys()).toEqual(['underage']);
  expect(phone.keychain.size).toBe(0);
  expect(Image.clearDiskCache).toHaveBeenCalled();
  await waitFor(async () => expect((await member.get('/me')).status).toBe(401));
});

test('a late answer about an earlier member is ignored', async () => {
  const earlier = await fetchMe();
  const next = await server.signIn(newEmail());
  await signInAs(next);
  setUser(earlier);
  expect(useSession.getState().user.id).toBe(next.id);
});

describe('after a 401', () => {
  beforeEach(async () => {
    await leaveThingsOnThePhone();
    await member.post('/auth/sign-out');
    await expect(fetchMe()).rejects.toMatchObject({ status: 401 });
  });

  test('caches and queues wait for the same member', async () => {
    expect(useSession.getState()).toMatchObject({ token: null, expired: true });
    await signInAs(await server.signIn(member.email));
    expect(await thingsOnThePhone()).toEqual([['a card'], 'a swipe']);
  });

  test('they are cleared when someone else signs in', async () => {
    await signInAs(await server.signIn(newEmail()));
    expect(await thingsOnThePhone()).toEqual([null, null]);
  });
});
