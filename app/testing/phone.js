// The phone that the native-module mocks report on. Tests change its fields.
import { randomUUID } from 'node:crypto';
import path from 'node:path';

export const { server, sharp } = global.outside;

export const phone = { keychain: new Map(), networkListeners: new Set() };

export function resetPhone() {
  phone.keychain.clear();
  Object.assign(phone, {
    region: 'PT',
    locationPermission: 'undetermined',
    answerToLocationPrompt: 'denied',
    findPosition: async () => ({ latitude: 38.72, longitude: -9.14 }),
    cameraPermission: 'granted',
    selfie: null,
    photosToPick: [],
    uploads: [],
  });
  setOnline(true);
}

export function setOnline(isConnected) {
  phone.online = isConnected;
  phone.networkListeners.forEach((listener) => listener({ isConnected }));
}

export const newFileUri = () => `file://${path.join(process.env.TEST_SERVER_DATA, randomUUID())}`;

export const pathOf = (uri) => uri.replace('file://', '');

/** A real JPEG in the phone's library, as the picker describes it. */
export async function libraryPhoto(width = 600, height = 800) {
  const uri = newFileUri();
  const create = { width, height, channels: 3, background: 'teal' };
  const { size } = await sharp({ create }).jpeg().toFile(pathOf(uri));
  return { uri, width, height, mimeType: 'image/jpeg', fileName: 'photo.jpg', fileSize: size };
}

resetPhone();
