import { SECOND } from '@adult-dating-chat/rules/time';
import * as Location from 'expo-location';

import { AppError } from '../utils/errors';

const FIX_LIMIT = 10 * SECOND;

/** `status` is 'granted', 'denied' or 'undetermined'. Asks the member nothing. */
export async function locationPermission() {
  const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
  return { status, canAskAgain };
}

function firstFix() {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new AppError('location_unavailable'));
    const timer = setTimeout(giveUp, FIX_LIMIT);
    // Without maximumAge a browser answers with the position it had last time.
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced, maximumAge: 0 })
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timer));
  });
}

/**
 * The device's `{lat, lng}`, asking for permission unless `ask` is false.
 * Rejects with `location_denied`, or `location_unavailable` after ten seconds without a fix.
 */
export async function currentPosition({ ask = true } = {}) {
  const { status } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : locationPermission());
  if (status !== 'granted') throw new AppError('location_denied');
  const { coords } = await firstFix();
  return { lat: coords.latitude, lng: coords.longitude };
}
