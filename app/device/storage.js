export { default as storage } from '@react-native-async-storage/async-storage';

/** A phone runs one copy of the app, so nothing takes its storage. */
export const onStorageTaken = () => {};
