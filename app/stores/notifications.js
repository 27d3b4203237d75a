import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onMemberCleared } from './session';
import { storage } from '../device/storage';

export const ALL_OFF = { matches: false, messages: false };

/** Which notifications the member wants on this device. */
export const useNotifications = create(
  persist(() => ALL_OFF, { name: 'notifications', storage: createJSONStorage(() => storage) })
);

onMemberCleared(() => useNotifications.setState(ALL_OFF));
