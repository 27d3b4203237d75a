import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Photo from './Photo';
import Touchable from './Touchable';
import Wordmark from './Wordmark';
import { useSession } from '../../stores/session';
import { radius, sizes, space } from '../../utils/theme';

/** The wordmark, then `children` as actions, then the member's own photo. */
export default function BrandHeader({ onAvatarPress, children }) {
  const { t } = useTranslation();
  const storageKey = useSession(
    ({ user }) => user?.photos.find(({ moderation }) => moderation !== 'removed')?.storageKey
  );
  const avatar = <Photo storageKey={storageKey} compact style={styles.avatar} />;

  return (
    <View style={styles.header}>
      <Wordmark role="heading" size={22} numberOfLines={1} style={styles.wordmark} />
      {children}
      {onAvatarPress ? (
        <Touchable label={t('common.yourProfile')} onPress={onAvatarPress} style={styles.slot}>
          {avatar}
        </Touchable>
      ) : (
        <View aria-hidden style={styles.slot}>
          {avatar}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  wordmark: { flex: 1 },
  slot: { width: sizes.target, alignItems: 'center', justifyContent: 'center' },
  avatar: { width: 36, height: 36, borderRadius: radius.pill },
});
