import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Text from './Text';
import { colors, space } from '../../utils/theme';

/** A centred spinner, with a `label` under it if given. */
export default function Loading({ label, style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.centre, style]}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        aria-label={label ?? t('common.loading')}
      />
      {label && (
        <Text aria-hidden variant="small" color="muted" centered>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.xxl },
});
