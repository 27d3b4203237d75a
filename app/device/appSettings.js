import { openSettings } from 'expo-linking';

/** Opens this app's page in the system settings; null where there is none. */
export const openAppSettings = () => openSettings();
