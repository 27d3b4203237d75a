import { useEffect } from 'react';

import { keepSendingSwipes } from '../../../caching/swipeQueue';

export default function SwipeWatcher() {
  useEffect(keepSendingSwipes, []);
  return null;
}
