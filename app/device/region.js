import { getLocales } from 'expo-localization';

/** The country whose phone numbers need no prefix on this device, such as "PT"; or null. */
export const deviceRegion = () => getLocales()[0].regionCode;
