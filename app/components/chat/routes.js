import MatchListScreen from './MatchListScreen';
import MatchListWatcher from './MatchListWatcher';

export const screens = [];

export const tabs = [
  { name: 'Chats', component: MatchListScreen, icon: 'chatbubble-ellipses', labelKey: 'chat.tab' },
];

export const watchers = [MatchListWatcher];
