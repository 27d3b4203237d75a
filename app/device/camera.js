import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { AppError } from '../utils/errors';

/** Opens the front camera, never the library. Cancelling gives null. */
export async function takeSelfie() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new AppError('camera_denied');
  const { assets } = await launchCameraAsync({
    mediaTypes: ['images'],
    cameraType: 'front',
  }).catch(() => {
    throw new AppError('camera_failed');
  });
  return assets?.[0] ?? null;
}
