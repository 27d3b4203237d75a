import { MESSAGE_LENGTH, textLength } from '@adult-dating-chat/rules/limits';
import { messageBodySchema } from '@adult-dating-chat/rules/schemas/chat';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import PhotoButton from './PhotoButton';
import { queueText } from '../../caching/chat/outbox';
import { setDraft, useChatDrafts } from '../../stores/chatDrafts';
import { useSession } from '../../stores/session';
import { problemWith } from '../../utils/errors';
import { colors, sizes, space, type } from '../../utils/theme';
import FieldError from '../common/FieldError';
import HintBox from '../common/HintBox';
import IconButton from '../common/IconButton';
import TextInput from '../common/TextInput';

/** Why the two cannot chat yet: the member's own verification state, `them`, or null. */
function lockOf(verification, other) {
  if (verification !== 'approved') return verification;
  return other.verified ? null : 'them';
}

function problemOf(draft, t) {
  const { max } = MESSAGE_LENGTH;
  const length = textLength(draft);
  if (length > max) return t('chat.tooLong', { count: length - max, max });
  return length > 0 ? problemWith(messageBodySchema, draft) : null;
}

export default function Composer({ match: { id: matchId, member } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lock = lockOf(
    useSession(({ user }) => user?.verification),
    member
  );
  const draft = useChatDrafts((drafts) => drafts[matchId] ?? '');
  const [notSaved, setNotSaved] = useState(false);
  const problem = problemOf(draft, t);
  const canSend = !lock && !problem && draft.trim() !== '';

  function send() {
    // Read afresh, so that a double tap sends once.
    const typed = () => useChatDrafts.getState()[matchId] ?? '';
    const body = typed().trim();
    if (!canSend || !body) return;
    setDraft(matchId, '');
    setNotSaved(false);
    queueText(matchId, body).catch(() => {
      setDraft(matchId, `${body} ${typed()}`.trim());
      setNotSaved(true);
    });
  }

  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <View style={styles.composer}>
      {lock && (
        <HintBox
          pinned
          icon="shield-checkmark-outline"
          actionLabel={(lock === 'none' || lock === 'rejected') && t('chat.locked.verify')}
          onAction={() => navigation.navigate('Verification')}>
          {t(`chat.locked.${lock}`, { name: member.displayName })}
        </HintBox>
      )}
      <FieldError>{problem ?? (notSaved && t('chat.notSaved'))}</FieldError>
      <View style={styles.row}>
        <PhotoButton matchId={matchId} disabled={Boolean(lock)} />
        <TextInput
          multiline
          aria-label={t('chat.field')}
          placeholder={t('chat.field')}
          placeholderTextColor={colors.onBanner}
          readOnly={Boolean(lock)}
          value={draft}
          onChangeText={(text) => setDraft(matchId, text)}
          style={[styles.field, lock && styles.lockedField]}
          {...Platform.select({ web: { rows: 1, onKeyPress: sendOnEnter } })}
        />
        <IconButton
          icon="arrow-up"
          color="onAccent"
          label={t('chat.send')}
          disabled={!canSend}
          onPress={send}
          style={styles.send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: {
    ...type.body,
    flex: 1,
    minHeight: sizes.target,
    maxHeight: 3 * sizes.target,
    paddingHorizontal: space.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: sizes.target / 2,
    color: colors.text,
    backgroundColor: colors.line,
    outlineColor: colors.accent,
  },
  lockedField: { backgroundColor: colors.track },
  send: { backgroundColor: colors.accent },
});
