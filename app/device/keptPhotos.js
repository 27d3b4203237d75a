// The system may empty the picker's cache at any time, so a photo waiting to be sent is copied.
import { copyAsync, deleteAsync, documentDirectory, makeDirectoryAsync } from 'expo-file-system/legacy';

// Never stored with a message: iOS moves this folder when the app is updated.
const FOLDER = `${documentDirectory}outbox/`;

export async function keepPhoto(id, uri) {
  await makeDirectoryAsync(FOLDER, { intermediates: true });
  await copyAsync({ from: uri, to: FOLDER + id });
}

export const keptPhotoUri = async (id) => FOLDER + id;

export const dropKeptPhoto = (id) => deleteAsync(FOLDER + id, { idempotent: true });

export const dropKeptPhotos = () => deleteAsync(FOLDER, { idempotent: true });
