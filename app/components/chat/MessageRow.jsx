import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MessagePhoto from './MessagePhoto';
import { dayText, timeText } from './moments';
import { removeUnsent, retryUnsent } from '../../caching/chat/outbox';
import { errorText } from '../../utils/errors';
import { colors, radius, space } from '../../utils/theme';
import Button from '../common/Button';
import Text from '../common/Text';

const STATUS_INK = { sending: 'muted', sent: 'muted', read: 'accent', failed: 'danger' };

/** `status` is that of the member's own message, and null for one from `name`. */
function MessageRow({ message, name, status, startsDay, startsTurn }) {
  const { t } = useTranslation();
  const own = status !== null;
  const { body: text, sentAt } = message;

  return (
    <View style={startsTurn ? styles.turn : styles.follower}>
      {startsDay && (
        <View style={styles.day}>
          <Text variant="caption" color="onBanner">
            {dayText(sentAt, t)}
          </Text>
        </View>
      )}
      <View style={[styles.line, own && styles.ownLine]}>
        {message.kind === 'photo' ? (
          <MessagePhoto message={message} own={own} />
        ) : (
          <View style={[styles.bubble, own ? styles.own : styles.theirs]}>
            <Text
              selectable
              accessibilityLabel={
                own ? t('chat.preview.own', { text }) : t('chat.from', { name, text })
              }>
              {text}
            </Text>
          </View>
        )}
        <View style={[styles.facts, own && styles.toEnd]}>
          {own && (
            <Text variant="caption" growth="tight" color={STATUS_INK[status]}>
              {t(`chat.status.${status}`)}
            </Text>
          )}
          <Text variant="caption" growth="tight" color="muted">
            {timeText(sentAt)}
          </Text>
        </View>
      </View>
      {status === 'failed' && <Failure message={message} />}
    </View>
  );
}

function Failure({ message }) {
  const { t } = useTranslation();
  return (
    <View style={styles.toEnd}>
      <Text role="alert" variant="small" color="danger" style={styles.reason}>
        {errorText(message)}
      </Text>
      <View style={styles.choices}>
        <Button
          variant="plain"
          label={t('chat.discard')}
          onPress={() => removeUnsent(({ id }) => id === message.id)}
        />
        <Button
          variant="plain"
          icon="refresh"
          label={t('common.retry')}
          aria-label={t('chat.retry')}
          onPress={() => retryUnsent(message.id)}
          style={styles.retry}
        />
      </View>
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  turn: { paddingTop: space.md },
  follower: { paddingTop: space.xs },
  day: {
    alignSelf: 'center',
    marginTop: space.xs,
    marginBottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  ownLine: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    maxWidth: '78%',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  own: { backgroundColor: colors.accentSoft, borderBottomRightRadius: space.xs },
  theirs: { backgroundColor: colors.line, borderBottomLeftRadius: space.xs },
  facts: { flexShrink: 0 },
  toEnd: { alignItems: 'flex-end' },
  reason: { marginTop: space.xs, textAlign: 'right' },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  retry: { paddingRight: 0 },
});
