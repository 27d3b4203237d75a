import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { savePosition } from './devicePosition';

// With no permission, fix or network the last place stands, and a banner says so.
const follow = () => savePosition({ ask: false }).catch(() => {});

/** Saves the device's position at launch and on each return to the app. It never asks. */
export default function PositionWatcher() {
  useEffect(() => {
    follow();
    return focusManager.subscribe((focused) => focused && follow());
  }, []);
  return null;
}
