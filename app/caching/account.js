import { useQuery } from '@tanstack/react-query';

import { adoptUser, refreshMe } from './me';
import { deleteMe, deleteNotice, postSelfie, putPaused, putProfile } from '../api/me';
import { uploadPhoto } from '../api/media';
import { fetchHealth, revokeToken, verifyCode } from '../api/signIn';
import { endSession, flagUnderage, startSession, useSession } from '../stores/session';

export const signIn = async (address, code) => startSession(await verifyCode(address, code));

/** Works offline too: the device forgets the token, which then lapses unused on the server. */
export async function signOut() {
  const { token } = useSession.getState();
  await endSession();
  revokeToken(token).catch(() => {});
}

/**
 * Blocks the device and has the server erase the half-made account, which it does by refusing
 * the date. If it cannot be reached, the account goes with the other abandoned sign-ups.
 */
export async function turnAwayMinor(birthDate) {
  await flagUnderage();
  await putProfile({ birthDate }).catch(() => {});
  await endSession();
}

export async function deleteAccount() {
  await deleteMe();
  await endSession();
}

export const setPaused = (paused) => adoptUser(putPaused(paused));

export const submitSelfie = async (selfie) => adoptUser(postSelfie(await uploadPhoto(selfie)));

/** If the server cannot be told, the notice is shown again at the next launch. */
export const acknowledgeNotice = (id) => deleteNotice(id).then(refreshMe, () => {});

export const useIsTrial = () =>
  useQuery({ queryKey: ['health'], queryFn: fetchHealth }).data?.trial === true;
