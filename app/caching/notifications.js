import { Push } from '../device/push';
import { ALL_OFF, useNotifications } from '../stores/notifications';
import i18n from '../utils/i18n';

const anyWanted = () => Object.values(useNotifications.getState()).includes(true);

/** Turns `matches` or `messages` on or off. Resolves false if permission was denied. */
export async function setNotification(kind, on) {
  const granted = !on || (await Push.register(i18n.t('chat.title')).catch(() => false));
  useNotifications.setState(granted ? { [kind]: on } : ALL_OFF);
  await Push.setEnabled(anyWanted());
  return granted;
}

/** Permission can be withdrawn in the system's settings, and the toggles then follow. */
export async function followPermission() {
  await useNotifications.persist.rehydrate();
  if (anyWanted() && !(await Push.isPermitted())) useNotifications.setState(ALL_OFF);
  await Push.setEnabled(anyWanted());
}

/** A lock screen is public, so a notification holds neither a name nor a message. */
export function notify(kind, matchId) {
  if (!useNotifications.getState()[kind]) return;
  const [title, body] = ['title', 'body'].map((part) => i18n.t(`chat.push.${kind}.${part}`));
  // The chat list tells the same news, so a failure here needs no message of its own.
  Push.raise({ title, body, matchId }).catch(() => {});
}
