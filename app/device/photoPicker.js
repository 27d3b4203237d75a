import { launchImageLibraryAsync } from 'expo-image-picker';

import { AppError } from '../utils/errors';

/** Opens the system's picker, which needs no permission. Cancelling gives an empty list. */
export async function choosePhotos(limit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  }).catch(() => {
    throw new AppError('picker_failed');
  });
  return assets ?? [];
}
