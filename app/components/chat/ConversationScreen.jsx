import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import Composer from './Composer';
import ConversationHeader from './ConversationHeader';
import MessageList from './MessageList';
import NotLoaded from './NotLoaded';
import { forgetChat } from '../../caching/chat/thread';
import { useMatch } from '../../caching/matches';
import BackHeader from '../common/BackHeader';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Screen from '../common/Screen';

export default function ConversationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { matchId } = route.params;
  const { data: match, error, refetch } = useMatch(matchId);
  const ended = error?.code === 'match_not_found';
  const leave = () => navigation.popTo('Tabs', { screen: 'Chats' });
  const report = () => {
    const { id: userId, displayName } = match.member;
    navigation.navigate('Report', { userId, displayName });
  };

  useEffect(() => {
    if (ended) forgetChat(matchId);
  }, [ended, matchId]);

  if (ended) {
    return (
      <Screen header={<BackHeader />}>
        <ScrollView>
          <Notice
            icon="chatbubble-ellipses-outline"
            title={t('chat.ended')}
            message={match && t('chat.endedHint')}>
            <Button label={t('chat.leave')} onPress={leave} />
            {match && <Button label={t('chat.report')} variant="secondary" onPress={report} />}
          </Notice>
        </ScrollView>
      </Screen>
    );
  }
  if (!match) {
    return (
      <Screen header={<BackHeader />}>
        <NotLoaded error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <Screen
      key={matchId}
      header={<ConversationHeader match={match} onReport={report} onEnded={leave} />}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.room}>
        <MessageList match={match} />
        <Composer match={match} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ room: { flex: 1 } });
