import { SECOND } from '@adult-dating-chat/rules/time';
import { focusManager } from '@tanstack/react-query';

import { queryClient } from './queryClient';
import { fetchMe, putLocation, putProfile } from '../api/me';
import { keepSocketConnected, onSocketEvent } from '../api/socket';
import { isConnected, useConnection } from '../stores/connection';
import { setUser, useSession } from '../stores/session';

const PROBE_INTERVAL = 10 * SECOND;

let latestRequest = 0;

/** Takes the user that a save answers with, ahead of any older refresh still under way. */
export async function adoptUser(saving) {
  const user = await saving;
  latestRequest += 1;
  setUser(user);
  return user;
}

/** Fetches the member again. It never rejects: the retry banner or Welcome tells of a failure. */
export async function refreshMe() {
  if (!useSession.getState().token) return;
  const request = ++latestRequest;
  const user = await fetchMe().catch(() => null);
  if (user && request === latestRequest) setUser(user);
}

/** Saves `{lat, lng}` or `{cityId}`. */
export const saveLocation = (place) => adoptUser(putLocation(place));

export const saveProfile = (profile) => adoptUser(putProfile(profile));

function catchUp() {
  if (!useSession.getState().token) return;
  queryClient.resumePausedMutations();
  queryClient.invalidateQueries(undefined, { cancelRefetch: false });
}

/** Keeps the socket up and the member and their data current. Returns the way to stop. */
export function keepMemberCurrent() {
  const probe = setInterval(() => {
    const { online, unreachable } = useConnection.getState();
    if (online && unreachable) refreshMe();
  }, PROBE_INTERVAL);
  const stops = [
    // A dropped or refused socket may mean a lost server, an ended session or a sanction.
    ...['connect', 'disconnect', 'connect_error', 'me:changed', 'resync'].map((name) =>
      onSocketEvent(name, refreshMe)
    ),
    focusManager.subscribe((focused) => focused && refreshMe()),
    useConnection.subscribe((now, before) => isConnected(now) && !isConnected(before) && catchUp()),
    keepSocketConnected(),
    () => clearInterval(probe),
  ];
  refreshMe();
  return () => stops.forEach((stop) => stop());
}
