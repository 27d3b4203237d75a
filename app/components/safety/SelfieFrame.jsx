import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../utils/theme';
import Icon from '../common/Icon';

const ICONS = {
  none: 'person-outline',
  pending: 'hourglass-outline',
  approved: 'shield-checkmark',
  rejected: 'camera-reverse-outline',
};

/** A portrait frame holding the `selfie` just taken, or a sign for the verification's `state`. */
export default function SelfieFrame({ state, selfie }) {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      {selfie ? (
        <Image
          source={{ uri: selfie.uri }}
          accessible
          accessibilityLabel={t('safety.verification.preview')}
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={styles.oval}>
          <Icon name={ICONS[state]} size={48} color="accent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.accentStrip,
  },
  oval: {
    position: 'absolute',
    height: '72%',
    aspectRatio: 0.78,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.periwinkle,
    backgroundColor: colors.surface,
  },
});
