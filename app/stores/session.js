import { create } from 'zustand';

import { forgetPhotos } from '../device/photoCache';
import { onStorageTaken, storage } from '../device/storage';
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
  /** Another browser tab has taken over. */
  elsewhere: false,
  setUser(user) {
    // An answer can arrive after its member has left.
    if (user.id !== get().user?.id) return;
    set({ user });
    storage.setItem(USER_KEY, JSON.stringify(user));
  },
}));

export const { setUser } = useSession.getState();

// Without its token this tab sends nothing more. The saved session is the other tab's now.
onStorageTaken(() => useSession.setState({ elsewhere: true, token: null, user: null }));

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
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key !== UNDERAGE_KEY));
}

export async function restoreSession() {
  const [token, user, underage] = await Promise.all([
    // A keychain that cannot be read means signing in again, not a splash screen for ever.
    readToken().catch(() => null),
    storage.getItem(USER_KEY),
    storage.getItem(UNDERAGE_KEY),
  ]);
  // The iOS keychain survives a reinstall, so a token alone is no session.
  const session = token && user ? { token, user: JSON.parse(user) } : { token: null, user: null };
  if (!useSession.getState().elsewhere) useSession.setState(session);
  useSession.setState({ underage: underage !== null, restored: true });
}

export async function startSession({ token, user }) {
  if ((await storage.getItem(OWNER_KEY)) !== user.id) await clearMember();
  await keepToken(token);
  await storage.multiSet([
    [OWNER_KEY, user.id],
    [USER_KEY, JSON.stringify(user)],
  ]);
  useSession.setState({ token, user, expired: false });
}

/** The server ended the session: caches and queues wait for the same member to return. */
export async function expireSession() {
  useSession.setState({ token: null, user: null, expired: true });
  await Promise.all([forgetToken(), storage.removeItem(USER_KEY)]);
}

/** The member left: nothing of theirs stays on the device. */
export async function endSession() {
  useSession.setState({ token: null, user: null, expired: false });
  await Promise.all([forgetToken(), clearMember()]);
}

export async function flagUnderage() {
  useSession.setState({ underage: true });
  await storage.setItem(UNDERAGE_KEY, 'true');
}
