import * as Haptics from 'expo-haptics';

// A phone without a motor rejects, and the feeling is never the only sign of what happened.
const ignore = () => {};

export const feelThreshold = () => Haptics.selectionAsync().catch(ignore);

export const feelMatch = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
