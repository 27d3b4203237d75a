import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import HintBox from './HintBox';
import { isConnected, useConnection } from '../../stores/connection';
import { colors } from '../../utils/theme';

/** Sits above every screen while the device is offline or the server gives no answer. */
export default function RetryBanner({ onRetry }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const connected = useConnection(isConnected);
  const online = useConnection((connection) => connection.online);
  if (connected) return null;

  return (
    <View role="alert" style={[styles.banner, { paddingTop: top }]}>
      <HintBox
        pinned
        icon="cloud-offline-outline"
        actionLabel={t('common.retry')}
        onAction={onRetry}
        style={styles.banner}>
        {t(online ? 'common.unreachable' : 'common.offline')}
      </HintBox>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, backgroundColor: colors.accentSoft },
});
