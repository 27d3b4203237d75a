import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Photo from './Photo';
import Touchable from './Touchable';
import Wordmark from './Wordmark';
import { mainPhotoKey, useSession } from '../../stores/session';
import { headerRow, radius, sizes, space } from '../../utils/theme';

const NARROW_PHONE = 360;

/** The wordmark, then `children` as actions, then the member's own photo, which leads to Profile. */
export default function BrandHeader({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storageKey = useSession(mainPhotoKey);
  const size = useWindowDimensions().width < NARROW_PHONE ? 18 : 22;

  return (
    <View style={styles.header}>
      <Wordmark role="heading" size={size} numberOfLines={1} style={styles.wordmark} />
      {children}
      <Touchable
        label={t('common.yourProfile')}
        onPress={() => navigation.navigate('Profile')}
        style={styles.slot}>
        <Photo storageKey={storageKey} compact style={styles.avatar} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...headerRow, paddingLeft: space.lg, paddingRight: space.md },
  wordmark: { flex: 1 },
  slot: { width: sizes.target, alignItems: 'center', justifyContent: 'center' },
  avatar: { width: 36, height: 36, borderRadius: radius.pill },
});
