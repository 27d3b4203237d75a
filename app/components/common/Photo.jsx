import { Image } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import { loadPhoto, readyPhoto } from '../../device/photoCache';
import { isConnected, useConnection } from '../../stores/connection';
import { useSession } from '../../stores/session';
import { colors, space } from '../../utils/theme';

// A crop takes more from the foot of a portrait than from its head.
const WHERE_FACES_ARE = { left: '50%', top: '25%' };

/** Fetches photos ahead, so that a Photo shows them at once. A failure is left for Photo to show. */
export function prefetchPhotos(storageKeys) {
  const { token } = useSession.getState();
  return Promise.allSettled(storageKeys.map((storageKey) => loadPhoto(storageKey, token)));
}

/**
 * A stored photo filling `style`; without a `storageKey`, a placeholder that says it awaits review.
 * `label` describes it. `compact` leaves out the placeholder's words, for avatars.
 * `fit` is 'contain' where nothing may be cropped.
 */
export default function Photo({ storageKey, label, compact, fit = 'cover', style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.frame, style]}>
      {storageKey ? (
        <StoredPhoto
          key={storageKey}
          storageKey={storageKey}
          label={label}
          compact={compact}
          fit={fit}
        />
      ) : (
        <Placeholder icon="person" words={t('common.photoAwaitsReview')} compact={compact} />
      )}
    </View>
  );
}

function StoredPhoto({ storageKey, label = '', compact, fit }) {
  const { t } = useTranslation();
  const token = useSession((session) => session.token);
  const connected = useConnection(isConnected);
  const ready = useMemo(() => readyPhoto(storageKey, token), [storageKey, token]);
  const [loaded, setLoaded] = useState(null);
  const [failed, setFailed] = useState(false);
  const source = ready ?? loaded;

  // A photo that failed is tried again when the connection returns.
  useEffect(
    () =>
      useConnection.subscribe((now, before) => {
        if (isConnected(now) && !isConnected(before)) setFailed(false);
      }),
    []
  );

  useEffect(() => {
    if (source || failed || !token) return;
    loadPhoto(storageKey, token).then(setLoaded, () => setFailed(true));
  }, [source, failed, storageKey, token]);

  if (failed) {
    const icon = connected ? 'image-outline' : 'cloud-offline-outline';
    return <Placeholder icon={icon} words={t('common.photoFailed')} compact={compact} />;
  }
  if (!source) return null;
  return (
    <Image
      source={source}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      contentFit={fit}
      contentPosition={fit === 'cover' ? WHERE_FACES_ARE : 'center'}
      cachePolicy="memory-disk"
      draggable={false}
      onError={() => setFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

function Placeholder({ icon, words, compact }) {
  return (
    <View accessible role="img" aria-label={words} style={styles.placeholder}>
      <Icon name={icon} size={compact ? 20 : 64} color="periwinkle" />
      {!compact && (
        <Text variant="smallLabel" color="onBanner" centered>
          {words}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.accentWash },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
