import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const readToken = () => SecureStore.getItemAsync(KEY, OPTIONS);

export const keepToken = (token) => SecureStore.setItemAsync(KEY, token, OPTIONS);

export const forgetToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
