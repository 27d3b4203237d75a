import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../utils/theme';
import Text from '../common/Text';

export default function LikesBanner({ count, isVip }) {
  const { t } = useTranslation();
  return (
    <View style={styles.banner}>
      <Text role="heading" aria-live="polite" variant="heading">
        <Text variant="title" color="accent">
          {count.toLocaleString()}
        </Text>{' '}
        {t('vip.likes.count', { count })}
      </Text>
      <Text variant="small" color="onBanner">
        {t(isVip ? 'vip.likes.vipHint' : 'vip.likes.freeHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.banner,
  },
});
