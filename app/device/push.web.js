// expo-notifications cannot raise one in a browser. Some browsers have no Notification at all.
const handlers = new Set();
let enabled = false;

export const Push = {
  register: async () => (await window.Notification?.requestPermission()) === 'granted',

  isPermitted: async () => window.Notification?.permission === 'granted',

  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },

  async setEnabled(on) {
    enabled = on;
  },

  async raise({ title, body, matchId }) {
    if (!enabled) return;
    const notification = new Notification(title, { body, tag: matchId });
    notification.onclick = () => {
      window.focus();
      notification.close();
      handlers.forEach((handler) => handler({ matchId }));
    };
  },
};
