import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../utils/theme';
import { labelOf } from '../../utils/vocabulary';
import Tag from '../common/Tag';

/** A queued report's `reason` and state; the queue holds open reports only. */
export default function ReportTags({ reason }) {
  const { t } = useTranslation();
  return (
    <View style={styles.tags}>
      <Tag tone={reason === 'underage' ? 'solid' : 'accent'} label={labelOf(reason)} />
      <Tag label={t('moderation.open')} />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
