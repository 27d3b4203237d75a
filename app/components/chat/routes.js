import ChatWatcher from './ChatWatcher';
import ConversationScreen from './ConversationScreen';
import MatchListScreen from './MatchListScreen';
import PushWatcher from './PushWatcher';
import { useUnreadTotal } from '../../caching/matches';

export const screens = [{ name: 'Chat', component: ConversationScreen }];

export const tabs = [
  {
    name: 'Chats',
    component: MatchListScreen,
    icon: 'chatbubble-ellipses',
    labelKey: 'chat.tab',
    useBadge: useUnreadTotal,
  },
];

export const watchers = [ChatWatcher, PushWatcher];
