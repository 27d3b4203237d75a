import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import WholePhoto from './WholePhoto';
import { keptPhotoUri } from '../../device/keptPhotos';
import { loadPhoto } from '../../device/photoCache';
import { useSession } from '../../stores/session';
import { colors, radius, space } from '../../utils/theme';
import Icon from '../common/Icon';
import Photo from '../common/Photo';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** Chat photos are not moderated, so the other member's is fetched and shown only after a tap. */
export default function MessagePhoto({ message: { id, seq, photoKey }, own }) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(own);
  const [enlarged, setEnlarged] = useState(null);

  if (!seq) return <UnsentPhoto id={id} />;
  if (!revealed) {
    return (
      <Touchable onPress={() => setRevealed(true)} style={[styles.frame, styles.cover]}>
        <Icon name="eye-outline" size={28} color="accent" />
        <Text variant="smallLabel" color="onBanner" centered>
          {t('chat.reveal')}
        </Text>
      </Touchable>
    );
  }
  // If it cannot load, the small photo already says so.
  const enlarge = () =>
    loadPhoto(photoKey, useSession.getState().token).then(setEnlarged, () => {});
  return (
    <>
      <Touchable label={t('chat.enlarge')} onPress={enlarge} style={styles.frame}>
        <Photo storageKey={photoKey} style={StyleSheet.absoluteFill} />
      </Touchable>
      <Sheet visible={enlarged !== null} title={t('chat.photo')} onClose={() => setEnlarged(null)}>
        <WholePhoto source={enlarged} share={0.7} />
      </Sheet>
    </>
  );
}

function UnsentPhoto({ id }) {
  const { t } = useTranslation();
  const [uri, setUri] = useState(null);
  useEffect(() => {
    // The copy is gone if the message was sent meanwhile.
    keptPhotoUri(id).then(setUri, () => {});
  }, [id]);
  return (
    <Image
      source={uri && { uri }}
      accessible
      accessibilityLabel={t('chat.photo')}
      style={styles.frame}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    flexShrink: 1,
    width: 190,
    height: 230,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.accentWash,
  },
  cover: { alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.md },
});
