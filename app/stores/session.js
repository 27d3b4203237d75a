import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { forgetPhotos } from '../device/photoCache';
import { forgetToken, keepToken, readToken } from '../device/token';

const USER_KEY = 'session-user';
// Whose caches and queues are on the device. It outlives an expired session.
const OWNER_KEY = 'session-owner';
const UNDERAGE_KEY = 'underage';

const clearers = new Set();

export const useSession = create((set, get) => ({
  restored: false,
  token: null,
  user: null,
  expired: false,
  underage: false,
  setUser(user) {
    // An answer can arrive after its member has left.
    if (user.id !== get().user?.id) return;
    set({ user });
    AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
  },
}));

export const { setUser } = useSession.getState();

export const isSanctioned = (user) => user.status === 'suspended' || user.status === 'banned';

export const mainPhotoKey = ({ user }) =>
  user?.photos.find(({ moderation }) => moderation !== 'removed')?.storageKey;

/** Runs `clear` whenever the device must forget its member. Returns the way to unsubscribe. */
export function onMemberCleared(clear) {
  clearers.add(clear);
  return () => clearers.delete(clear);
}

async function clearMember() {
  await Promise.all([forgetPhotos(), ...[...clearers].map((clear) => clear())]);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key !== UNDERAGE_KEY));
}

export async function restoreSession() {
  const [token, user, underage] = await Promise.all([
    // A keychain that cannot be read means signing in again, not a splash screen for ever.
    readToken().catch(() => null),
    AsyncStorage.getItem(USER_KEY),
    AsyncStorage.getItem(UNDERAGE_KEY),
  ]);
  // The iOS keychain survives a reinstall, so a token alone is no session.
  const session = token && user ? { token, user: JSON.parse(user) } : { token: null, user: null };
  useSession.setState({ ...session, underage: underage !== null, restored: true });
}

export async function startSession({ token, user }) {
  if ((await AsyncStorage.getItem(OWNER_KEY)) !== user.id) await clearMember();
  await keepToken(token);
  await AsyncStorage.multiSet([
    [OWNER_KEY, user.id],
    [USER_KEY, JSON.stringify(user)],
  ]);
  useSession.setState({ token, user, expired: false });
}

/** The server ended the session: caches and queues wait for the same member to return. */
export async function expireSession() {
  useSession.setState({ token: null, user: null, expired: true });
  await Promise.all([forgetToken(), AsyncStorage.removeItem(USER_KEY)]);
}

/** The member left: nothing of theirs stays on the device. */
export async function endSession() {
  useSession.setState({ token: null, user: null, expired: false });
  await Promise.all([forgetToken(), clearMember()]);
}

export async function flagUnderage() {
  useSession.setState({ underage: true });
  await AsyncStorage.setItem(UNDERAGE_KEY, 'true');
}
