// The system may empty the picker's cache at any time, so a photo waiting to be sent is copied.
import { Directory, File, Paths } from 'expo-file-system';

// Its path is never stored with a message: iOS moves the folder when the app is updated.
const folder = () => new Directory(Paths.document, 'outbox');

const drop = async (item) => item.exists && item.delete();

export async function keepPhoto(id, uri) {
  folder().create({ idempotent: true });
  await new File(uri).copy(new File(folder(), id));
}

export const keptPhotoUri = async (id) => new File(folder(), id).uri;

export const dropKeptPhoto = (id) => drop(new File(folder(), id));

export const dropKeptPhotos = () => drop(folder());
