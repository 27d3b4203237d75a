import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { shortMoment } from './moments';
import { useUnsent } from '../../caching/chat/outbox';
import { colors, radius, space } from '../../utils/theme';
import Photo from '../common/Photo';
import Tag from '../common/Tag';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const UNREAD_LIMIT = 99;

function previewOf({ member, lastMessage }, unsent, t) {
  const message = unsent ?? lastMessage;
  if (!message) return t('chat.matched', { percent: member.compatibility });
  const text = message.kind === 'photo' ? t('chat.photo') : message.body;
  if (unsent) return t(`chat.preview.${unsent.status}`, { text });
  return message.senderId === member.id ? text : t('chat.preview.own', { text });
}

export default function MatchRow({ match, onPress }) {
  const { t } = useTranslation();
  const { id, member, createdAt, lastMessage, unread } = match;
  const waiting = useUnsent(id);
  const unsent = waiting.find(({ status }) => status === 'failed') ?? waiting.at(-1);
  const when = shortMoment(lastMessage?.sentAt ?? createdAt);
  const ink = unread > 0 ? 'text' : 'muted';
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
          <Text variant="caption" color="muted" growth="tight" style={styles.when}>
            {when}
          </Text>
        </View>
        <View style={styles.nameRow}>
          <Text
            variant={unread > 0 ? 'smallLabel' : 'small'}
            color={unsent?.status === 'failed' ? 'danger' : ink}
            numberOfLines={1}
            style={styles.preview}>
            {previewOf(match, unsent, t)}
          </Text>
          {unread > 0 && (
            <View role="img" aria-label={t('chat.unread', { count: unread })} style={styles.unread}>
              <Text variant="caption" color="onAccent" growth="tight" centered>
                {unread > UNREAD_LIMIT ? `${UNREAD_LIMIT}+` : unread}
              </Text>
            </View>
          )}
        </View>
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
  preview: { flex: 1 },
  unread: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  when: { flexShrink: 0, marginLeft: 'auto' },
});
