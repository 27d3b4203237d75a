import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from './IconButton';
import Text from './Text';
import { headerRow, space } from '../../utils/theme';

/** A back arrow and a `title`; `children` follow them. `onBack` defaults to going back. */
export default function BackHeader({ title, onBack, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      {title && (
        <Text
          role="heading"
          variant="subheading"
          growth="tight"
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...headerRow, gap: space.xs, paddingHorizontal: space.xs },
  title: { flex: 1 },
});
