import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../../utils/theme';
import Photo from '../common/Photo';
import Tag from '../common/Tag';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** The time for today, the date for anything earlier. */
function shortMoment(moment) {
  const date = new Date(moment);
  return date.toDateString() === new Date().toDateString()
    ? date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })
    : date.toLocaleDateString(undefined, { day: 'numeric', month: 'short' });
}

export default function MatchRow({ match: { member, createdAt }, onPress }) {
  const { t } = useTranslation();
  const preview = t('chat.matched', { percent: member.compatibility });
  const when = shortMoment(createdAt);
  const sample = member.isSample && t('chat.sample');

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View aria-hidden>
        <Photo storageKey={member.photos[0]} compact style={styles.photo} />
      </View>
      <View style={styles.words}>
        <View style={styles.nameRow}>
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {member.displayName}
          </Text>
          {sample && <Tag tone="lavender" label={sample} style={styles.sample} />}
          <Text variant="caption" color="muted" style={styles.when}>
            {when}
          </Text>
        </View>
        <Text variant="small" color="muted" numberOfLines={1}>
          {preview}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 72, flexDirection: 'row', alignItems: 'center', gap: space.md },
  photo: { width: 48, height: 48, borderRadius: radius.pill },
  words: { flex: 1, gap: 2, paddingVertical: space.sm },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  sample: { paddingVertical: 2, paddingHorizontal: space.sm },
  when: { flexShrink: 0, marginLeft: 'auto' },
});
