// Tabs share one localStorage, and each would save its own queues over the other's. So the tab
// opened last takes it, and carries on with whatever the others had saved.
import AsyncStorage from '@react-native-async-storage/async-storage';

const HOLDER_KEY = 'tab';
const thisTab = String(performance.timeOrigin);

let taken = false;

// Signing out removes the key, which gives the storage to nobody else.
const noteHolder = (holder) => (taken ||= holder !== null && holder !== thisTab);

const whileHeld =
  (method) =>
  async (...values) => {
    if (!noteHolder(localStorage.getItem(HOLDER_KEY))) await AsyncStorage[method](...values);
  };

// If the storage is full, the app should still start.
AsyncStorage.setItem(HOLDER_KEY, thisTab).catch(() => {});

export const storage = {
  getItem: AsyncStorage.getItem,
  getAllKeys: AsyncStorage.getAllKeys,
  setItem: whileHeld('setItem'),
  multiSet: whileHeld('multiSet'),
  removeItem: whileHeld('removeItem'),
  multiRemove: whileHeld('multiRemove'),
};

/** Calls `stop` when another tab opens the app. From then on this tab's writes are dropped. */
export const onStorageTaken = (stop) =>
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key === HOLDER_KEY && noteHolder(newValue)) stop();
  });
