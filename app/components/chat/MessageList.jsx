import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, ScrollView, StyleSheet } from 'react-native';

import MessageRow from './MessageRow';
import NotLoaded from './NotLoaded';
import { dayOf } from './moments';
import { withUnsent } from '../../caching/chat/createThread';
import { useUnsent } from '../../caching/chat/outbox';
import { useReadMark, useThread } from '../../caching/chat/thread';
import { isConnected, useConnection } from '../../stores/connection';
import { space } from '../../utils/theme';
import HintBox from '../common/HintBox';
import Notice from '../common/Notice';

// Someone reading further up keeps their place when a message arrives.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export default function MessageList({ match }) {
  const { t } = useTranslation();
  const list = useRef(null);
  const thread = useThread(match.id);
  const unsent = useUnsent(match.id);
  const connected = useConnection(isConnected);
  const { messages, loaded, error, earlier } = thread;
  const { id: otherId, displayName: name } = match.member;
  const otherReadSeq = Math.max(match.otherReadSeq, thread.readSeqs[otherId] ?? 0);
  const newestFirst = useMemo(() => withUnsent(messages, unsent).reverse(), [messages, unsent]);
  const justWritten = unsent.at(-1)?.id;
  useReadMark(match, messages, useIsFocused());

  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  const notLoaded = <NotLoaded error={error} onRetry={thread.catchUp} />;
  if (newestFirst.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
        {loaded || !match.lastMessage ? (
          <Notice
            icon="heart-outline"
            title={t('chat.hello', { name })}
            message={t('chat.helloHint')}
          />
        ) : (
          notLoaded
        )}
      </ScrollView>
    );
  }

  function renderRow({ item, index }) {
    const above = newestFirst[index + 1];
    const ownStatus = item.seq <= otherReadSeq ? 'read' : item.status;
    return (
      <MessageRow
        message={item}
        name={name}
        status={item.senderId === otherId ? null : ownStatus}
        startsDay={!above || dayOf(above.sentAt) !== dayOf(item.sentAt)}
        startsTurn={above?.senderId !== item.senderId}
      />
    );
  }

  const olderPage = earlier && (
    <NotLoaded error={earlier === 'loading' ? null : earlier} onRetry={thread.loadEarlier} />
  );
  return (
    <>
      {loaded && error && connected && (
        <HintBox
          pinned
          actionLabel={t('common.retry')}
          onAction={thread.catchUp}
          style={styles.behind}>
          {t('chat.behind')}
        </HintBox>
      )}
      <FlatList
        ref={list}
        inverted
        role="log"
        aria-label={t('chat.history', { name })}
        tabIndex={Platform.select({ web: 0 })}
        data={newestFirst}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        initialNumToRender={20}
        maintainVisibleContentPosition={KEEP_PLACE}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => earlier || thread.loadEarlier()}
        ListFooterComponent={!loaded && match.lastMessage ? notLoaded : olderPage}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center' },
  behind: { margin: space.sm },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
