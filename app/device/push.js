import * as Notifications from 'expo-notifications';

const CHANNEL = 'chats';

let enabled = false;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Notifications raised on the device itself, so they cannot reach a closed app. */
export const Push = {
  /** Asks for permission, and resolves whether it is granted. Android lists it as `channelName`. */
  async register(channelName) {
    // Android 13 asks only once a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  isPermitted: async () => (await Notifications.getPermissionsAsync()).granted,

  /** Calls `handler({matchId})` for a notification that the member opens. Returns the way to stop. */
  onReceive(handler) {
    const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
      handler(notification.request.content.data)
    );
    return () => subscription.remove();
  },

  async setEnabled(on) {
    enabled = on;
    if (!on) await Notifications.dismissAllNotificationsAsync();
  },

  /** Replaces any earlier notification about the same match. */
  async raise({ title, body, matchId }) {
    if (!enabled) return;
    await Notifications.scheduleNotificationAsync({
      identifier: matchId,
      content: { title, body, data: { matchId } },
      trigger: { channelId: CHANNEL },
    });
  },
};
